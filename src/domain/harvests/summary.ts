import { groupedBy } from '../lists/grouping'
import type { Harvest } from '../records/harvests'
import { idHash } from '../records/idHash'
import { liveOfType, type AnyRecord } from '../records/record'
import { warningsOf } from './warnings'

/** Null for a hive that was never harvested. A harvest adds about 40 characters. */
export type HarvestSummary = {
  /** By the apiary noted on the harvest ("" for none), then by date. A move can correct the first. */
  kg: Record<string, Record<string, number>>
  /** By honey type, `<idHash of the batch>/<date>` for each harvest, parted by spaces. */
  portions: Record<string, string>
  /** The ids of the batches that took honey inside a withdrawal window. */
  warned?: string[]
} | null

/** Honey of one type that one hive gave to a batch on one day. */
export type Portion = Pick<Harvest, 'hiveId' | 'apiaryId' | 'at' | 'honeyType'>

export function portionsIn(summary: HarvestSummary, hiveId: string, batchHash: string): Portion[] {
  const portions: Portion[] = []
  for (const honeyType in summary?.portions) {
    const entries = summary.portions[honeyType]
    if (!entries?.includes(batchHash)) continue
    for (const [hash, at = ''] of entries.split(' ').map(entry => entry.split('/'))) {
      if (hash !== batchHash) continue
      const apiaryId = Object.entries(summary.kg).find(([, days]) => at in days)?.[0] || null
      portions.push({ hiveId, apiaryId, at, honeyType })
    }
  }
  return portions
}

export function summarizeHarvests(history: readonly AnyRecord[]): HarvestSummary {
  const harvests = liveOfType(history, 'harvest')
  if (harvests.length === 0) return null
  const treatments = liveOfType(history, 'treatment')
  const kg: Record<string, Record<string, number>> = Object.create(null)
  const warned = new Set<string>()
  for (const harvest of harvests) {
    const { at, weightKg, batchId, apiaryId } = harvest.data
    const days = (kg[apiaryId ?? ''] ??= {})
    days[at] = Number(((days[at] ?? 0) + weightKg).toFixed(4))
    if (warningsOf(harvest, treatments).length > 0) warned.add(batchId)
  }
  const portions = Object.fromEntries(
    [...groupedBy(harvests, ({ data }) => data.honeyType)].map(([honeyType, own]) => [
      honeyType,
      own.map(({ data }) => `${idHash(data.batchId)}/${data.at}`).join(' '),
    ]),
  )
  return { kg, portions, ...(warned.size > 0 && { warned: [...warned] }) }
}
