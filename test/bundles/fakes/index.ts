import { appStore } from './appStore'
import { camera } from './camera'
import { documents } from './documents'
import { expo } from './expo'
import { files } from './files'
import { network } from './network'
import { reactNative } from './reactNative'
import { reminders } from './reminders'
import { storage } from './storage'
import { tasks } from './tasks'

/**
 * The native halves of the libraries, written from their Swift and Kotlin sources. Each has
 * `modules(phone, app)`, by native name, and may have `state()`, which goes on the phone and
 * outlives the app. A method that is asynchronous on a device is `async` here.
 */
const FAKES = [
  reactNative,
  expo,
  network,
  storage,
  files,
  tasks,
  camera,
  documents,
  reminders,
  appStore,
]

/** Libraries look for these and do without. To ask for any other that has no fake is a fault. */
const LEFT_OUT =
  `Appearance BlobModule DeviceEventManager EXDevLauncher ExpoFontUtils ExpoGo ExpoHead
  ExpoObserve ExpoOnsideModule ExpoRouterNativeLinkPreview ExpoRouterToolbarModule
  ExpoTopicSubscriptionModule ExpoUpdates FrameRateLogger I18nManager IntentAndroid LinkingManager
  AccessibilityInfo AccessibilityManager NativeModulesProxy NativePerformanceCxx NativeUnimoduleProxy
  PlatformLocalStorage ReanimatedModule RNC_AsyncSQLiteDBStorage RNCSafeAreaContext RNEdgeToEdge
  RNSModule RNVectorIconsManager RNVectorIconsModule WorkletsModule`.split(/\s+/)

export const deviceState = () => Object.assign({}, ...FAKES.map(fake => fake.state?.()))

export const nativeModules = (phone, app) =>
  Object.assign(
    Object.fromEntries(LEFT_OUT.map(name => [name, null])),
    ...FAKES.map(fake => fake.modules(phone, app)),
  )
