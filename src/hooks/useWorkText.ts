import { useTranslation } from 'react-i18next'
import { workText, type WorkText } from '@/lib/workText'
import { useFormats } from './useFormats'

export function useWorkText(): WorkText {
  return workText({ t: useTranslation().t, formats: useFormats() })
}
