import { badgeStandings, earnedAtOf, type BadgeCode } from '@/domain/badges/badges'
import { mergeRecords } from '@/domain/records/merge'
import { allOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import { hiveIndexOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { typePartition } from '../logbook/partitionNames'
import { readJson, writeJson } from '../storage/keyValue'
import { deletedRecord, newRecord } from './recordWrites'

// A device keeps the badges that it awards beside the logbook, and sends them itself, so that they
// never count among the keeper's records that wait to sync.
const OWN_BADGES_KEY = 'badges'

/** For this long, undoing or deleting what earned a badge takes the badge back. */
const REVOCABLE_MS = 86_400_000

type BadgeRecord = RecordOf<'badge'>

export async function ownBadges({ deviceOnly }: Logbook): Promise<BadgeRecord[]> {
  return (await readJson<BadgeRecord[]>(deviceOnly, OWN_BADGES_KEY)) ?? []
}

/** One record for each badge, from its versions on this device and the server. */
export function mergedBadges(versions: readonly AnyRecord[]): BadgeRecord[] {
  const byCode = new Map<string, AnyRecord>()
  for (const one of versions) byCode.set(one.id, mergeRecords(byCode.get(one.id) ?? one, one))
  return allOfType([...byCode.values()], 'badge')
}

/** Awards and takes back badges as the records stand. Gives those that are new. */
export async function reviseBadges(logbook: Logbook, now = Date.now()): Promise<BadgeCode[]> {
  const own = await ownBadges(logbook)
  const known = mergedBadges([...(await logbook.read([typePartition('badge')])), ...own])
  const state = logbook.state.getState()
  const standings = badgeStandings(hiveIndexOf(state), state.summaries, known)

  const codes = standings.filter(one => one.earned && !one.earnedAt).map(({ code }) => code)
  const awarded = codes.map(code =>
    newRecord(
      'badge',
      { code, earnedAt: earnedAtOf(code, state.summaries, now) },
      { id: code, after: known.find(({ id }) => id === code) },
    ),
  )
  const revoked = known
    .filter(({ id, deletedAt }) => !deletedAt && own.some(badge => badge.id === id))
    .filter(({ updatedAt }) => now - Date.parse(updatedAt) < REVOCABLE_MS)
    .filter(({ id }) => standings.some(({ code, reached, goal }) => code === id && reached < goal))
    .map(deletedRecord)

  if (awarded.length + revoked.length > 0) {
    await writeJson(
      logbook.deviceOnly,
      OWN_BADGES_KEY,
      mergedBadges([...own, ...awarded, ...revoked]),
    )
  }
  return codes
}
