import { changedFields, patchRecord } from '@/domain/records/merge'
import { hiveIdOf, stampAfter, type RecordOf, type Version } from '@/domain/records/record'
import type { DataOf, RecordType } from '@/domain/records/registry'
import { rejectionReason } from '@/domain/records/validate'
import { newId } from '../device/random'

// These build the next version of a record. Nothing is stored until the logbook commits it.

export class InvalidRecordError extends Error {}

const BEFORE_ANY_WRITE = new Date(0).toISOString()

function checked<T extends RecordType>(record: RecordOf<T>): RecordOf<T> {
  const reason = rejectionReason(record)
  if (reason) throw new InvalidRecordError(reason)
  return record
}

function version(previous?: Version): Version {
  return { updatedAt: stampAfter(previous, Date.now()), writeId: newId() }
}

/** With the `id` of an earlier record and its version as `after`, it replaces that one whole. */
export function newRecord<T extends RecordType>(
  type: T,
  data: DataOf<T>,
  { id = newId(), after }: { id?: string; after?: Version } = {},
): RecordOf<T> {
  return checked({ type, id, ...version(after), deletedAt: null, data })
}

/**
 * A record with a fixed id, which another device may have made already. Only `chosen` counts as
 * written: `defaults` give way to whatever that device stored.
 */
export function sharedRecord<T extends RecordType>(
  type: T,
  id: string,
  defaults: DataOf<T>,
  chosen: Partial<DataOf<T>> = {},
): RecordOf<T> {
  const unwritten = { updatedAt: BEFORE_ANY_WRITE, writeId: newId() }
  const blank: RecordOf<T> = { type, id, ...unwritten, deletedAt: null, data: defaults }
  return checked(patchRecord(blank, { changes: chosen }, version()))
}

/** Stamps only the fields that differ, so that edits made elsewhere stand. So does a deletion. */
export function editedRecord<T extends RecordType>(
  previous: RecordOf<T>,
  values: Partial<DataOf<T>>,
): RecordOf<T> {
  const changes = changedFields<Record<string, unknown>>(previous.data, values)
  const record = checked(patchRecord(previous, { changes }, version(previous)))
  // Other devices would keep the old version in the old hive's partition: delete and add instead.
  if (hiveIdOf(record) !== hiveIdOf(previous)) throw new InvalidRecordError('hive_changed')
  return record
}

/** A tombstone keeps its data, so that it can be restored and reports can still name it. */
export function deletedRecord<T extends RecordType>(previous: RecordOf<T>): RecordOf<T> {
  return deletedRecordWith(previous, {})
}

/** Not checked, because a record that the server rejects must still be deletable. */
export function deletedRecordWith<T extends RecordType>(
  previous: RecordOf<T>,
  changes: Partial<DataOf<T>>,
): RecordOf<T> {
  return patchRecord(previous, { changes, deleted: true }, version(previous))
}

export function restoredRecord<T extends RecordType>(previous: RecordOf<T>): RecordOf<T> {
  return checked(patchRecord(previous, { deleted: false }, version(previous)))
}
