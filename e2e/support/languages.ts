import { readFileSync } from 'node:fs'
import { createInstance } from 'i18next'

export const textsIn = language => JSON.parse(readFileSync(`src/locales/${language}.json`, 'utf8'))

/** The app's `t`, for finding controls by name. */
export function wordsIn(language) {
  const words = createInstance()
  words.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  })
  return words.t
}
