import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { build } from 'esbuild'
import { dependencies, devDependencies } from '../package.json'

// Later versions, which Fastify would take, bring a package that asks for Node 22.
const PINNED = ['light-my-request']

test('an installed package depends on what the server imports, and nothing else', async () => {
  const { metafile } = await build({
    entryPoints: ['server/main.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
    metafile: true,
  })
  const imported = Object.values(metafile.outputs)[0]
    .imports.map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0])
    .filter(name => !name.startsWith('node:'))
  expect(new Set(Object.keys(dependencies))).toEqual(new Set([...imported, ...PINNED]))
})

const filesIn = folder => (existsSync(folder) ? readdirSync(folder) : [])

test.each([
  ['ios', ['.', 'ios'], /\.podspec$/],
  ['android', ['android'], /^build\.gradle/],
])('%s links every native module, though they are devDependencies', (platform, folders, file) => {
  const ask = command => {
    const words = [require.resolve('expo/bin/autolinking'), command, '-p', platform, '--json']
    return JSON.parse(execFileSync(process.execPath, words))
  }
  const linked = [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ]
  const native = Object.keys(devDependencies).filter(
    name =>
      name !== 'react-native' &&
      folders
        .flatMap(folder => filesIn(`node_modules/${name}/${folder}`))
        .some(it => file.test(it)),
  )
  expect(native).toEqual(expect.arrayContaining(['expo-camera', 'react-native-maps']))
  expect(native.filter(name => !linked.includes(name))).toEqual([])
})
