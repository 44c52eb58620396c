import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { actionsNewestFirst, type ActionRecord } from '../work/actions'
import { settledAt, type JobRecord } from '../work/jobs'
import { inspectionsNewestFirst, type VisitRecord } from './summary'

export type TimelineEntry = VisitRecord | JobRecord | RecordOf<'treatment'> | RecordOf<'harvest'>

// A record with only a date goes above that day's inspections, which usually led to it.
const endOf = (day: string): string => `${day}T23:59:59.999`

/**
 * All that has happened to a hive, newest first. A job joins once it is done. `linked` are other
 * hives' actions that name this one.
 */
export function timelineOf(
  history: readonly AnyRecord[],
  linked: readonly ActionRecord[] = [],
): TimelineEntry[] {
  const actions = actionsNewestFirst(history)
  const work = actions.map(({ data }) => data)
  function timeOf(entry: TimelineEntry): string | null {
    if (entry.type === 'job') return settledAt(entry, work)
    if (entry.type === 'treatment') return endOf(entry.data.startAt)
    return entry.type === 'harvest' ? endOf(entry.data.at) : entry.data.at
  }
  return [
    ...inspectionsNewestFirst(history),
    ...actions,
    ...linked,
    ...liveOfType(history, 'job'),
    ...liveOfType(history, 'treatment'),
    ...liveOfType(history, 'harvest'),
  ]
    .flatMap(entry => {
      const time = timeOf(entry)
      return time ? { entry, time: Date.parse(time) } : []
    })
    .sort((a, b) => b.time - a.time)
    .map(({ entry }) => entry)
}
