import { liveOfType, type AnyRecord } from '../records/record'
import { latestOf } from '../time/newestFirst'
import { notedAt } from './jobs'

export function lastDeathAt(history: readonly AnyRecord[]): string | undefined {
  const deaths = liveOfType(history, 'action').filter(({ data }) => data.kind === 'died')
  return latestOf(deaths.map(({ data }) => data.at))
}

/**
 * A hive's history without the visits and jobs of colonies that died in it, so that a new colony
 * inherits none of their state. A job noted with the death is about the box, and stays.
 */
export function ofPresentColony<T extends AnyRecord>(history: readonly T[]): readonly T[] {
  const diedAt = Date.parse(lastDeathAt(history) ?? '')
  if (!diedAt) return history
  const visits = [...liveOfType(history, 'inspection'), ...liveOfType(history, 'action')]
  const ended = new Set<AnyRecord>([
    ...visits.filter(({ data }) => Date.parse(data.at) <= diedAt),
    ...liveOfType(history, 'job').filter(job => Date.parse(notedAt(job)) < diedAt),
  ])
  return history.filter(record => !ended.has(record))
}

/** Whether what was recorded then is of a colony that has died, by the hive's summary. */
export function isBeforeDeath(at: string | null | undefined, work?: { diedAt?: string }): boolean {
  return !!at && !!work?.diedAt && Date.parse(at) <= Date.parse(work.diedAt)
}
