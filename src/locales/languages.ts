/** Each language under its own name. */
export const LANGUAGES = { en: 'English' } as const

export type Language = keyof typeof LANGUAGES

/** The first of these tags ("de-AT") that the app speaks, or English. */
export function pickLanguage(tags: readonly (string | null | undefined)[]): Language {
  const codes = tags.map(tag => tag?.slice(0, 2).toLowerCase() ?? '')
  return codes.find((code): code is Language => Object.hasOwn(LANGUAGES, code)) ?? 'en'
}

export async function loadTexts(_language: Language): Promise<object> {
  return {}
}
