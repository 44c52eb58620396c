import { useDeferredValue, useMemo } from 'react'
import { planDay, type DayPlan } from '@/domain/apiaries/dayPlan'
import type { Overview } from '@/domain/reminders/reminders'
import { useOverview } from './useSummaries'
import { useToday } from './useToday'

/** A pass over every hive, so it is null in the first frame. */
export function useDayPlan(): DayPlan | null {
  const today = useToday()
  const overview = useDeferredValue<Overview | null>(useOverview(), null)
  return useMemo(() => overview && planDay(overview, today), [overview, today])
}
