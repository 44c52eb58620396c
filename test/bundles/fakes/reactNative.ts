import { constants, idle } from './parts'

const SCREEN = { width: 360, height: 640, scale: 2, fontScale: 1 }
const answersNull = new Proxy({}, { has: () => true, get: () => () => null })
const listened = idle('addListener', 'removeListeners')

/** React Native's own modules, and the community libraries that only draw. */
export const reactNative = {
  state: () => ({ /** Set while Android's date dialog is open. */ dateDialog: null }),

  modules: (phone, app) => ({
    NativeDOMCxx: app.renderer.dom,
    // Every flag keeps its default, and nothing moves.
    NativeReactNativeFeatureFlagsCxx: answersNull,
    NativeAnimatedModule: answersNull,
    NativeAnimatedTurboModule: answersNull,
    NativeMicrotasksCxx: { queueMicrotask: work => queueMicrotask(() => app.guarded(work)) },
    ExceptionsManager: {
      reportException: ({ message, extraData }) =>
        phone.faults.push(extraData?.rawStack ?? message),
    },
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(phone.os === 'ios' ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 }),
    }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    AppState: {
      ...listened,
      getConstants: () => ({ initialAppState: phone.appState }),
      getCurrentAppState: async answer => answer({ app_state: phone.appState }),
    },
    [phone.os === 'ios' ? 'LinkingManager' : 'IntentAndroid']: {
      ...listened,
      getInitialURL: async () => phone.link,
    },
    StatusBarManager: {
      ...constants({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...idle(
        'setStyle',
        'setHidden',
        'setColor',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    KeyboardObserver: listened,
    ModalManager: listened,
    SoundManager: idle('playTouchSound'),
    [phone.os === 'ios' ? 'AccessibilityManager' : 'AccessibilityInfo']: idle(
      'announceForAccessibility',
    ),
    ImageLoader: {},
    FileReaderModule: {},
    RNCDatePicker: {
      open: async ({ value }) =>
        new Promise(resolve => {
          phone.dateDialog = {
            shown: new Date(value),
            pick: timestamp => resolve({ action: 'dateSetAction', timestamp, utcOffset: 0 }),
            cancel: () => resolve({ action: 'dismissedAction' }),
          }
        }),
    },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNGestureHandlerModule: idle(
      'install',
      'createGestureHandler',
      'attachGestureHandler',
      'updateGestureHandler',
      'dropGestureHandler',
      'flushOperations',
    ),
    KeyboardController: {
      ...listened,
      ...constants({}),
      ...idle('preload', 'setInputMode', 'setDefaultMode'),
      viewPositionInWindow: async () => ({ x: 0, y: 0 }),
    },
    RNMapsAirModule: {},
  }),
}
