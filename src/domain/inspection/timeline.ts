import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { inspectionsNewestFirst } from './summary'

export type TimelineEntry = RecordOf<'inspection'> | RecordOf<'treatment'> | RecordOf<'harvest'>

// A record with only a date goes above that day's inspections, which usually led to it.
const endOf = (day: string): number => new Date(`${day}T23:59:59.999`).getTime()

function timeOf(entry: TimelineEntry): number {
  if (entry.type === 'inspection') return Date.parse(entry.data.at)
  return endOf(entry.type === 'treatment' ? entry.data.startAt : entry.data.at)
}

/** A hive's inspections, treatments and harvests, newest first. */
export function timelineOf(history: readonly AnyRecord[]): TimelineEntry[] {
  return [
    ...inspectionsNewestFirst(history),
    ...liveOfType(history, 'treatment'),
    ...liveOfType(history, 'harvest'),
  ]
    .map(entry => ({ entry, time: timeOf(entry) }))
    .sort((a, b) => b.time - a.time)
    .map(({ entry }) => entry)
}
