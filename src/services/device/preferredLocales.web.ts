import type { Locale } from 'expo-localization'

/** expo-localization also formats a number in each language, which is a tenth of a start. */
export function getLocales(): Partial<Locale>[] {
  return [...navigator.languages, navigator.language].map(languageTag => ({
    languageTag,
    languageCode: languageTag.split('-')[0],
    regionCode: /-([A-Z]{2})\b/.exec(languageTag)?.[1],
  }))
}
