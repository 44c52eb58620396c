import { useEffect, type ReactElement } from 'react'
import { useQuickLog } from '@/hooks/useQuickLog'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { closeUpgrade, followPurchases, useUpgradeStore } from '@/stores/planStore'
import { UpgradeSheet } from './UpgradeSheet'

/** Hosts the upgrade sheet, and hears of purchases that complete by themselves. */
export function PlanWork(): ReactElement | null {
  const session = useSession()
  const reason = useUpgradeStore(state => state.reason)
  const isFree = usePlan() === 'free'
  const unwanted = useQuickLog(({ place }) => reason !== null && place !== null) || !isFree
  useEffect(() => followPurchases(session), [session])
  useEffect(() => closeUpgrade, [session])
  useEffect(() => {
    if (reason && unwanted) closeUpgrade()
  }, [reason, unwanted])
  return reason && !unwanted ? <UpgradeSheet reason={reason} /> : null
}
