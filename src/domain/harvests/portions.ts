import type { HiveSummaries } from '../hives/summary'
import { idHash } from '../records/idHash'
import { portionsIn, type Portion } from './summary'

const found = new WeakMap<HiveSummaries, Map<string, Portion[]>>()

/** What went into a batch, told without reading any history. */
export function portionsOf(summaries: HiveSummaries, batchId: string): Portion[] {
  const byBatch = found.get(summaries) ?? new Map<string, Portion[]>()
  found.set(summaries, byBatch)
  const known = byBatch.get(batchId)
  if (known) return known
  const hash = idHash(batchId)
  const portions: Portion[] = []
  summaries.forEach(({ harvests }, hiveId) => portions.push(...portionsIn(harvests, hiveId, hash)))
  byBatch.set(batchId, portions)
  return portions
}
