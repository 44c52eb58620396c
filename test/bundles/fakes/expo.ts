import { randomFillSync, randomUUID } from 'node:crypto'
import { events, idle } from './parts'

export const APP_ID = 'org.beekeepinglog.app'

class Emitter {
  constructor() {
    Object.assign(this, events())
  }
}

/** What expo-modules-core installs as `globalThis.expo`. */
export const expoRuntime = modules => ({
  modules,
  EventEmitter: Emitter,
  NativeModule: Emitter,
  SharedObject: Emitter,
  SharedRef: Emitter,
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
})

/** The Expo modules that have no rules worth a file. */
export const expo = {
  modules: phone => {
    const fonts = []
    return {
      ExponentConstants: {
        executionEnvironment: 'bare',
        manifest: {
          scheme: APP_ID,
          android: { package: APP_ID },
          extra: { router: { sitemap: false } },
        },
      },
      ExpoLinking: { ...events(), getLinkingURL: () => phone.link },
      ExpoLocalization: {
        ...events(),
        getLocales: () => [
          {
            languageTag: 'en-GB',
            languageCode: 'en',
            regionCode: 'GB',
            measurementSystem: 'metric',
            currencyCode: 'GBP',
          },
        ],
        getCalendars: () => [{ timeZone: 'Europe/London' }],
      },
      ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
      ExpoCryptoAES: { EncryptionKey: Emitter, SealedData: Emitter },
      ExpoAsset: { downloadAsync: async uri => uri },
      ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async name => fonts.push(name) },
      ExpoSplashScreen: idle(
        'hide',
        'preventAutoHideAsync',
        'internalPreventAutoHideAsync',
        'internalMaybeHideAsync',
      ),
      ExpoHaptics: idle('notificationAsync', 'selectionAsync', 'impactAsync'),
      ExpoKeepAwake: { async activate() {}, async deactivate() {} },
      ExpoFetchModule: { NativeRequest: Emitter, NativeResponse: Emitter },
      ExpoApplication: {},
      ExpoGlassEffect: {},
      ExpoImage: {},
      ExpoLocation: events(),
      ExpoRouter: {},
      ExpoSystemUI: {},
      ExpoUI: {},
    }
  },
}
