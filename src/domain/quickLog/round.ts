/** A round left overnight is yesterday's: the next one starts afresh. */
const RESUMABLE_MS = 12 * 3_600_000

export interface Round {
  apiaryId: string
  hiveIds: string[]
  /** In the order they were saved. */
  done: string[]
  skipped: string[]
  /** Null on the closing summary. */
  current: string | null
  touchedAt: number
}

/** The order last walked; hives that are new since then follow, in the order given. */
export function walkingOrder(active: readonly string[], lastWalk: readonly string[]): string[] {
  const stillActive = new Set(active)
  return [...new Set([...lastWalk.filter(id => stillActive.has(id)), ...active])]
}

export function beginRound(apiaryId: string, hiveIds: string[], now: number): Round {
  return { apiaryId, hiveIds, done: [], skipped: [], current: hiveIds[0] ?? null, touchedAt: now }
}

export function isResumable(round: Round | null, apiaryId: string, now: number): boolean {
  return round?.apiaryId === apiaryId && now - round.touchedAt < RESUMABLE_MS
}

/** Goes on from `hiveId`, then back round for any hive that a jump passed over. */
function moveOn(round: Round, hiveId: string): Round {
  const passed = new Set([...round.done, ...round.skipped])
  const after = round.hiveIds.indexOf(hiveId) + 1
  const ahead = [...round.hiveIds.slice(after), ...round.hiveIds.slice(0, after)]
  return { ...round, current: ahead.find(id => !passed.has(id)) ?? null }
}

const without = (ids: string[], hiveId: string): string[] => ids.filter(id => id !== hiveId)

export function markSaved(round: Round, hiveId: string): Round {
  if (!round.hiveIds.includes(hiveId)) return round
  const marked = {
    ...round,
    done: round.done.includes(hiveId) ? round.done : [...round.done, hiveId],
    skipped: without(round.skipped, hiveId),
  }
  return round.current === hiveId ? moveOn(marked, hiveId) : marked
}

export function skipCurrent(round: Round): Round {
  const { current } = round
  return current ? moveOn({ ...round, skipped: [...round.skipped, current] }, current) : round
}

export function markUndone(round: Round, hiveId: string): Round {
  if (!round.hiveIds.includes(hiveId)) return round
  return { ...round, done: without(round.done, hiveId), current: hiveId }
}

/** Follows hives that were added, archived or moved while the round was under way. */
export function withHives(round: Round, active: readonly string[]): Round {
  const hiveIds = walkingOrder(active, round.hiveIds)
  const kept = new Set(hiveIds)
  const updated = { ...round, hiveIds, done: round.done.filter(id => kept.has(id)) }
  if (!round.current || kept.has(round.current)) return updated
  return moveOn(updated, round.done.at(-1) ?? '')
}

export function missedHives({ hiveIds, done }: Round): string[] {
  const logged = new Set(done)
  return hiveIds.filter(id => !logged.has(id))
}

/** The order for next time: logged hives as they were walked, missed ones where they stood. */
export function walkedOrder({ hiveIds, done }: Round): string[] {
  const logged = new Set(done)
  let next = 0
  return hiveIds.map(id => (logged.has(id) ? (done[next++] ?? id) : id))
}
