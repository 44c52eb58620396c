import {
  contentsOf,
  hivesOfBatch,
  withNumbers,
  type BatchContents,
  type NumberedBatch,
} from '@/domain/harvests/batches'
import type { RecordOf } from '@/domain/records/record'
import { hiveShelf, typeShelf } from '@/services/logbook/shelfNames'
import { useShelves, type Reading } from './useShelf'
import { useSummaries } from './useSummaries'

const BATCH_SHELVES = [typeShelf('batch'), typeShelf('batchNumber')]

/** Newest first, deleted ones included. */
export function useBatches(): Reading & { batches: NumberedBatch[] } {
  const { contents, ...reading } = useShelves(BATCH_SHELVES)
  return { ...reading, batches: withNumbers(contents.flat()) }
}

/** Reads only the hives that gave honey to the batch. `contents` is null until all are read. */
export function useBatchContents(
  batch: RecordOf<'batch'>,
): Reading & { contents: BatchContents | null } {
  const hiveIds = hivesOfBatch(useSummaries(), batch.id)
  const { contents: histories, ...reading } = useShelves(hiveIds.map(hiveShelf))
  return { ...reading, contents: reading.status === 'ready' ? contentsOf(batch, histories) : null }
}
