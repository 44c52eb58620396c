import type { AnyRecord } from '../records/record'

export type HarvestSummary = null

export function summarizeHarvests(_history: readonly AnyRecord[]): HarvestSummary {
  return null
}
