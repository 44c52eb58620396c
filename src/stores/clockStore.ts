import { create } from 'zustand'
import { dayOf } from '@/domain/time/days'

const TICK_MS = 10_000

interface Clock {
  /** Up to a tick behind. */
  now: number
  today: string
}

const readClock = (): Clock => ({ now: Date.now(), today: dayOf(Date.now()) })

export const useClockStore = create<Clock>(readClock)

export function tickClock(): void {
  useClockStore.setState(readClock())
}

/** Keeps the clock right in an app that stays open for days. Gives the way to stop. */
export function followClock(): () => void {
  const timer = setInterval(tickClock, TICK_MS)
  return () => clearInterval(timer)
}
