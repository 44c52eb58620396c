import { create } from 'zustand'
import { dayOf } from '@/domain/days'

export const useTodayStore = create<{ today: string }>(() => ({ today: dayOf(Date.now()) }))

/** Keeps `today` right in an app that stays open past midnight. Gives the way to stop. */
export function followCalendar(): () => void {
  const timer = setInterval(() => useTodayStore.setState({ today: dayOf(Date.now()) }), 10_000)
  return () => clearInterval(timer)
}
