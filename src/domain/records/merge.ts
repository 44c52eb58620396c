import { amountsOf, mergeGroupOf } from './mergeGroups'
import { stampAfter, type AnyRecord, type Stamps, type Version } from './record'

/** Positive if `a` is the later write: the greater (updatedAt, writeId). */
function compare(a: Version, b: Version): number {
  const gap = Date.parse(a.updatedAt) - Date.parse(b.updatedAt)
  return gap || Number(a.writeId > b.writeId) - Number(a.writeId < b.writeId)
}

const later = (a: Version, b: Version): Version => (compare(a, b) < 0 ? b : a)

const versionOf = ({ updatedAt, writeId }: Version): Version => ({ updatedAt, writeId })

const baseStamp = (record: AnyRecord): Version => record.stamps?.base ?? versionOf(record)

function deletionStamp(record: AnyRecord): Version {
  const base = baseStamp(record)
  return later(base, record.stamps?.deletion ?? base)
}

function ownStamp(record: AnyRecord, field: string): Version {
  const base = baseStamp(record)
  const stamps = record.stamps?.fields ?? {}
  return later(base, (Object.hasOwn(stamps, field) && stamps[field]) || base)
}

/** The write that last changed this field or one of its group. */
export function fieldStamp(record: AnyRecord, field: string): Version {
  return mergeGroupOf(record.type, field)
    .map(name => ownStamp(record, name))
    .reduce(later)
}

/** When one of these fields was last written, or the record was last deleted or restored. */
export function lastChangedAt(record: AnyRecord, fields: readonly string[]): number {
  const stamps = fields.map(field => fieldStamp(record, field))
  return Date.parse(stamps.reduce(later, deletionStamp(record)).updatedAt)
}

/** A field that was cleared may have a stamp and no value. */
function fieldsOf(...records: AnyRecord[]): string[] {
  const names = records.flatMap(({ data, stamps }) => Object.keys({ ...data, ...stamps?.fields }))
  return [...new Set(names)]
}

/** Whether merging `other` into `record` would change nothing. */
export function includesVersion(record: AnyRecord, other: AnyRecord): boolean {
  if (compare(record, other) < 0) return false
  if (!record.stamps) return true
  return (
    compare(baseStamp(record), baseStamp(other)) >= 0 &&
    compare(deletionStamp(record), deletionStamp(other)) >= 0 &&
    fieldsOf(other).every(name => compare(fieldStamp(record, name), fieldStamp(other, name)) >= 0)
  )
}

/**
 * Two versions of one record as one: each field, and the deletion, from its later write. The order
 * and number of merges make no difference. A version that includes the other is itself given back.
 */
export function mergeRecords(a: AnyRecord, b: AnyRecord): AnyRecord {
  if (includesVersion(a, b)) return a
  if (includesVersion(b, a)) return b

  const base = later(baseStamp(a), baseStamp(b))
  const values: [string, unknown][] = []
  const fields: [string, Version][] = []
  for (const name of fieldsOf(a, b)) {
    const source = compare(fieldStamp(a, name), fieldStamp(b, name)) < 0 ? b : a
    const stamp = ownStamp(source, name)
    if (Object.hasOwn(source.data, name)) values.push([name, source.data[name]])
    if (compare(stamp, base) > 0) fields.push([name, stamp])
  }
  const deciding = compare(deletionStamp(a), deletionStamp(b)) < 0 ? b : a
  const stamps: Stamps = { base, fields: Object.fromEntries(fields) }
  if (compare(deletionStamp(deciding), base) > 0) stamps.deletion = deletionStamp(deciding)
  return {
    type: a.type,
    id: a.id,
    ...versionOf(later(a, b)),
    deletedAt: deciding.deletedAt,
    data: Object.fromEntries(values),
    stamps,
  }
}

interface Patch {
  /** Each of these is stamped. */
  changes?: Record<string, unknown>
  /** True deletes and false restores. */
  deleted?: boolean
}

/** The record after one more write. `version` must be later than the record's own. */
export function patchRecord<R extends AnyRecord & { storedData?: object }>(
  record: R,
  { changes = {}, deleted }: Patch,
  version: Version,
): R {
  const { type, id, storedData = record.data } = record
  const stamps: Stamps = {
    ...record.stamps,
    base: baseStamp(record),
    fields: {
      ...record.stamps?.fields,
      ...Object.fromEntries(Object.keys(changes).map(name => [name, version])),
    },
  }
  let { deletedAt } = record
  if (deleted !== undefined) {
    stamps.deletion = version
    deletedAt = deleted ? version.updatedAt : null
  }
  return { type, id, ...version, deletedAt, data: { ...storedData, ...changes }, stamps } as R
}

/**
 * Amounts merge as one with their unit, so an edit of one can undo an edit of the other. Where the
 * unit is the same, this writes the undone edit again. A merge that did so would depend on order.
 */
export function withBothAmounts(
  merged: AnyRecord,
  sources: readonly AnyRecord[],
  newWriteId: () => string,
): AnyRecord {
  const { unit = '', amounts = [] } = amountsOf(merged.type) ?? {}
  const undone = amounts.flatMap(name =>
    sources
      .filter(({ data }) => data[unit] === merged.data[unit] && data[name] !== merged.data[name])
      .map(source => ({ name, value: source.data[name], stamp: ownStamp(source, name) }))
      .filter(({ stamp }) => compare(stamp, ownStamp(merged, name)) > 0),
  )
  if (undone.length === 0) return merged
  // Each keeps its own stamp, to be weighed against edits still to come. The unit's carries them.
  const redone = undone.reduce(
    (record, { name, value, stamp }) => patchRecord(record, { changes: { [name]: value } }, stamp),
    merged,
  )
  const version = { updatedAt: stampAfter(merged, 0), writeId: newWriteId() }
  return patchRecord(redone, { changes: { [unit]: merged.data[unit] } }, version)
}

/** A stamp later than its record's own would outrank the next edit. */
export function hasStampAhead(record: AnyRecord): boolean {
  if (!record.stamps) return false
  const { base, deletion = base, fields } = record.stamps
  return [base, deletion, ...Object.values(fields)].some(stamp => compare(stamp, record) > 0)
}

/** Those of `after`'s fields that differ from `before`. Null and absent are the same. */
export function changedFields<T extends object>(before: Partial<T>, after: T): Partial<T> {
  const textOf = (value: unknown): string => JSON.stringify(value ?? null)
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => textOf(value) !== textOf(before[name as keyof T]),
    ),
  ) as Partial<T>
}
