import type { TFunction } from 'i18next'
import { create } from 'zustand'
import { formatsFor } from '@/domain/display/formats'
import { i18n } from '@/lib/i18n'
import type { Wording } from '@/lib/reminderText'
import { regionalLocale } from '@/services/device/locale'
import { useSettings } from './useSettings'

/** A text with no values is looked up once. */
function rememberingT(): TFunction {
  const lookUp = i18n.getFixedT(i18n.language) as (key: string, values?: object) => string
  const known: Record<string, string> = {}
  const t: typeof lookUp = (key, values) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key))
  return t as TFunction
}

const currentLanguage = (): { t: TFunction; locale: string } => ({
  t: rememberingT(),
  locale: regionalLocale(i18n.language),
})

/** For what a tap draws: `useTranslation` copies i18next on mount, and subscribes on each render. */
export const useCurrentLanguage = create(currentLanguage)
i18n.on('languageChanged', () => useCurrentLanguage.setState(currentLanguage()))

export function useWording(): Wording {
  const { t, locale } = useCurrentLanguage()
  return { t, formats: formatsFor(locale, useSettings().units) }
}
