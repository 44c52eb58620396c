import { envelopeSchema } from '@/domain/sync/wire'
import type { AnyRecord } from '@/domain/records/record'
import { parseJson } from '../storage/keyValue'
import { NOTHING_MISSING, type Meta } from './meta'
import { isPartition, REJECTIONS } from './partitionNames'

// Each try parses the whole text, and an entry seldom holds this many objects.
const MOST_TRIES = 100

/** The entries of a stored list that lie before the point at which it was cut short. */
export function salvage(text: string): unknown[] {
  let end = text.length
  for (let tries = 0; tries < MOST_TRIES && end > 0; tries++) {
    end = text.lastIndexOf('}', end - 1)
    const entries = parseJson(`${text.slice(0, end + 1)}]`)
    if (Array.isArray(entries)) return entries
  }
  return []
}

export function salvageRecords(text: string): AnyRecord[] {
  return salvage(text).flatMap(entry => envelopeSchema.safeParse(entry).data ?? [])
}

/** A quick look, made at every read, that tells a record from what damage may have left. */
export function looksLikeRecord(entry: unknown): boolean {
  const { type, id, updatedAt, writeId, data } = Object(entry) as Partial<AnyRecord>
  return !!(type && id && updatedAt && writeId && data)
}

/** What must be done to get back the entries that a page of `name` has lost. */
export function repairPlan(
  name: string,
  meta: Meta,
  held: { ops: number[]; partitions: string[] },
): Partial<Meta> {
  const repair = meta.repair ?? NOTHING_MISSING
  // Only the server can say again what it rejects.
  if (name === REJECTIONS) return { repair, resend: held.partitions }
  // Missing summaries are made again at every start.
  if (!isPartition(name)) return { repair }
  return {
    repair: { ...repair, partitions: [...new Set([...repair.partitions, name])] },
    unapplied: held.ops,
    cursor: null,
    download: null,
    isComplete: false,
  }
}
