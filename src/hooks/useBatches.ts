import { shallow } from 'zustand/vanilla/shallow'
import {
  contentsOf,
  hivesOfBatch,
  withNumbers,
  type BatchContents,
  type NumberedBatch,
} from '@/domain/harvests/batches'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { hivePartition, typePartition } from '@/services/logbook/partitionNames'
import { usePartitions, type Reading } from './usePartition'
import { useSummaries } from './useSummaries'

const BATCH_PARTITIONS = [typePartition('batch'), typePartition('batchNumber')]

/** Newest first, deleted ones included. */
export function useBatches(): Reading & { batches: NumberedBatch[] } {
  const { contents, ...reading } = usePartitions(BATCH_PARTITIONS)
  return { ...reading, batches: withNumbers(contents.flat()) }
}

type Histories = readonly (readonly AnyRecord[])[]

const known = new WeakMap<
  object,
  { batch: RecordOf<'batch'>; histories: Histories; contents: BatchContents }
>()

/** Worked out once for each change, however many parts of a screen ask. */
function sharedContentsOf(batch: RecordOf<'batch'>, histories: Histories): BatchContents {
  // Not by the batch, which stays in memory and would keep its histories there.
  const key = histories[0] ?? batch
  const last = known.get(key)
  if (last?.batch === batch && shallow(last.histories, histories)) return last.contents
  const contents = contentsOf(batch, histories)
  known.set(key, { batch, histories, contents })
  return contents
}

/** Reads only the hives that gave honey to the batch. `contents` is null until all are read. */
export function useBatchContents(
  batch: RecordOf<'batch'>,
): Reading & { contents: BatchContents | null } {
  const hiveIds = hivesOfBatch(useSummaries(), batch.id)
  const { contents: histories, ...reading } = usePartitions(hiveIds.map(hivePartition))
  return {
    ...reading,
    contents: reading.status === 'ready' ? sharedContentsOf(batch, histories) : null,
  }
}
