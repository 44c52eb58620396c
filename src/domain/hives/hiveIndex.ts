import { groupedBy } from '../lists/grouping'
import { sortByName } from '../lists/naturalOrder'
import { idHash } from '../records/idHash'
import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { toldApart } from './sameNames'
import type { HiveSummaries } from './summary'

export type ApiaryRecord = RecordOf<'apiary'>
export type HiveRecord = RecordOf<'hive'>

export interface HiveIndex {
  /** In name order. A deleted one is listed while it holds a hive that was added elsewhere. */
  apiaries: ApiaryRecord[]
  /** Live hives of those apiaries, of any status, unsorted. */
  hivesByApiary: ReadonlyMap<string, HiveRecord[]>
  /** These two include deleted records, which reports and "restore" still need. */
  apiaryById: ReadonlyMap<string, ApiaryRecord>
  hiveById: ReadonlyMap<string, HiveRecord>
}

/** Those that the apiary's deletion did not take, because the deleting device had not seen them. */
export function remainingHives(apiary: ApiaryRecord, hives: HiveRecord[]): HiveRecord[] {
  if (!apiary.deletedAt) return hives
  if (!apiary.data.deletedHives) return []
  const deleted = new Set(apiary.data.deletedHives)
  return hives.filter(({ id }) => !deleted.has(idHash(id)))
}

export function indexHives(core: readonly AnyRecord[]): HiveIndex {
  const apiaries = allOfType(core, 'apiary')
  const live = groupedBy(liveOfType(core, 'hive'), ({ data }) => data.apiaryId)
  const hiveById = new Map(allOfType(core, 'hive').map(hive => [hive.id, hive]))
  const hivesByApiary = new Map<string, HiveRecord[]>()
  for (const apiary of apiaries) {
    const hives = toldApart(remainingHives(apiary, live.get(apiary.id) ?? []))
    if (!apiary.deletedAt || hives.length > 0) hivesByApiary.set(apiary.id, hives)
    for (const hive of hives) if (hive.storedData) hiveById.set(hive.id, hive)
  }
  return {
    apiaries: sortByName(apiaries.filter(({ id }) => hivesByApiary.has(id))),
    hivesByApiary,
    apiaryById: new Map(apiaries.map(apiary => [apiary.id, apiary])),
    hiveById,
  }
}

/** The hive, unless it is deleted, alone or with its apiary. */
export function findLiveHive(hiveIndex: HiveIndex, hiveId: string): HiveRecord | undefined {
  const hive = hiveIndex.hiveById.get(hiveId)
  const apiary = hive && hiveIndex.apiaryById.get(hive.data.apiaryId)
  return apiary && !hive.deletedAt ? remainingHives(apiary, [hive])[0] : undefined
}

export function findLiveApiary(hiveIndex: HiveIndex, apiaryId: string): ApiaryRecord | undefined {
  return hiveIndex.hivesByApiary.has(apiaryId) ? hiveIndex.apiaryById.get(apiaryId) : undefined
}

export function isActive(hive: HiveRecord): boolean {
  return hive.data.status === 'active'
}

/** The active hives of one apiary or of all, unsorted. */
export function activeHives(hiveIndex: HiveIndex, apiaryId?: string): HiveRecord[] {
  const hives = apiaryId
    ? hiveIndex.hivesByApiary.get(apiaryId)
    : [...hiveIndex.hivesByApiary.values()]
  return (hives ?? []).flat().filter(isActive)
}

/** An apiary's active hives in name order, then its archived and dead ones. */
export function hivesForListing(hiveIndex: HiveIndex, apiaryId: string): HiveRecord[] {
  const hives = sortByName(hiveIndex.hivesByApiary.get(apiaryId) ?? [])
  return [...hives.filter(isActive), ...hives.filter(hive => !isActive(hive))]
}

/** The lowest-scoring active hive's latest visit; null if none is scored. */
export function worstVisit(
  hives: readonly HiveRecord[],
  summaries: HiveSummaries,
): { score: number; at: string } | null {
  let worst = null
  for (const hive of hives.filter(isActive)) {
    const latest = summaries.get(hive.id)?.latest
    if (latest && (!worst || latest.score < worst.score)) worst = latest
  }
  return worst
}
