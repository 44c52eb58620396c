import { english } from '@/locales/english'
import { pickLanguage, type Language } from '@/locales/languages'

export interface PageLanguage {
  language: Language
  words: typeof english.provenance
}

const WORDS: Partial<Record<Language, PageLanguage['words']>> = { en: english.provenance }

/** The buyer's language, from the `Accept-Language` header. */
export function pageLanguage(accepted = ''): PageLanguage {
  const language = pickLanguage(accepted.split(',').map(tag => tag.trim()))
  const words = WORDS[language]
  return words ? { language, words } : { language: 'en', words: english.provenance }
}
