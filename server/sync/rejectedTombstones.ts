import { fieldStamp, mergeRecords, patchRecord } from '@/domain/records/merge'
import type { AnyRecord } from '@/domain/records/record'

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
  return patchRecord({ ...tombstone, data: valid.data }, { changes }, { updatedAt, writeId })
}
