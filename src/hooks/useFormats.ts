import { useTranslation } from 'react-i18next'
import { createFormats, type Formats } from '@/domain/formats'
import type { Units } from '@/domain/records/settings'
import { regionalLocale } from '@/services/device/locale'
import { useSettings } from './useSettings'

const built = new Map<string, Formats>()

function formatsFor(language: string, units: Units): Formats {
  const key = `${language}/${units}`
  const formats = built.get(key) ?? createFormats(regionalLocale(language), units)
  built.set(key, formats)
  return formats
}

export function useFormats(): Formats {
  return formatsFor(useTranslation().i18n.language, useSettings().units)
}
