import { hiveIdOf, stampAfter, type RecordOf, type Version } from '@/domain/records/record'
import type { DataOf, RecordType } from '@/domain/records/registry'
import { rejectionReason } from '@/domain/records/validate'
import { newId } from '../device/random'

// These build the next version of a record. Nothing is stored until the logbook commits it.

export class InvalidRecordError extends Error {}

function checked<T extends RecordType>(record: RecordOf<T>): RecordOf<T> {
  const fault = rejectionReason(record)
  if (fault) throw new InvalidRecordError(fault)
  return record
}

function version(previous?: Version): Version {
  return { updatedAt: stampAfter(previous, Date.now()), writeId: newId() }
}

/** Pass `id` for a record that two phones may both make, and `after` if that id was used before. */
export function newRecord<T extends RecordType>(
  type: T,
  data: DataOf<T>,
  { id = newId(), after }: { id?: string; after?: Version } = {},
): RecordOf<T> {
  return checked({ type, id, ...version(after), deletedAt: null, data })
}

/** Keeps fields that this release does not know, and brings a deleted record back. */
export function editedRecord<T extends RecordType>(
  previous: RecordOf<T>,
  changes: Partial<DataOf<T>>,
): RecordOf<T> {
  const data = { ...previous.data, ...changes }
  const record = newRecord(previous.type, data, { id: previous.id, after: previous })
  // Other devices would keep the old version in the old hive's partition: delete and add instead.
  if (hiveIdOf(record) !== hiveIdOf(previous)) throw new InvalidRecordError('hive_changed')
  return record
}

/** A tombstone keeps its data, so that it can be restored and reports can still name it. */
export function deletedRecord<T extends RecordType>(previous: RecordOf<T>): RecordOf<T> {
  const { type, id, data } = previous
  const next = version(previous)
  return { type, id, ...next, deletedAt: next.updatedAt, data }
}
