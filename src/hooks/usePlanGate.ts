import { countInUse, hasRoom, PLANS, type PaidFeature } from '@/domain/billing/plans'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { currentPlan, openUpgrade, type UpgradeReason } from '@/stores/planStore'
import { useSession } from './useSession'

export interface PlanGate {
  /** Each says whether the plan allows it, and opens the upgrade sheet if it does not. */
  mayAddApiary: () => boolean
  /** Reactivating a hive counts as adding one. */
  mayAddHives: (count: number) => boolean
  mayUsePro: (feature: PaidFeature) => boolean
}

/** Counts at the tap, so a screen that holds the gate never renders again for it. */
export function usePlanGate(): PlanGate {
  const { logbook, quickLog } = useSession()

  function allow(allowed: boolean, reason: UpgradeReason): boolean {
    if (!allowed && !quickLog.state.getState().screen) openUpgrade(reason)
    return allowed
  }

  function mayAdd(cap: 'apiaries' | 'hives', count: number): boolean {
    const used = countInUse(hiveIndexOf(logbook.state.getState()), cap)
    return allow(hasRoom(currentPlan(), cap, used, count), cap)
  }

  return {
    mayAddApiary: () => mayAdd('apiaries', 1),
    mayAddHives: count => mayAdd('hives', count),
    mayUsePro: feature => allow(PLANS[currentPlan()].paidFeatures, feature),
  }
}
