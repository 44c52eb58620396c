import { useEffect, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import {
  contentsOf,
  hivesOfBatch,
  withNumbers,
  type BatchContents,
  type NumberedBatch,
} from '@/domain/harvests/batches'
import type { RecordOf } from '@/domain/records/record'
import { hiveShelf } from '@/services/storage/shelfNames'
import { useLogbook } from './useLogbook'
import { useSession } from './useSession'
import { useTypeShelf, type ShelfView } from './useShelf'

export type Reading = Pick<ShelfView, 'status' | 'retry'>

/** Ready only when all are. */
export function together(...readings: Reading[]): Reading {
  const has = (wanted: Reading['status']): boolean =>
    readings.some(({ status }) => status === wanted)
  return {
    status: has('unreadable') ? 'unreadable' : has('loading') ? 'loading' : 'ready',
    retry: () => readings.forEach(({ retry }) => retry()),
  }
}

/** Newest first, deleted ones included. */
export function useBatches(): Reading & { batches: NumberedBatch[] } {
  const batches = useTypeShelf('batch')
  const numbers = useTypeShelf('batchNumber')
  const reading = together(batches, numbers)
  const all = withNumbers(batches.records, numbers.records)
  return { ...reading, batches: reading.status === 'ready' ? all : [] }
}

/** Reads only the hives that gave honey to the batch. `contents` is null until all are read. */
export function useBatchContents(
  batch: RecordOf<'batch'>,
): Reading & { contents: BatchContents | null } {
  const { logbook } = useSession()
  const [attempt, setAttempt] = useState(0)
  const summaries = useLogbook(state => state.summaries)
  // As text, so that a change to another hive does not restart the watch.
  const joined = hivesOfBatch(summaries, batch.id).map(hiveShelf).join(' ')
  useEffect(() => {
    const stops = namesIn(joined).map(name => logbook.watch(name))
    return () => stops.forEach(stop => stop())
  }, [logbook, joined, attempt])

  const shelves = useLogbook(useShallow(state => namesIn(joined).map(name => state.shelves[name])))
  const histories = shelves.filter(shelf => typeof shelf === 'object')
  const retry = (): void => setAttempt(attempt + 1)
  if (histories.length === shelves.length) {
    return { status: 'ready', retry, contents: contentsOf(batch, histories) }
  }
  return {
    status: shelves.includes('unreadable') ? 'unreadable' : 'loading',
    retry,
    contents: null,
  }
}

function namesIn(joined: string): string[] {
  return joined ? joined.split(' ') : []
}
