import type { TFunction } from 'i18next'
import { create } from 'zustand'
import { formatsFor } from '@/domain/display/formats'
import { i18n } from '@/lib/i18n'
import type { Wording } from '@/lib/reminderText'
import { regionalLocale } from '@/services/device/locale'
import { useSettings } from './useSettings'

const currentLanguage = (): { t: TFunction; locale: string } => ({
  t: i18n.getFixedT(i18n.language),
  locale: regionalLocale(i18n.language),
})

const useCurrentLanguage = create(currentLanguage)
i18n.on('languageChanged', () => useCurrentLanguage.setState(currentLanguage()))

/** For hooks, of which a row calls many: each `useTranslation` copies the whole i18next instance. */
export function useWording(): Wording {
  const { t, locale } = useCurrentLanguage()
  return { t, formats: formatsFor(locale, useSettings().units) }
}
