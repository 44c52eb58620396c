import { liveOfType, type AnyRecord } from '../records/record'
import { treatmentsCovering } from './warnings'

const MARK_LENGTH = 4

/** Null for a hive that was never harvested. A harvest adds about 25 characters. */
export type HarvestSummary = {
  /** By the apiary noted on the harvest ("" for none), then by date. A move can correct the first. */
  kg: Record<string, Record<string, number>>
  /** The `batchMark` of each batch that has honey from this hive. */
  marks: string
  /** The ids of those that took it inside a withdrawal window. */
  warned?: string[]
} | null

/** A short hash. Two batches may share one, which only costs reading a hive for nothing. */
export function batchMark(batchId: string): string {
  let hash = 0
  for (const character of batchId) hash = (hash * 31 + character.charCodeAt(0)) % 36 ** MARK_LENGTH
  return hash.toString(36).padStart(MARK_LENGTH, '0')
}

export function summarizeHarvests(history: readonly AnyRecord[]): HarvestSummary {
  const harvests = liveOfType(history, 'harvest')
  if (harvests.length === 0) return null
  const treatments = liveOfType(history, 'treatment')
  const kg: Record<string, Record<string, number>> = Object.create(null)
  const marks = new Set<string>()
  const warned = new Set<string>()
  for (const { at, weightKg, batchId, apiaryId } of harvests.map(({ data }) => data)) {
    const days = (kg[apiaryId ?? ''] ??= {})
    days[at] = Number(((days[at] ?? 0) + weightKg).toFixed(4))
    marks.add(batchMark(batchId))
    if (treatmentsCovering(treatments, at).length > 0) warned.add(batchId)
  }
  return { kg, marks: [...marks].join(' '), ...(warned.size > 0 && { warned: [...warned] }) }
}
