import { randomUUID } from 'node:crypto'
import { fieldStamp, mergeRecords, patchRecord } from '@/domain/records/merge'
import { stampAfter, type AnyRecord } from '@/domain/records/record'

/**
 * The deletion of a rejected record, laid on its newest valid version. The fields that were never
 * accepted are written back, so that the deleting phone drops its values for them too.
 */
export function withValidData(tombstone: AnyRecord, valid: AnyRecord): AnyRecord {
  const { stamps, updatedAt, writeId } = tombstone
  if (!stamps || stamps.base.writeId !== (valid.stamps?.base ?? valid).writeId) {
    return { ...tombstone, data: valid.data, stamps: undefined }
  }
  const merged = mergeRecords(valid, tombstone)
  const unaccepted = Object.keys(stamps.fields).filter(
    name => fieldStamp(merged, name).writeId !== fieldStamp(valid, name).writeId,
  )
  const changes = Object.fromEntries(unaccepted.map(name => [name, valid.data[name]]))
  // If another device did the deleting, the rejected edit may be the last write, and must be outranked.
  const version = unaccepted.some(name => fieldStamp(tombstone, name).writeId === writeId)
    ? { updatedAt: stampAfter(tombstone, 0), writeId: randomUUID() }
    : { updatedAt, writeId }
  return patchRecord({ ...tombstone, data: valid.data }, { changes }, version)
}
