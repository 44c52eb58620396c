import type { Settings } from '@/domain/records/settings'
import { pickLanguage } from '@/locales/languages'
import { getLocales } from './preferredLocales'

const preferred = getLocales()
const [{ measurementSystem, regionCode }] = preferred

/** What a keeper gets before choosing. Browsers tell the region but not the measurement system. */
export const deviceDefaults: Settings = {
  locale: pickLanguage(preferred.map(({ languageTag }) => languageTag)),
  units: (measurementSystem ? measurementSystem === 'us' : regionCode === 'US')
    ? 'imperial'
    : 'metric',
}

/** The device's own variant of a language ("en-GB"), so that dates read as the keeper expects. */
export function regionalLocale(language: string): string {
  const own = preferred.find(({ languageCode }) => languageCode === language)?.languageTag
  // Bare "en" is American, and would put the month first for a keeper in Europe.
  return own ?? (language === 'en' && regionCode !== 'US' ? 'en-GB' : language)
}
