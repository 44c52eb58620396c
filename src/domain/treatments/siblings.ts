import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Treatment } from '../records/treatments'

type TreatmentRecord = RecordOf<'treatment'>

/** Other hives' records of the same product, begun on the same day. */
export function siblingsOf(
  { data }: TreatmentRecord,
  records: readonly AnyRecord[],
): TreatmentRecord[] {
  return liveOfType(records, 'treatment').filter(
    ({ data: other }) =>
      other.hiveId !== data.hiveId &&
      other.product === data.product &&
      other.startAt === data.startAt,
  )
}

const DATES: readonly string[] = ['startAt', 'endAt', 'applications']

/** What an edit changed, so that a sibling keeps its own dose or notes. Dates only make sense together. */
export function changesTo(before: Treatment, edit: Partial<Treatment>): Partial<Treatment> {
  const text = (value: unknown): string => JSON.stringify(value ?? '').replace(/^\[\]$/, '""')
  const entries = Object.entries(edit)
  const changed = entries.filter(
    ([key, value]) => text(value) !== text(before[key as keyof Treatment]),
  )
  const datesChanged = changed.some(([key]) => DATES.includes(key))
  return Object.fromEntries([
    ...changed,
    ...entries.filter(([key]) => datesChanged && DATES.includes(key)),
  ])
}
