import './pluralRules'
import { createInstance } from 'i18next'
import english from '@/locales/en.json'
import { pickLanguage, tagOf } from '@/locales/languages'
import { loadVocabulary } from '@/locales/speech'
import { loadTexts } from '@/locales/texts'
import { logged } from '@/services/diagnostics/errorLog'
import { setVocabulary } from './speech'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows, and documents escape whole strings themselves.
  interpolation: { escapeValue: false },
})

let wanted = i18n.language

/** Never rejects: if a language cannot be loaded, the app goes on in the one it has. */
export async function speak(locale: string): Promise<void> {
  const language = pickLanguage([locale])
  wanted = language
  const loading = Promise.all([loadTexts(language), loadVocabulary(language)])
  const loaded = await loading.catch(logged('loading a language', null))
  // A later choice may have loaded first.
  if (!loaded || wanted !== language) return
  const [texts, vocabulary] = loaded
  setVocabulary(vocabulary)
  const tag = tagOf(language)
  i18n.addResourceBundle(tag, 'translation', texts)
  if (i18n.language !== tag) await i18n.changeLanguage(tag)
  if (typeof document !== 'undefined') document.documentElement.lang = tag
}
