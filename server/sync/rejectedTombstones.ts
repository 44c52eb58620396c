import { fieldStamp, mergeRecords, patchRecord } from '@/domain/records/merge'
import type { AnyRecord, Version } from '@/domain/records/record'

/** Outranks that write, and none that came after it. */
const justAfter = ({ updatedAt, writeId }: Version): Version => ({
  updatedAt,
  writeId: `${writeId}-`.slice(0, 100),
})

/**
 * The deletion of a rejected record, laid on its newest valid version. The fields that were never
 * accepted are written back, so that the phone which sent them drops its values too.
 */
export function withValidData(tombstone: AnyRecord, valid: AnyRecord): AnyRecord {
  const { stamps } = tombstone
  const deletion = { ...tombstone, data: valid.data }
  if (!stamps || stamps.base.writeId !== (valid.stamps?.base ?? valid).writeId) {
    return { ...deletion, stamps: undefined }
  }
  const merged = mergeRecords(valid, tombstone)
  const unaccepted = Object.entries(stamps.fields).filter(
    ([name]) => fieldStamp(merged, name).writeId !== fieldStamp(valid, name).writeId,
  )
  if (unaccepted.length === 0) return deletion
  const writtenBack = unaccepted.reduce(
    (record, [name, stamp]) =>
      patchRecord(record, { changes: { [name]: valid.data[name] } }, justAfter(stamp)),
    deletion,
  )
  return { ...writtenBack, ...justAfter(tombstone) }
}
