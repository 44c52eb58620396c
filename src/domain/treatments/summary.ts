import type { AnyRecord } from '../records/record'

export type TreatmentSummary = null

export function summarizeTreatments(_history: readonly AnyRecord[]): TreatmentSummary {
  return null
}
