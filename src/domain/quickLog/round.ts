import { findLiveHive, type HiveIndex, type HiveRecord } from '../hives/hiveIndex'
import type { HiveSummaries } from '../hives/summary'
import { dayOf } from '../time/days'

/** A round left overnight is yesterday's: the next one starts afresh. */
const RESUMABLE_MS = 12 * 3_600_000

/** The walk through one apiary. Which hives are logged is read from their records, not from this. */
export interface Round {
  apiaryId: string
  hiveIds: string[]
  /** Saved on this walk, in that order. */
  done: string[]
  skipped: string[]
  /** Null on the closing summary. */
  current: string | null
  /** The day on which it began. */
  day: string
  /** Every hive had been inspected that day already, so the walk passes over none. */
  repeat?: boolean
  touchedAt: number
}

/** By apiary. */
export type Rounds = Readonly<Record<string, Round>>

/** The order last walked; hives that are new since then follow, in the order given. */
export function walkingOrder(active: readonly string[], lastWalk: readonly string[]): string[] {
  const stillActive = new Set(active)
  return [...new Set([...lastWalk.filter(id => stillActive.has(id)), ...active])]
}

export function roundUnderWay(rounds: Rounds, apiaryId: string, now: number): Round | null {
  const round = rounds[apiaryId]
  return round && now - round.touchedAt < RESUMABLE_MS ? round : null
}

const isDuring = ({ day }: Round, at: string | null | undefined): boolean =>
  !!at && dayOf(at) >= day

/** Work alone does not excuse a hive: all of them may have been fed before the round began. */
function isInspected(round: Round, hiveId: string, summaries: HiveSummaries): boolean {
  return !round.repeat && isDuring(round, summaries.get(hiveId)?.inspectedAt)
}

/** Goes on from `hiveId`, then back round for any hive that a jump passed over. */
function moveOn(round: Round, hiveId: string, summaries: HiveSummaries): Round {
  const passed = new Set([...round.done, ...round.skipped])
  const after = round.hiveIds.indexOf(hiveId) + 1
  const ahead = [...round.hiveIds.slice(after), ...round.hiveIds.slice(0, after)]
  const current = ahead.find(id => !passed.has(id) && !isInspected(round, id, summaries))
  return { ...round, current: current ?? null }
}

export function beginRound(
  apiaryId: string,
  hiveIds: string[],
  now: number,
  summaries: HiveSummaries,
): Round {
  const walk = { hiveIds, done: [], skipped: [], current: null }
  const round = moveOn({ ...walk, apiaryId, day: dayOf(now), touchedAt: now }, '', summaries)
  return round.current ? round : moveOn({ ...round, repeat: true }, '', summaries)
}

const without = (ids: string[], hiveId: string): string[] => ids.filter(id => id !== hiveId)
const including = (ids: string[], hiveId: string): string[] =>
  ids.includes(hiveId) ? ids : [...ids, hiveId]

export function markSaved(round: Round, hiveId: string, summaries: HiveSummaries): Round {
  if (!round.hiveIds.includes(hiveId)) return round
  const done = including(round.done, hiveId)
  const marked = { ...round, done, skipped: without(round.skipped, hiveId) }
  return round.current === hiveId ? moveOn(marked, hiveId, summaries) : marked
}

export function skipCurrent(round: Round, summaries: HiveSummaries): Round {
  const { current } = round
  if (!current) return round
  return moveOn({ ...round, skipped: including(round.skipped, current) }, current, summaries)
}

export function markUndone(round: Round, hiveId: string): Round {
  // A hive that was saved as dead has left the round by now.
  const hiveIds = including(round.hiveIds, hiveId)
  return { ...round, hiveIds, done: without(round.done, hiveId), current: hiveId }
}

/**
 * Follows hives that were added, archived or moved while the round was under way. The hive on
 * screen stays until the keeper leaves it, or their next taps would answer for another.
 */
export function withHives(round: Round, active: string[]): Round {
  const wanted = round.current ? including(active, round.current) : active
  const hiveIds = walkingOrder(wanted, round.hiveIds)
  const kept = new Set(hiveIds)
  return { ...round, hiveIds, done: round.done.filter(id => kept.has(id)) }
}

export type Gone = 'archived' | 'dead' | 'moved' | 'deleted'

/** What has taken a hive out of an apiary's round, if anything. */
export function whyGone(
  hiveIndex: HiveIndex,
  { id, data }: HiveRecord,
  apiaryId: string,
): Gone | null {
  if (!findLiveHive(hiveIndex, id)) return 'deleted'
  if (data.status !== 'active') return data.status
  return data.apiaryId === apiaryId ? null : 'moved'
}

/** On coming back to a round, passes over its hive if that has gone or been inspected meanwhile. */
export function resumed(round: Round, active: string[], summaries: HiveSummaries): Round {
  const followed = withHives(round, active)
  const { current } = followed
  if (!current || followed.done.includes(current)) return followed
  if (!active.includes(current)) return withHives(skipCurrent(followed, summaries), active)
  return isInspected(round, current, summaries) ? moveOn(followed, current, summaries) : followed
}

/** The hives visited on the round's day, on any device. A job counts only if noted on this walk. */
export function loggedHives(round: Round, summaries: HiveSummaries): Set<string> {
  function isLogged(id: string): boolean {
    const { lastVisitAt, work } = summaries.get(id) ?? {}
    if (isDuring(round, lastVisitAt)) return true
    return isDuring(round, work?.jobNotedAt) && round.done.includes(id)
  }
  return new Set(round.hiveIds.filter(isLogged))
}

/** Neither inspected that day nor saved on this walk, whatever work was recorded beforehand. */
export function isUnwalked(round: Round, hiveId: string, summaries: HiveSummaries): boolean {
  return !isDuring(round, summaries.get(hiveId)?.inspectedAt) && !round.done.includes(hiveId)
}

/** The order for next time: saved hives as they were walked, the others where they stood. */
export function walkedOrder({ hiveIds, done }: Round): string[] {
  const walked = new Set(done)
  let next = 0
  return hiveIds.map(id => (walked.has(id) ? (done[next++] ?? id) : id))
}
