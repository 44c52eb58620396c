import { useTranslation } from 'react-i18next'
import { dayOf, daysBetween } from '@/domain/time/days'
import { useClockStore } from '@/stores/clockStore'

/** `YYYY-MM-DD` in the device's zone. */
export function useToday(): string {
  return useClockStore(({ today }) => today)
}

/** Words for how long ago an instant was, in calendar days. */
export function useAge(): (instant: string) => string {
  const { t } = useTranslation()
  const today = useToday()
  return instant => {
    const days = daysBetween(dayOf(instant), today)
    return days <= 0 ? t('age.today') : t('age.daysAgo', { count: days })
  }
}
