import { formatsFor } from '@/domain/display/formats'
import type { Wording } from '@/lib/reminderText'
import { useSettings } from './useSettings'
import { useTranslation } from './useTranslation'

export function useWording(): Wording {
  const { t, locale } = useTranslation()
  return { t, formats: formatsFor(locale, useSettings().units) }
}
