import type { Settings } from '@/domain/records/settings'
import { pickLanguage } from '@/locales/languages'
import { deviceDefaults } from '@/services/device/locale'
import { i18n } from './i18n'

/** A new account and the demo go on in the language that the app is speaking. */
export function startingSettings(): Settings {
  return { ...deviceDefaults, locale: pickLanguage([i18n.language]) }
}
