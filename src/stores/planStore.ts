import { create } from 'zustand'
import { planOnDevice, type Plan } from '@/domain/plans'
import { openBilling } from '@/services/billing/openBilling'
import { deviceStore } from '@/services/device/appStore'
import { whenIdleAfterSync } from './afterSync'
import { useSessionStore, type Session } from './sessionStore'
import { syncNow } from './syncStore'

/** The cap that was met, or "offer" when the keeper asked to see Pro. */
export type UpgradeReason = 'apiaries' | 'hives' | 'offer'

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

/** Delivers purchases that complete outside the upgrade sheet. Gives the way to stop. */
export function followPurchases(session: Session): (() => void) | undefined {
  if (!deviceStore) return undefined
  let stopped = false
  let stopListening: (() => void) | undefined
  const stopChecking = whenIdleAfterSync(session, async () => {
    const billing = await openBilling(session)
    if (stopped || !billing || !('listen' in billing)) return
    stopListening ??= billing.listen(syncNow)
    if (await billing.catchUp()) syncNow()
  })
  return () => {
    stopped = true
    stopChecking()
    stopListening?.()
  }
}
