/** Each language under its own name. */
export const LANGUAGES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
  el: 'Ελληνικά',
  tr: 'Türkçe',
  uk: 'Українська',
} as const

export type Language = keyof typeof LANGUAGES

/** The tag for plurals and formats. The Portuguese is Portugal's, and Intl takes "pt" for Brazil's. */
export function tagOf(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language
}

/** The first of these tags ("de-AT") that the app speaks, or English. */
export function pickLanguage(tags: readonly (string | null | undefined)[]): Language {
  const codes = tags.map(tag => tag?.split(/[-_;]/)[0]?.trim().toLowerCase() ?? '')
  return codes.find((code): code is Language => Object.hasOwn(LANGUAGES, code)) ?? 'en'
}
