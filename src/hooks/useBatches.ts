import {
  contentsOf,
  hivesOfBatch,
  withNumbers,
  type BatchContents,
  type NumberedBatch,
} from '@/domain/harvests/batches'
import type { RecordOf } from '@/domain/records/record'
import { hivePartition, typePartition } from '@/services/logbook/partitionNames'
import { usePartitions, type Reading } from './usePartition'
import { useSummaries } from './useSummaries'

const BATCH_PARTITIONS = [typePartition('batch'), typePartition('batchNumber')]

/** Newest first, deleted ones included. */
export function useBatches(): Reading & { batches: NumberedBatch[] } {
  const { contents, ...reading } = usePartitions(BATCH_PARTITIONS)
  return { ...reading, batches: withNumbers(contents.flat()) }
}

/** Reads only the hives that gave honey to the batch. `contents` is null until all are read. */
export function useBatchContents(
  batch: RecordOf<'batch'>,
): Reading & { contents: BatchContents | null } {
  const hiveIds = hivesOfBatch(useSummaries(), batch.id)
  const { contents: histories, ...reading } = usePartitions(hiveIds.map(hivePartition))
  return { ...reading, contents: reading.status === 'ready' ? contentsOf(batch, histories) : null }
}
