import type { BadgeCode } from '@/domain/badges/badges'
import { includesVersion } from '@/domain/records/merge'
import { i18n } from '@/lib/i18n'
import { createSyncApi } from '@/services/api/sync'
import { logged } from '@/services/diagnostics/errorLog'
import { onOverviewChange } from '@/services/logbook/overview'
import { typePartition } from '@/services/logbook/partitionNames'
import { RetryScheduler } from '@/services/sync/retryScheduler'
import { ownBadges, reviseBadges } from '@/services/writes/badgeWrites'
import { notify, useNoticeStore } from '@/stores/noticeStore'
import type { Session } from '@/stores/sessionStore'
import { whenIdleAfterSync } from './afterSync'

const QUIET_MS = 1000

function announce(codes: readonly BadgeCode[]): void {
  const names = codes.map(code => i18n.t(`badges.${code}.name`)).join(', ')
  notify({ text: i18n.t('badges.announce', { names }) })
}

/** Needs no signal. It waits while Quick Log shows, and while a toast offers Undo. */
function awardBadges({ logbook, quickLog }: Session): () => void {
  const unannounced: BadgeCode[] = []
  // What a first download brings was earned elsewhere.
  let hasSaved = logbook.state.getState().hiveOps.size > 0

  async function work(): Promise<boolean> {
    if (!logbook.state.getState().isComplete) return true
    if (quickLog.state.getState().screen || useNoticeStore.getState().notice?.action) return true
    const earned = await reviseBadges(logbook)
    if (hasSaved) unannounced.push(...earned)
    const mayAnnounce = !scheduler.isStopped && !useNoticeStore.getState().notice
    if (mayAnnounce && unannounced.length > 0) announce(unannounced.splice(0))
    return true
  }

  const scheduler = new RetryScheduler({
    work: () => work().catch(logged('awarding badges', false)),
  })
  function request(): void {
    if (!quickLog.state.getState().screen) scheduler.runWithin(QUIET_MS)
  }
  const stops = [
    logbook.state.subscribe(({ waiting }) => (hasSaved ||= waiting.size > 0)),
    logbook.state.subscribe((now, before) => now.isComplete !== before.isComplete && request()),
    onOverviewChange(logbook, request),
    quickLog.state.subscribe(request),
    useNoticeStore.subscribe(request),
    () => scheduler.stop(),
  ]
  request()
  return () => stops.forEach(stop => stop())
}

async function sendBadges({ logbook, http }: Session): Promise<void> {
  const synced = await logbook.read([typePartition('badge')])
  const records = (await ownBadges(logbook)).filter(own => {
    const badge = synced.find(({ id }) => id === own.id)
    // Not by version alone: the server sets back the stamps of a clock that runs fast.
    return !badge || (!badge.deletedAt !== !own.deletedAt && !includesVersion(badge, own))
  })
  if (records.length > 0) await createSyncApi(http).push({ records })
}

/** Gives the way to stop. */
export function keepEarnedBadges(session: Session): () => void {
  const stopAwarding = awardBadges(session)
  const stopSending = whenIdleAfterSync(session, () => sendBadges(session))
  return () => {
    stopAwarding()
    stopSending()
  }
}
