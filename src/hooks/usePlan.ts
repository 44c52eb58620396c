import { useSyncExternalStore } from 'react'
import { analysesUsed, countInUse, type Cap, type Plan } from '@/domain/billing/plans'
import { currentPlan } from '@/stores/planStore'
import { useSessionStore } from '@/stores/sessionStore'
import { useHiveIndex } from './useLogbook'

const CLOCK_CHECK_MS = 30_000

function onAccountOrClock(notice: () => void): () => void {
  const timer = setInterval(notice, CLOCK_CHECK_MS)
  const unsubscribe = useSessionStore.subscribe(notice)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}

/** Turns to "free" when Pro expires, with or without a signal. */
export function usePlan(): Plan {
  return useSyncExternalStore(onAccountOrClock, currentPlan)
}

function currentAnalyses(): number {
  return analysesUsed(useSessionStore.getState().account?.usage, Date.now())
}

export function useCapUsed(cap: Cap): number {
  const hiveIndex = useHiveIndex()
  const analyses = useSyncExternalStore(onAccountOrClock, currentAnalyses)
  return cap === 'analyses' ? analyses : countInUse(hiveIndex, cap)
}
