import { cpSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { version } from './package.json'
import type { permission } from './src/locales/en.json'

const isRelease = process.env.APP_VARIANT === 'release'
const appId = (process.env.APP_ID ?? 'org.beekeepinglog.app') + (isRelease ? '' : '.dev')
const mapsKey = process.env.GOOGLE_MAPS_API_KEY
const BLUE = '#2463EB'

if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL set to your server’s https:// address.',
  )
}

// Both stores reject an upload whose number is not above the last. Minutes since 2024 always are.
const minutes = Math.floor((Date.now() - Date.UTC(2024, 0)) / 60_000)
const buildNumber = process.env.BUILD_NUMBER ?? String(isRelease ? minutes : 1)
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 999999999.')
}

// App Store Connect rejects an app with no purpose string for an API that a linked module names.
const LINKED_BUT_UNUSED = [
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
]

const LOCALES = path.join(__dirname, 'src/locales')
const languages = readdirSync(LOCALES).flatMap(file => /^(\w\w)\.json$/.exec(file)?.[1] ?? [])

/** iOS shows these itself, so they are built into the app. Android words its own prompts. */
function permissionPrompts(language: string): Record<string, string> {
  const text = readFileSync(path.join(LOCALES, `${language}.json`), 'utf8')
  const words = (JSON.parse(text) as { permission: typeof permission }).permission
  return {
    ...Object.fromEntries(LINKED_BUT_UNUSED.map(key => [key, words.unused])),
    NSCameraUsageDescription: words.camera,
    NSPhotoLibraryUsageDescription: words.photos,
    NSLocationWhenInUseUsageDescription: words.location,
    NSCalendarsUsageDescription: words.calendar,
    NSCalendarsFullAccessUsageDescription: words.calendar,
  }
}

/** Android's default of 6 MB holds about one season of 600 hives. */
const withRoomForRecords: ConfigPlugin = config =>
  withGradleProperties(config, mod => {
    const key = 'AsyncStorage_db_size_in_MB'
    const others = mod.modResults.filter(item => item.type !== 'property' || item.key !== key)
    return { ...mod, modResults: [...others, { type: 'property', key, value: '1024' }] }
  })

/** The rules that expo-secure-store brings would back up preferences only, and no records. */
const withRecordsBackedUp: ConfigPlugin = config => {
  const withRules = withAndroidManifest(config, mod => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return mod
  })
  return withDangerousMod(withRules, [
    'android',
    mod => {
      const resources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res')
      cpSync(path.join(__dirname, 'assets/android'), resources, { recursive: true })
      return mod
    },
  ])
}

const config: ExpoConfig = {
  name: isRelease ? 'Beekeeping Log' : 'Beekeeping Log (dev)',
  slug: 'beekeeping-log',
  scheme: appId,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#F9FAFB',
  icon: './assets/icon.png',
  locales: Object.fromEntries(languages.map(code => [code, { ios: permissionPrompts(code) }])),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    buildNumber,
    infoPlist: { ...permissionPrompts('en'), RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BLUE },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', name: 'Beekeeping Log', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BLUE },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-camera', { recordAudioAndroid: false }],
    'expo-image-picker',
    'expo-location',
    'expo-calendar',
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    'expo-iap',
    ['expo-notifications', { icon: './assets/icon-notification.png', color: BLUE }],
    ['expo-localization', { supportedLocales: languages }],
  ],
  // Android crashes on showing a map without a key.
  extra: { hasMapsKey: !!mapsKey },
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default withRecordsBackedUp(withRoomForRecords(config))
