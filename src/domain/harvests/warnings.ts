import type { BatchWarning, Harvest } from '../records/harvests'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { isInWithdrawal, withdrawalEndsAt } from '../treatments/withdrawal'

export type Treatments = readonly RecordOf<'treatment'>[]

/** The hive's treatments whose withdrawal window holds this day. */
export function treatmentsCovering(history: readonly AnyRecord[], day: string): Treatments {
  return liveOfType(history, 'treatment').filter(({ data }) => isInWithdrawal(data, day))
}

export function warningsFor(
  { id, data }: { id: string; data: Pick<Harvest, 'at' | 'hiveName'> },
  history: readonly AnyRecord[],
): BatchWarning[] {
  return treatmentsCovering(history, data.at).map(treatment => ({
    harvestId: id,
    treatmentId: treatment.id,
    hiveName: data.hiveName ?? '',
    product: treatment.data.product,
    at: data.at,
    withdrawalEndsAt: withdrawalEndsAt(treatment.data),
  }))
}

export function warningKey({ harvestId, treatmentId }: BatchWarning): string {
  return `${harvestId}/${treatmentId}`
}

/** One warning for each harvest and treatment; `current` has the last word. */
export function mergeWarnings(
  confirmed: readonly BatchWarning[],
  current: readonly BatchWarning[],
): BatchWarning[] {
  return [...new Map([...confirmed, ...current].map(one => [warningKey(one), one])).values()]
}
