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
export interface Portion extends Pick<Harvest, 'hiveId' | 'apiaryId' | 'at' | 'honeyType'> {
  /** The `idHash` of its batch. */
  batch: string
}

export function portionsIn(hiveId: string, summary: HarvestSummary): Portion[] {
  if (!summary) return []
  const noted = Object.entries(summary.kg)
  return Object.entries(summary.portions).flatMap(([honeyType, portions]) =>
    portions.split(' ').map(portion => {
      const [batch = '', at = ''] = portion.split('/')
      const apiaryId = noted.find(([, days]) => at in days)?.[0] || null
      return { batch, hiveId, apiaryId, at, honeyType }
    }),
  )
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
