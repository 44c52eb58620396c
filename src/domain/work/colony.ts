import type { HiveSummaries } from '../hives/summary'
import { lastChangedAt } from '../records/merge'
import { liveOfType, type AnyRecord } from '../records/record'
import { latestOf } from '../time/newestFirst'
import { actionsNewestFirst } from './actions'
import { notedAt } from './jobs'

/** A union that left a hive empty. It may be stored in the other hive's history. */
export interface Union {
  at: string
  /** When it was saved, and with it that hive's status. */
  writtenAt: number
}

/** The two ways in which a colony leaves its hive. */
export interface ColonyEnds {
  diedAt?: string
  emptiedAt?: string
}

export function lastDeathAt(history: readonly AnyRecord[]): string | undefined {
  const deaths = liveOfType(history, 'action').filter(({ data }) => data.kind === 'died')
  return latestOf(deaths.map(({ data }) => data.at))
}

/** By the hive that it left empty, this history's latest union. Undefined if it has none. */
export function unionsIn(history: readonly AnyRecord[]): Record<string, Union> | undefined {
  const united = liveOfType(history, 'action').filter(({ data }) => data.kind === 'united')
  let unions: Record<string, Union> | undefined
  for (const action of actionsNewestFirst(united)) {
    const { at, archivedHiveId } = action.data
    if (!archivedHiveId) continue
    const writtenAt = lastChangedAt(action, ['kind', 'archivedHiveId'])
    unions = { [archivedHiveId]: { at, writtenAt }, ...unions }
  }
  return unions
}

/** By hive, the latest union that left it empty, whichever history holds it. */
export function lastUnions(summaries: HiveSummaries): Map<string, Union> {
  const unions = new Map<string, Union>()
  for (const { work } of summaries.values()) {
    if (!work.unions) continue
    for (const [hiveId, union] of Object.entries(work.unions)) {
      if (latestOf([unions.get(hiveId)?.at, union.at]) === union.at) unions.set(hiveId, union)
    }
  }
  return unions
}

/**
 * A hive's history without the visits and jobs of colonies that died in it or were united out of
 * it, so that a new colony inherits none of their state. A job noted with that end is about the
 * box, and stays.
 */
export function ofPresentColony<T extends AnyRecord>(
  history: readonly T[],
  emptiedAt: string | undefined,
): readonly T[] {
  const endedAt = Date.parse(latestOf([lastDeathAt(history), emptiedAt]) ?? '')
  if (!endedAt) return history
  const visits = [...liveOfType(history, 'inspection'), ...liveOfType(history, 'action')]
  const ended = new Set<AnyRecord>([
    ...visits.filter(({ data }) => Date.parse(data.at) <= endedAt),
    ...liveOfType(history, 'job').filter(job => Date.parse(notedAt(job)) < endedAt),
  ])
  return history.filter(record => !ended.has(record))
}

/** Whether what was recorded then is of a colony that has left the hive, by the hive's summary. */
export function isOfPastColony(at: string | null | undefined, ends?: ColonyEnds): boolean {
  return Date.parse(at ?? '') <= Date.parse(latestOf([ends?.diedAt, ends?.emptiedAt]) ?? '')
}
