import { knowsEveryHive } from '@/services/logbook/logbookState'
import { useLogbook } from './useLogbook'
import { useAge } from './useToday'
import { useTranslation } from './useTranslation'

/** "3 days ago" or "Not inspected yet". Empty while an inspection may still come to light. */
export function useInspectionAge(inspectedAt: string | null | undefined): string {
  const { t } = useTranslation()
  const age = useAge()
  const isNever = useLogbook(state => !inspectedAt && knowsEveryHive(state))
  if (inspectedAt) return age(inspectedAt)
  return isNever ? t('age.never') : ''
}
