import { useEffect, type ReactElement } from 'react'
import { useQuickLogRecovery } from '@/hooks/useQuickLogRecovery'
import { useSession } from '@/hooks/useSession'
import { notifier } from '@/services/device/notifier'
import { startAttachmentWork } from '@/background/attachmentWork'
import { keepEarnedBadges } from '@/background/badgeKeeper'
import { followPurchases } from '@/background/followPurchases'
import { keepNotesIndexed } from '@/background/keepNotesIndexed'
import { followReminders } from '@/background/reminders/followReminders'
import { settleHives } from '@/background/settleHives'
import { UpgradeHost } from '../plans/UpgradeHost'
import { openDestination } from '../reminders/openDestination'

/** What runs for as long as a session is open, whichever screen shows. Not for the demo. */
export function BackgroundWork(): ReactElement {
  const session = useSession()
  const { logbook, quickLog } = session
  useQuickLogRecovery()
  useEffect(() => startAttachmentWork(session), [session])
  useEffect(() => keepEarnedBadges(session), [session])
  useEffect(() => settleHives(session), [session])
  useEffect(() => keepNotesIndexed(session), [session])
  useEffect(() => followPurchases(session), [session])
  useEffect(() => followReminders({ logbook, quickLog }), [logbook, quickLog])
  useEffect(
    () =>
      notifier.listen({
        onOpen: openDestination,
        mayInterrupt: () => quickLog.state.getState().screen === null,
      }),
    [quickLog],
  )
  return <UpgradeHost />
}
