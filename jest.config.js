const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' }
const shared = { moduleNameMapper, modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'] }

const APP_TIMERS = '<rootDir>/test/support/appTimers.ts'
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation|uuid|@exodus/bytes|ensure-string'

const onPhone = platform => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFilesAfterEnv: [APP_TIMERS, '<rootDir>/test/support/phoneSetup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED}))`],
})

// A .test.ts file runs in Node. A .test.tsx file runs as an iPhone and as an Android phone.
module.exports = {
  // With a cold cache, a screen test also waits for React Native to be compiled.
  testTimeout: 600_000,
  // Jest warns of a leak if a worker takes 500 ms to exit, as one that has grown to a gigabyte can.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: [APP_TIMERS],
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes|ensure-string)'],
      testMatch: ['<rootDir>/{src,server,test}/**/*.test.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^expo-crypto$': '<rootDir>/test/support/crypto.ts',
      },
    },
    onPhone('ios'),
    onPhone('android'),
  ],
}
