import type { ConfirmedWarning } from '../records/harvests'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { isInWithdrawal, withdrawalEndsAt } from '../treatments/withdrawal'

type HarvestRecord = Pick<RecordOf<'harvest'>, 'id' | 'data'>

/** The treatments whose withdrawal window holds this day. */
export function treatmentsCovering(
  history: readonly AnyRecord[],
  day: string,
): RecordOf<'treatment'>[] {
  return liveOfType(history, 'treatment').filter(({ data }) => isInWithdrawal(data, day))
}

/** A confirmed warning outlives its treatment, and goes only if the harvest's date was a mistake. */
export function confirmedWarnings(
  { id, data }: HarvestRecord,
  batch?: RecordOf<'batch'>,
): ConfirmedWarning[] {
  const onBatch = (batch?.data.warnings ?? []).filter(({ harvestId }) => harvestId === id)
  return [...onBatch, ...(data.warnings ?? [])].filter(({ at }) => at === data.at)
}

/** One for each treatment. Worked out afresh, so that one which arrives late still raises its own. */
export function warningsOf(
  harvest: HarvestRecord,
  history: readonly AnyRecord[],
  batch?: RecordOf<'batch'>,
): ConfirmedWarning[] {
  const { at, hiveId } = harvest.data
  const current = treatmentsCovering(history, at)
    .filter(({ data }) => data.hiveId === hiveId)
    .map(({ id, data }) => ({
      treatmentId: id,
      product: data.product,
      at,
      withdrawalEndsAt: withdrawalEndsAt(data),
    }))
  const all = [...confirmedWarnings(harvest, batch), ...current]
  return [...new Map(all.map(one => [one.treatmentId, one])).values()]
}

/** An apiary's treatment is stored hive by hive. Its records share this key. */
export function withdrawalKey(product: string, endsAt: string): string {
  return `${endsAt} ${product.trim().toLowerCase()}`
}
