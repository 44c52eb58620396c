import { badgeStandings } from '@/domain/badges/badges'
import { createSyncApi } from '@/services/api/sync'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { newRecord } from '@/services/writes/recordWrites'
import { typePartition } from '@/services/logbook/partitionNames'
import { whenIdleAfterSync } from './afterSync'
import type { Session } from '@/stores/sessionStore'

/**
 * Makes earned badges permanent. They go straight to the server and come back with the next pull,
 * so that they never count among the keeper's records that wait to sync. Gives the way to stop.
 */
export function keepEarnedBadges(session: Session): () => void {
  const { logbook, http } = session
  let checked: { hiveIndex?: unknown; summaries?: unknown } = {}
  return whenIdleAfterSync(session, async () => {
    const state = logbook.state.getState()
    const { summaries } = state
    const hiveIndex = hiveIndexOf(state)
    if (checked.hiveIndex === hiveIndex && checked.summaries === summaries) return
    const kept = await logbook.read([typePartition('badge')])
    const earnedAt = new Date().toISOString()
    const records = badgeStandings(hiveIndex, summaries, kept)
      .filter(standing => standing.earned && !standing.earnedAt)
      .map(({ code }) => newRecord('badge', { code, earnedAt }, { id: code }))
    if (records.length > 0) await createSyncApi(http).push({ records })
    checked = { hiveIndex, summaries }
  })
}
