import { recordKey, type AnyRecord } from '@/domain/records/record'
import { logError } from '../diagnostics/errorLog'
import { toWire } from './logbookState'
import { NOTHING_MISSING } from './meta'
import type { Parts } from './opApplier'
import { DamagedOpError, type Op } from './outbox'
import { hiveOfPartition } from './partitionNames'
import { salvageRecords } from './repair'

/** The records that the op was the last to write. A later op carries any others. */
async function recordsAppliedBy({ partitions, state }: Parts, op: number): Promise<AnyRecord[]> {
  const { summaries, hiveOps } = state.getState()
  const writtenSince = partitions.names().filter(name => {
    const hiveId = hiveOfPartition(name)
    return !hiveId || !summaries.has(hiveId) || (hiveOps.get(hiveId) ?? 0) >= op
  })
  const held = (await partitions.open(writtenSince)).flatMap(partition => partition.values())
  return held.filter(record => record.op === op).map(toWire)
}

async function mendOp(parts: Parts, number: number, damaged: string): Promise<Op> {
  const { meta, outbox } = parts
  const found = [...salvageRecords(damaged), ...(await recordsAppliedBy(parts, number))]
  const records = [...new Map(found.map(record => [recordKey(record), record])).values()]
  const isWhole = meta.isApplied(number) || records.length >= (outbox.counts.get(number) ?? 0)
  const repair = meta.value.repair ?? NOTHING_MISSING
  await meta.write({ repair: { ...repair, hasLoss: repair.hasLoss || !isWhole } })
  await outbox.replaceDamaged({ number, records }, damaged)
  return { number, records }
}

/** An op from the outbox, or else made again from its partitions. Call it through `serially`. */
export async function readOp(parts: Parts, number: number): Promise<Op> {
  try {
    return await parts.outbox.read(number)
  } catch (error) {
    if (error instanceof DamagedOpError) return mendOp(parts, number, error.text)
    const records = await recordsAppliedBy(parts, number)
    if (!parts.meta.isApplied(number)) throw error
    logError('reading a save', error)
    return { number, records }
  }
}
