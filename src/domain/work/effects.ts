import { findLiveHive, isActive, type HiveIndex, type HiveRecord } from '../hives/hiveIndex'
import type { HiveSummaries } from '../hives/summary'
import type { Hive } from '../records/hive'
import { fieldStamp } from '../records/merge'
import { liveOfType, type AnyRecord } from '../records/record'
import type { Action } from '../records/work'
import type { ActionRecord } from './actions'
import { lastUnions } from './colony'
import { movesOldestFirst, type Places } from './place'

// Two devices can each record one death. No box is restocked and lost again as soon as this.
const SAME_END_MS = 14 * 86_400_000
/** The records of one save are stamped within this of each other. */
const SAME_SAVE_MS = 5000

/** One action before and after a write. A new one has no `before`, and a deleted one no `after`. */
export interface ActionChange {
  before?: ActionRecord
  after?: ActionRecord
}

export interface Story {
  hiveIndex: HiveIndex
  /** The history of the action's hive, before the write. Only moves and deaths read it. */
  history: readonly AnyRecord[]
  /** They tell of unions in other hives' histories, for when a death or a union is taken back. */
  summaries?: HiveSummaries
}

interface Effects {
  hives: Map<string, Partial<Pick<Hive, 'status' | 'apiaryId'>>>
  /** By action id, the moves that now begin somewhere else. */
  moveStarts: Map<string, string>
}

/** The hive that an action leaves empty, and the status that this gives it. */
function ending(action: Action | undefined): { hiveId: string; status: Hive['status'] } | null {
  if (action?.kind === 'died') return { hiveId: action.hiveId, status: 'dead' }
  const hiveId = action?.kind === 'united' && action.archivedHiveId
  return hiveId ? { hiveId, status: 'archived' } : null
}

/** What a hive is once this end of its colony is taken back. It may have been recorded twice. */
function statusWithout(end: ActionRecord, hiveId: string, story: Story): Hive['status'] {
  const isSameEnd = (at = ''): boolean => Date.parse(at) >= Date.parse(end.data.at) - SAME_END_MS
  const statuses = liveOfType(story.history, 'action')
    .filter(
      ({ id, data }) => id !== end.id && ending(data)?.hiveId === hiveId && isSameEnd(data.at),
    )
    .map(({ data }) => ending(data)?.status)
  if (statuses.includes('dead')) return 'dead'
  const isUnitedElsewhere = [...(story.summaries ?? [])].some(
    ([id, { work }]) => id !== end.data.hiveId && isSameEnd(work.unions?.[hiveId]?.at),
  )
  return statuses.length > 0 || isUnitedElsewhere ? 'archived' : 'active'
}

/** Only a change counts: correcting an old death must not kill the colony that now has its box. */
function statusEffects({ before, after }: ActionChange, story: Story): Effects['hives'] {
  const hives: Effects['hives'] = new Map()
  const [was, is] = [ending(before?.data), ending(after?.data)]
  if (was?.hiveId === is?.hiveId && was?.status === is?.status) return hives
  const statusOf = (id: string): string | undefined => story.hiveIndex.hiveById.get(id)?.data.status
  if (before && was && statusOf(was.hiveId) === was.status) {
    const status = statusWithout(before, was.hiveId, story)
    if (status !== was.status) hives.set(was.hiveId, { status })
  }
  if (is && (hives.get(is.hiveId)?.status ?? statusOf(is.hiveId)) !== 'dead') {
    hives.set(is.hiveId, { status: is.status })
  }
  return hives
}

/** What a write does to hives and to the other moves, so that both agree with the story. */
export function effectsOf(change: ActionChange, story: Story): Effects {
  const { before, after } = change
  const effects: Effects = { hives: statusEffects(change, story), moveStarts: new Map() }
  const [move] = movesOldestFirst([before, after].flatMap(action => action ?? []))
  const hive = move && story.hiveIndex.hiveById.get(move.data.hiveId)
  if (!hive) return effects

  const previous = movesOldestFirst(story.history)
  const others = previous.filter(({ id }) => id !== move.id)
  const moves = movesOldestFirst(after ? [...others, after] : others)
  const start = after?.data.fromApiaryId
  const saysOrigin = moves[0] === after && start !== before?.data.fromApiaryId
  let apiaryId = (saysOrigin && start) || previous[0]?.data.fromApiaryId || hive.data.apiaryId
  for (const { id, data } of moves) {
    if (data.fromApiaryId !== apiaryId) effects.moveStarts.set(id, apiaryId)
    apiaryId = data.toApiaryId ?? apiaryId
  }
  // A move made with the first release is not among these, and may be later than all of them.
  const movedAt = Date.parse(hive.data.movedAt ?? '')
  const overtaken = [...previous, ...moves].every(({ data }) => Date.parse(data.at) < movedAt)
  // In a deleted apiary the hive would drop out of every list.
  if (
    !overtaken &&
    apiaryId !== hive.data.apiaryId &&
    story.hiveIndex.hivesByApiary.has(apiaryId)
  ) {
    effects.hives.set(hive.id, { ...effects.hives.get(hive.id), apiaryId })
  }
  return effects
}

/**
 * By hive, the apiary that its latest move names, where the hive is stored in another. Two devices
 * that move one hive leave it where the later write said, which need not be the later move.
 */
export function misplacedHives({ hiveIndex, summaries }: Places): Effects['hives'] {
  const hives: Effects['hives'] = new Map()
  for (const [hiveId, { itinerary }] of summaries) {
    const [since = 0, apiaryId] = itinerary.moves?.at(-1) ?? []
    const hive = apiaryId && findLiveHive(hiveIndex, hiveId)?.data
    if (!hive || hive.apiaryId === apiaryId || since < Date.parse(hive.movedAt ?? '')) continue
    if (hiveIndex.apiaryById.get(apiaryId)?.deletedAt === null) hives.set(hiveId, { apiaryId })
  }
  return hives
}

/**
 * The hives that a union archived, though their colony had died. A death outranks a union on one
 * device, but of two devices the later write stands. A status that the keeper set by hand is kept.
 */
export function deadButArchived({ hiveIndex, summaries }: Places): string[] {
  return [...lastUnions(summaries)].flatMap(([hiveId, union]) => {
    const hive = findLiveHive(hiveIndex, hiveId)
    const { inspectedAt, work } = summaries.get(hiveId) ?? {}
    if (hive?.data.status !== 'archived' || !work?.diedAt) return []
    const diedAt = Date.parse(work.diedAt)
    const wasRestocked =
      Date.parse(inspectedAt ?? '') > diedAt || diedAt < Date.parse(union.at) - SAME_END_MS
    const archivedAt = Date.parse(fieldStamp(hive, 'status').updatedAt)
    return !wasRestocked && Math.abs(archivedAt - union.writtenAt) <= SAME_SAVE_MS ? hiveId : []
  })
}

/** How many more hives are active once these records are saved, to count against the plan's cap. */
export function hivesGained({ hiveById }: HiveIndex, records: readonly AnyRecord[]): number {
  const count = (hive?: HiveRecord): number => Number(!!hive && isActive(hive))
  return liveOfType(records, 'hive').reduce(
    (sum, hive) => sum + count(hive) - count(hiveById.get(hive.id)),
    0,
  )
}
