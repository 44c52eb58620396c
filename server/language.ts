import type { FastifyRequest } from 'fastify'
import { pickLanguage, type Language } from '@/locales/languages'
import { loadTexts, type Texts } from '@/locales/texts'

export interface Spoken {
  language: Language
  texts: Texts
}

/** The caller's language, from the `Accept-Language` header. */
export async function languageOf({ headers }: FastifyRequest): Promise<Spoken> {
  const language = pickLanguage(headers['accept-language']?.split(',') ?? [])
  return { language, texts: await loadTexts(language) }
}
