import { hiveIdOf, isNewer, recordKey, type AnyRecord } from '@/domain/records/record'
import { findFault } from '@/domain/records/validate'
import {
  envelopeSchema,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@/domain/sync/wire'
import { numberBatches } from '../batches/numberBatches'
import type { Database } from '../database/tables'
import { requireKnownHead } from './heads'
import { withLedger } from './ledger'

type Verdict = { keep: AnyRecord[] } | { reason: string }

function judge(record: AnyRecord | undefined, stored: ReadonlyMap<string, AnyRecord>): Verdict {
  if (!record) return { reason: 'invalid_record' }
  const current = stored.get(recordKey(record))
  const moved = current && hiveIdOf(current) !== hiveIdOf(record)
  const reason = findFault(record) ?? (moved ? 'hive_changed' : null)
  if (!reason) return { keep: [record] }
  if (!record.deletedAt) return { reason }
  // Deleting must work on a record that was refused. Its tombstone keeps the last valid data.
  return { keep: current ? [{ ...record, data: current.data }] : [] }
}

export async function push(db: Database, userId: string, request: PushRequest): Promise<PushReply> {
  const records = request.records.map(sent => envelopeSchema.safeParse(sent).data)
  const { result: results, head } = await withLedger(db, userId, async ledger => {
    await requireKnownHead(ledger.db, userId, request.seen)
    const stored = await ledger.find(records.flatMap(record => (record ? recordKey(record) : [])))
    const accepted: AnyRecord[] = []
    const verdicts = request.records.map(({ writeId }, index): PushResult => {
      const verdict = judge(records[index], stored)
      if ('reason' in verdict) return { writeId, status: 'rejected', reason: verdict.reason }
      // A later record of this push is judged against the newest version so far.
      for (const record of verdict.keep) {
        const current = stored.get(recordKey(record))
        if (!current || isNewer(record, current)) stored.set(recordKey(record), record)
      }
      accepted.push(...verdict.keep)
      return { writeId, status: 'ok' }
    })
    await numberBatches(ledger, await ledger.write(accepted))
    return verdicts
  })
  return { results, head }
}
