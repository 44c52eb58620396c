import { batchWith, warningsWithout } from '@/domain/harvests/batches'
import { warningsFor } from '@/domain/harvests/warnings'
import type { Batch, Harvest } from '@/domain/records/harvests'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { newId } from '../device/random'
import { deletedRecord, editedRecord, newRecord } from './recordWrites'

type HarvestRecord = RecordOf<'harvest'>
type BatchRecord = RecordOf<'batch'>

/** An unchanged batch is not written, so that it cannot undo another device's edit. */
function revised(batch: BatchRecord, data: Batch): BatchRecord[] {
  const unchanged = !batch.deletedAt && JSON.stringify(data) === JSON.stringify(batch.data)
  return unchanged ? [] : [editedRecord(batch, data)]
}

function leaveBatch(harvest: HarvestRecord, batches: readonly BatchRecord[]): BatchRecord[] {
  const batch = batches.find(({ id }) => id === harvest.data.batchId)
  if (!batch?.data.warnings || batch.deletedAt) return []
  return revised(batch, { ...batch.data, warnings: warningsWithout(batch.data, harvest.id) })
}

interface HarvestSave {
  /** A blank `batchId` starts a new batch. */
  data: Harvest
  previous?: HarvestRecord
  history: readonly AnyRecord[]
  batches: readonly BatchRecord[]
}

/** The harvest and its batch, with the warnings that the form had confirmed. */
export function savedHarvest({
  data,
  previous,
  history,
  batches,
}: HarvestSave): [HarvestRecord, ...BatchRecord[]] {
  const batchId = data.batchId || newId()
  const harvest = previous
    ? editedRecord(previous, { ...data, batchId })
    : newRecord('harvest', { ...data, batchId })
  const batch = batches.find(({ id }) => id === batchId)
  const warnings = warningsFor(harvest, history)
  const joined = batchWith(batch?.data ?? { jarsFilled: 0 }, harvest, warnings, previous)
  return [
    harvest,
    ...(batch ? revised(batch, joined) : []),
    // A chosen batch that is missing here has yet to be downloaded, and must not be overwritten.
    ...(data.batchId ? [] : [newRecord('batch', joined, { id: batchId })]),
    ...(previous && previous.data.batchId !== batchId ? leaveBatch(previous, batches) : []),
  ]
}

export function deletedHarvest(
  harvest: HarvestRecord,
  batches: readonly BatchRecord[],
): AnyRecord[] {
  return [deletedRecord(harvest), ...leaveBatch(harvest, batches)]
}
