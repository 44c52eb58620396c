import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins'
import { version } from './package.json'
import { permission } from './src/locales/en.json'

const isRelease = process.env.APP_VARIANT === 'release'
const appId = (process.env.APP_ID ?? 'org.beekeepinglog.app') + (isRelease ? '' : '.dev')
const mapsKey = process.env.GOOGLE_MAPS_API_KEY
const BLUE = '#2463EB'

if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL set to your server’s https:// address.',
  )
}

const LOCALES = path.join(__dirname, 'src/locales')
const languages = readdirSync(LOCALES).flatMap(file => /^(\w\w)\.json$/.exec(file)?.[1] ?? [])

/** iOS shows these itself, so they are built into the app. Android words its own prompts. */
function permissionPrompts(language: string): Record<string, string> {
  const text = readFileSync(path.join(LOCALES, `${language}.json`), 'utf8')
  const words = (JSON.parse(text) as { permission: typeof permission }).permission
  return {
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
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: appId,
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
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: permission.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permission.camera,
        photosPermission: permission.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permission.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: permission.calendar,
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    'expo-iap',
    'expo-notifications',
    ['expo-localization', { supportedLocales: languages }],
  ],
  // Android crashes on showing a map without a key.
  extra: { hasMapsKey: !!mapsKey },
  experiments: { typedRoutes: true, reactCompiler: true },
}

export default withRoomForRecords(config)
