import type { Vocabulary } from '@/domain/speech/vocabulary'
import type { Language } from '../languages'
import english from './en'

// Each is its own file in the web build, as a language's texts are.
const LOADERS: Record<Language, () => Promise<{ default: Vocabulary }>> = {
  en: async () => ({ default: english }),
  de: () => import('./de'),
  fr: () => import('./fr'),
  es: () => import('./es'),
  it: () => import('./it'),
  pt: () => import('./pt'),
  nl: () => import('./nl'),
  pl: () => import('./pl'),
  ro: () => import('./ro'),
  el: () => import('./el'),
  tr: () => import('./tr'),
  uk: () => import('./uk'),
}

export async function loadVocabulary(language: Language): Promise<Vocabulary> {
  return (await LOADERS[language]()).default
}
