import { execFileSync } from 'node:child_process'
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../scripts/expo'
import { API_URL, bundlePath, BUNDLES } from './bundle'

execFileSync(
  process.execPath,
  [
    EXPO_CLI,
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    BUNDLES,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: API_URL },
  },
)

// Node accepts syntax that Hermes may not. Its compiler has no build for Linux on Arm.
const build = { linux: process.arch === 'x64' && 'linux64', darwin: 'osx' }[process.platform]
for (const os of build ? ['ios', 'android'] : []) {
  const hermesc = `node_modules/hermes-compiler/hermesc/${build}-bin/hermesc`
  execFileSync(
    hermesc,
    ['-w', '-O0', '-emit-binary', '-out', `${BUNDLES}/${os}.hbc`, bundlePath(os)],
    {
      stdio: 'inherit',
    },
  )
  console.log(`Hermes compiles the ${os} bundle.`)
}
