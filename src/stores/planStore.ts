import { create } from 'zustand'
import { planOnDevice, type PaidFeature, type Plan } from '@/domain/billing/plans'
import { useSessionStore } from './sessionStore'

/** The cap that was met, the paid feature that was tried, or "offer" when the keeper asked to see Pro. */
export type UpgradeReason = 'apiaries' | 'hives' | PaidFeature | 'offer'

export const useUpgradeStore = create<{ reason: UpgradeReason | null }>(() => ({ reason: null }))

export function openUpgrade(reason: UpgradeReason): void {
  useUpgradeStore.setState({ reason })
}

export function closeUpgrade(): void {
  useUpgradeStore.setState({ reason: null })
}

export function currentPlan(): Plan {
  const { account } = useSessionStore.getState()
  return account ? planOnDevice(account.user, Date.now()) : 'free'
}
