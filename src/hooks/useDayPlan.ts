import { useDeferredValue, useMemo } from 'react'
import { planDay, type DayPlan } from '@/domain/apiaries/dayPlan'
import type { Overview } from '@/domain/reminders/reminders'
import { useOverview } from './useSummaries'
import { useToday } from './useToday'

/** Null in the first frame, so that the app's first screen does not wait for a pass over every hive. */
export function useDayPlan(): DayPlan | null {
  const today = useToday()
  const overview = useDeferredValue<Overview | null>(useOverview(), null)
  return useMemo(() => overview && planDay(overview, today), [overview, today])
}
