import { useTranslation } from 'react-i18next'
import { formatsFor, type Formats } from '@/domain/display/formats'
import { regionalLocale } from '@/services/device/locale'
import { useSettings } from './useSettings'

export function useFormats(): Formats {
  return formatsFor(regionalLocale(useTranslation().i18n.language), useSettings().units)
}
