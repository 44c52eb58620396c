import type { FastifyRequest } from 'fastify'
import { SETTINGS_ID } from '@/domain/records/settings'
import { pickLanguage, type Language } from '@/locales/languages'
import { loadTexts, type Texts } from '@/locales/texts'
import type { Database } from './database/tables'
import { findRecord } from './sync/records'

export interface Spoken {
  language: Language
  texts: Texts
}

/** The one that the keeper chose in the app, if their settings have synced. */
export async function keeperLanguage(db: Database, userId: string): Promise<Language | undefined> {
  const locale = (await findRecord(db, userId, 'settings', SETTINGS_ID))?.data.locale
  return locale ? pickLanguage([locale]) : undefined
}

/** The `chosen` language, or else the caller's, from the `Accept-Language` header. */
export async function languageOf({ headers }: FastifyRequest, chosen?: Language): Promise<Spoken> {
  const language = chosen ?? pickLanguage(headers['accept-language']?.split(',') ?? [])
  return { language, texts: await loadTexts(language) }
}
