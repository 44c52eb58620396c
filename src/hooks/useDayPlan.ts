import { useIsFocused } from 'expo-router'
import { useDeferredValue, useMemo, useState } from 'react'
import { shallow } from 'zustand/vanilla/shallow'
import { planDay, type DayPlan } from '@/domain/apiaries/dayPlan'
import type { Overview } from '@/domain/reminders/reminders'
import { useOverview } from './useSummaries'
import { useToday } from './useToday'

/** A pass over every hive, so it is null in the first frame, and stands still while covered. */
export function useDayPlan(): DayPlan | null {
  const today = useToday()
  const live = useOverview()
  const [held, setHeld] = useState(live)
  if (useIsFocused() && !shallow(live, held)) setHeld(live)
  const overview = useDeferredValue<Overview | null>(held, null)
  return useMemo(() => overview && planDay(overview, today), [overview, today])
}
