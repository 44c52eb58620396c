import { useEffect, type ReactElement } from 'react'
import { useQuickLog } from '@/hooks/useQuickLog'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { notify } from '@/stores/noticeStore'
import { closeUpgrade, useUpgradeStore } from '@/stores/planStore'
import { UpgradeSheet } from './UpgradeSheet'

/** Shows the upgrade sheet over any screen but Quick Log, and closes it once the plan is Pro. */
export function UpgradeHost(): ReactElement | null {
  const { t } = useTranslation()
  const session = useSession()
  const reason = useUpgradeStore(state => state.reason)
  const isFree = usePlan() === 'free'
  const unwanted = useQuickLog(({ screen }) => reason !== null && screen !== null) || !isFree
  useEffect(() => closeUpgrade, [session])
  useEffect(() => {
    if (reason && unwanted) closeUpgrade()
    if (reason && !isFree) notify({ text: t('billing.outcome.active') })
  }, [reason, unwanted, isFree, t])
  return reason && !unwanted ? <UpgradeSheet reason={reason} /> : null
}
