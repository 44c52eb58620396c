import { openBilling } from '@/services/billing/openBilling'
import { deviceStore } from '@/services/device/appStore'
import type { Session } from '@/stores/sessionStore'
import { syncNow } from '@/stores/syncStore'
import { whenIdleAfterSync } from './afterSync'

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
