import { sortByName } from '../lists/naturalOrder'
import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { HiveSummaries } from './summary'

export type ApiaryRecord = RecordOf<'apiary'>
export type HiveRecord = RecordOf<'hive'>

export interface HiveIndex {
  /** Live apiaries, in name order. */
  apiaries: ApiaryRecord[]
  /** Live hives of live apiaries, of any status, unsorted. */
  hivesByApiary: ReadonlyMap<string, HiveRecord[]>
  /** These two include deleted records, which reports and "restore" still need. */
  apiaryById: ReadonlyMap<string, ApiaryRecord>
  hiveById: ReadonlyMap<string, HiveRecord>
}

export function indexHives(core: readonly AnyRecord[]): HiveIndex {
  const apiaries = sortByName(liveOfType(core, 'apiary'))
  const hivesByApiary = new Map(apiaries.map(({ id }) => [id, [] as HiveRecord[]]))
  for (const hive of liveOfType(core, 'hive')) hivesByApiary.get(hive.data.apiaryId)?.push(hive)
  return {
    apiaries,
    hivesByApiary,
    apiaryById: new Map(allOfType(core, 'apiary').map(apiary => [apiary.id, apiary])),
    hiveById: new Map(allOfType(core, 'hive').map(hive => [hive.id, hive])),
  }
}

/** The hive, unless it or its apiary is deleted. */
export function findLiveHive(hiveIndex: HiveIndex, hiveId: string): HiveRecord | undefined {
  const hive = hiveIndex.hiveById.get(hiveId)
  return hive && !hive.deletedAt && hiveIndex.hivesByApiary.has(hive.data.apiaryId)
    ? hive
    : undefined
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
