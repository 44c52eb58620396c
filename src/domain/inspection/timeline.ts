import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { dayOf } from '../time/days'
import { seasonOf, type Hemisphere } from '../time/seasons'
import { actionsNewestFirst, isVisit, type ActionRecord } from '../work/actions'
import { settledAt, type JobRecord } from '../work/jobs'
import { inspectionsNewestFirst, type VisitRecord } from './summary'

export interface TimelineEntry {
  record: VisitRecord | JobRecord | RecordOf<'treatment'> | RecordOf<'harvest'>
  day: string
}

/** An entry's place in its season's table. */
export interface CardLine extends TimelineEntry {
  /** The season's name, on its first line. */
  opensSeason?: string
  isLast: boolean
}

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
  function timeOf(entry: TimelineEntry['record']): string | null {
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
    .map(({ entry, time }) => ({ record: entry, day: dayOf(time) }))
}

export function bySeason(timeline: readonly TimelineEntry[], hemisphere: Hemisphere): CardLine[] {
  const seasons = timeline.map(({ day }) => seasonOf(day, hemisphere))
  return timeline.map((entry, index) => ({
    ...entry,
    opensSeason: seasons[index] === seasons[index - 1] ? undefined : seasons[index],
    isLast: seasons[index] !== seasons[index + 1],
  }))
}

/** What was seen and done on the last day that the hive was visited. */
export function lastVisit(newestFirst: readonly VisitRecord[]): {
  inspection?: RecordOf<'inspection'>
  actions: ActionRecord[]
} {
  const visits = newestFirst.filter(visit => visit.type === 'inspection' || isVisit(visit.data))
  const dawn = visits[0] ? Date.parse(`${dayOf(visits[0].data.at)}T00:00`) : 0
  const records = visits.filter(({ data }) => Date.parse(data.at) >= dawn)
  return {
    inspection: liveOfType(records, 'inspection')[0],
    actions: liveOfType(records, 'action'),
  }
}
