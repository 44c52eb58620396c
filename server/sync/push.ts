import { randomUUID } from 'node:crypto'
import { mergeRecords, withBothAmounts } from '@/domain/records/merge'
import { hiveIdOf, recordKey, type AnyRecord } from '@/domain/records/record'
import { rejectionReason } from '@/domain/records/validate'
import {
  envelopeSchema,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@/domain/sync/wire'
import { numberBatches } from '../batches/numberBatches'
import type { Context } from '../context'
import { isStorageFull, storageFull } from '../storage/accountLimit'
import { bytesOf } from '../storage/sizes'
import { FastClockGuard } from './fastClocks'
import { requireKnownHead } from './heads'
import { withUserTransaction } from './userTransaction'
import { findRecords } from './records'
import { withValidData } from './rejectedTombstones'
import { keepVersions, takeVersions } from './versions'

// What a tombstone may add to its record: the stamps, and a last edit.
const TOMBSTONE_BYTES = 1000

/** A full account may still grow by this much: a deletion keeps the versions that it merges. */
function roomToDelete(sent: readonly AnyRecord[], stored: ReadonlyMap<string, AnyRecord>): number {
  if (!sent.every(({ deletedAt }) => deletedAt)) return 0
  const live = [...stored.values()].filter(({ deletedAt }) => !deletedAt)
  return live.reduce((room, record) => room + 2 * bytesOf(record) + TOMBSTONE_BYTES, 0)
}

function reasonToReject(record: AnyRecord, current: AnyRecord, merged: AnyRecord): string | null {
  const moved = hiveIdOf(current) !== hiveIdOf(record)
  const reason = rejectionReason(record) ?? (moved ? 'hive_changed' : null)
  // Fields that no schema bounds can make two versions too large together.
  return reason ?? (merged === record || merged === current ? null : rejectionReason(merged))
}

/**
 * Deleting must work on a record that was rejected, so such a tombstone takes the newest valid data.
 * Where there is none, it waits among the versions: after a restore, another phone may send some.
 */
export async function push(
  context: Context,
  userId: string,
  request: PushRequest,
): Promise<PushReply> {
  const records = request.records.map(sent => envelopeSchema.safeParse(sent).data)
  const wellFormed = records.filter(record => record !== undefined)
  const keys = wellFormed.map(recordKey)
  const isFull = await isStorageFull(context, userId)
  const { result: results, head } = await withUserTransaction(
    context.db,
    userId,
    async transaction => {
      const { db } = transaction
      await requireKnownHead(db, userId, request.seen)
      const found = await findRecords(db, userId, keys)
      const newest = new Map(found)
      const room = isFull ? roomToDelete(wellFormed, newest) : Infinity
      const clocks = await FastClockGuard.open(db, userId, wellFormed, request.sentAt)
      const unknownKeys = keys.filter(key => !newest.has(key))
      const bareTombstones = await takeVersions(transaction, unknownKeys)
      const accepted: AnyRecord[] = []

      const clamped = new Map<number, string>()
      const verdicts = request.records.map(({ writeId }, index): PushResult => {
        const sent = records[index]
        if (!sent) return { writeId, status: 'rejected', reason: 'invalid_record' }
        const record = clocks.clamp(sent, newest.get(recordKey(sent)))
        const current = newest.get(recordKey(record)) ?? record
        const merged = mergeRecords(current, record)
        const reason = reasonToReject(record, current, merged)
        // An edit of what another device has deleted could never be corrected.
        const outcome = record.stamps && !record.deletedAt ? merged : record
        if (reason && !outcome.deletedAt) return { writeId, status: 'rejected', reason }
        if (reason) bareTombstones.push({ ...outcome, data: {} })
        else {
          const settled = withBothAmounts(merged, [current, record], randomUUID)
          accepted.push(record)
          if (settled !== merged) accepted.push(settled)
          newest.set(recordKey(record), settled)
        }
        if (record !== sent) clamped.set(index, recordKey(record))
        return { writeId, status: 'ok' }
      })

      const waiting: AnyRecord[] = []
      for (const tombstone of bareTombstones) {
        const valid = newest.get(recordKey(tombstone))
        if (valid) accepted.push(withValidData(tombstone, valid))
        else waiting.push(tombstone)
      }
      await keepVersions(transaction, waiting)
      await numberBatches(transaction, await transaction.write(accepted, found))
      if (transaction.addedBytes > room) throw storageFull()
      const stored = await findRecords(db, userId, [...clamped.values()])
      return verdicts.map((verdict, index) => {
        const record = stored.get(clamped.get(index) ?? '')
        return record ? { ...verdict, record } : verdict
      })
    },
  )
  return { results, head }
}
