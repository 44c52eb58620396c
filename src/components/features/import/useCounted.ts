import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

/** "Inspections: 1,250". */
export function useCounted(): (name: string, count: number) => string {
  const { t } = useTranslation()
  const formats = useFormats()
  return (name, count) => t('common.pair', { name, value: formats.number(count) })
}
