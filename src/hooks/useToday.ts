import { dayOf, daysBetween } from '@/domain/time/days'
import { useClockStore } from '@/stores/clockStore'
import { useWording } from './useWording'

const OLDEST_IN_DAYS = 60

/** `YYYY-MM-DD` in the device's zone. */
export function useToday(): string {
  return useClockStore(({ today }) => today)
}

/** Words for how long ago an instant was, in calendar days. An old one is given as its date. */
export function useAge(): (instant: string) => string {
  const { t, formats } = useWording()
  const today = useToday()
  return instant => {
    const days = daysBetween(dayOf(instant), today)
    if (days > OLDEST_IN_DAYS) return formats.day(dayOf(instant))
    return days <= 0 ? t('age.today') : t('age.daysAgo', { count: days })
  }
}
