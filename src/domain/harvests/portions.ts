import type { HiveSummaries } from '../hives/summary'
import { groupedBy } from '../lists/grouping'
import { idHash } from '../records/idHash'
import { portionsIn, type Portion } from './summary'

const indexes = new WeakMap<HiveSummaries, ReadonlyMap<string, Portion[]>>()

/** What went into a batch, told without reading any history. */
export function portionsOf(summaries: HiveSummaries, batchId: string): Portion[] {
  const index =
    indexes.get(summaries) ??
    groupedBy(
      [...summaries].flatMap(([hiveId, { harvests }]) => portionsIn(hiveId, harvests)),
      ({ batch }) => batch,
    )
  indexes.set(summaries, index)
  return index.get(idHash(batchId)) ?? []
}
