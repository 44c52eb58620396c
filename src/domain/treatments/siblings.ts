import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'

type TreatmentRecord = RecordOf<'treatment'>

/** A field that was never filled in equals one that is blank. */
const textOf = (value: unknown): string => JSON.stringify(value ?? '').replace(/^\[\]$/, '""')

// A hive with dates of its own is no sibling: another's could shorten its withdrawal.
const SHARED = [
  'apiaryName',
  'product',
  'startAt',
  'endAt',
  'applications',
  'withdrawalDays',
] as const

/** Other hives' records of the same product, given in the same place on the same days. */
export function siblingsOf(
  { data }: TreatmentRecord,
  records: readonly AnyRecord[],
): TreatmentRecord[] {
  return liveOfType(records, 'treatment').filter(
    ({ data: other }) =>
      other.hiveId !== data.hiveId && SHARED.every(key => textOf(other[key]) === textOf(data[key])),
  )
}
