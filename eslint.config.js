const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

// Imports run one way, from the first of these to the last.
const LAYERS = ['components', 'hooks', 'background', 'stores', 'services', 'domain']

const layerRules = LAYERS.map((layer, depth) => ({
  target: `./src/${layer}`,
  from: ['./app', './server', ...LAYERS.slice(0, depth).map(above => `./src/${above}`)],
}))

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,server,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerRules,
            { target: './src/domain', from: './src', except: ['./domain'] },
            { target: './server', from: './src', except: ['./domain', './locales'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src/components}/**'],
    ignores: ['src/components/ui/Pressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Pressable'], message: 'Use components/ui.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }],
    },
  },
])
