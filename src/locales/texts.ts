import english from './en.json'
import type { Language } from './languages'

/** Plural keys differ between languages, so only the groups that the server reads are typed. */
export type Texts = Pick<typeof english, 'provenance' | 'resetMail'>

// Each is its own file in the web build, so that a first load fetches one language.
const LOADERS: Record<Language, () => Promise<{ default: Texts }>> = {
  en: async () => ({ default: english }),
  de: () => import('./de.json'),
  fr: () => import('./fr.json'),
  es: () => import('./es.json'),
  it: () => import('./it.json'),
  pt: () => import('./pt.json'),
  nl: () => import('./nl.json'),
  pl: () => import('./pl.json'),
  ro: () => import('./ro.json'),
  el: () => import('./el.json'),
  tr: () => import('./tr.json'),
  uk: () => import('./uk.json'),
}

export async function loadTexts(language: Language): Promise<Texts> {
  return (await LOADERS[language]()).default
}
