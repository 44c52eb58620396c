import { execFileSync } from 'node:child_process'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sharp from 'sharp'
import { devDependencies } from '../package.json'
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/expo'

// The Xcode and Gradle projects of a release, as Expo generates them. That needs neither SDK.
const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-prebuild-'))
const read = file => readFileSync(path.join(folder, file), 'utf8')
const RESOURCES = 'android/app/src/main/res'
const manifest = () => read('android/app/src/main/AndroidManifest.xml')
const plist = () => read('ios/BeekeepingLog/Info.plist').replace(/>\s+</g, '><')

beforeAll(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'src/locales']) {
    cpSync(entry, path.join(folder, entry), { recursive: true })
  }
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'))
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: 'https://bees.test' },
    stdio: 'pipe',
  })
})
afterAll(() => rmSync(folder, { recursive: true }))

function purposeKeysNamedBy(name) {
  const sources = path.join('node_modules', name, 'ios')
  if (!existsSync(sources)) return []
  return readdirSync(sources, { recursive: true })
    .filter(file => /\.(swift|mm?)$/.test(file))
    .map(file => readFileSync(path.join(sources, file), 'utf8').replace(/^\s*\/\/.*/gm, ''))
    .flatMap(code => code.match(/NS\w+UsageDescription/g) ?? [])
}

test('iOS has a translated purpose string for every protected API that a linked module names', () => {
  const keys = [...new Set(Object.keys(devDependencies).flatMap(purposeKeysNamedBy))]
  expect(keys).toContain('NSMotionUsageDescription')
  for (const text of [plist(), read('ios/BeekeepingLog/Supporting/pl.lproj/InfoPlist.strings')]) {
    expect(keys.filter(key => !text.includes(key))).toEqual([])
  }
  expect(plist()).not.toContain('Allow $(PRODUCT_NAME)')
})

test('Android asks for neither the microphone nor location in the background', () => {
  expect(manifest()).toMatch(/RECORD_AUDIO" tools:node="remove"/)
  expect(manifest()).not.toContain('ACCESS_BACKGROUND_LOCATION')
})

test('iOS may run the background task, and backs the records up', () => {
  expect(plist()).toContain('<string>processing</string>')
  expect(plist()).toContain('<string>com.expo.modules.backgroundtask.processing</string>')
  expect(plist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>')
})

test('Android gives the records 1 GB', () => {
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024')
})

test.each(['fullBackupContent', 'dataExtractionRules'])(
  'Android’s %s takes the records and leaves the token',
  attribute => {
    const [, name] = new RegExp(`android:${attribute}="@(xml/\\w+)"`).exec(manifest())
    const rules = read(`${RESOURCES}/${name}.xml`)
    expect(rules).toContain('<include domain="database" path="." />')
    expect(rules).not.toContain('sharedpref')
  },
)

test('Android’s notification icon is an outline, since only its opacity is drawn', async () => {
  expect(manifest()).toContain('@drawable/notification_icon')
  const icon = path.join(folder, RESOURCES, 'drawable-xxxhdpi/notification_icon.png')
  const opacity = (await sharp(icon).stats()).channels.at(-1)
  expect(opacity).toMatchObject({ min: 0, max: 255 })
  expect(opacity.mean).toBeLessThan(128)
})

test('both stores get a build number that rises with the clock', () => {
  const [, code] = /versionCode (\d+)/.exec(read('android/app/build.gradle'))
  const builtAt = Date.UTC(2024, 0, 1, 0, Number(code))
  expect(Math.abs(Date.now() - builtAt)).toBeLessThan(3_600_000)
  expect(plist()).toContain(`<key>CFBundleVersion</key><string>${code}</string>`)
})

test('a build for one server takes no cached code from a build for another', () => {
  const cacheVersion = EXPO_PUBLIC_API_URL =>
    execFileSync(process.execPath, ['-p', 'require("./metro.config").cacheVersion'], {
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL },
      encoding: 'utf8',
    })
  expect(cacheVersion('https://a.test')).not.toBe(cacheVersion('https://b.test'))
})
