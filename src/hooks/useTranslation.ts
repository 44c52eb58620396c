import type { TFunction } from 'i18next'
import { create } from 'zustand'
import { i18n } from '@/lib/i18n'
import { regionalLocale } from '@/services/device/locale'

interface Translation {
  t: TFunction
  language: string
  /** The language as the keeper's region writes it, for dates and numbers. */
  locale: string
}

/** A text with no values is looked up once. */
function rememberingT(): TFunction {
  const lookUp = i18n.getFixedT(i18n.language) as (key: string, values?: object) => string
  const known: Record<string, string> = {}
  const t: typeof lookUp = (key, values) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key))
  return t as TFunction
}

const currentTranslation = (): Translation => ({
  t: rememberingT(),
  language: i18n.language,
  locale: regionalLocale(i18n.language),
})

/** Not react-i18next's, which copies i18next for each component that mounts. */
export const useTranslation = create(currentTranslation)
i18n.on('languageChanged', () => useTranslation.setState(currentTranslation()))
