import { useEffect, useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import type { RecordType } from '@/domain/records/registry'
import type { StoredRecord } from '@/services/logbook/logbookState'
import { hivePartition, typePartition } from '@/services/logbook/partitionNames'
import { useLogbook } from './useLogbook'
import { useSession } from './useSession'

export interface Reading {
  /** Ready only when every partition has been read. */
  status: 'loading' | 'ready' | 'unreadable'
  retry: () => void
}

/** Includes deleted records: narrow with `liveOfType`. */
type Records = readonly StoredRecord[]

export interface PartitionView extends Reading {
  /** Empty until ready. */
  records: Records
}

const NONE: Records = []

/** `contents` has each partition's records, in order, and is empty until ready. */
export function usePartitions(names: readonly string[]): Reading & { contents: Records[] } {
  const { logbook } = useSession()
  const [attempt, setAttempt] = useState(0)
  // As text, so that an equal list does not restart the watch.
  const joined = names.join(' ')
  const watched = useMemo(() => joined.split(' ').filter(Boolean), [joined])
  useEffect(() => logbook.watch(watched), [logbook, watched, attempt])
  const shown = useLogbook(useShallow(({ partitions }) => watched.map(name => partitions[name])))
  const contents = shown.filter(partition => typeof partition === 'object')
  const retry = (): void => setAttempt(attempt + 1)
  if (contents.length === shown.length) return { status: 'ready', contents, retry }
  return { status: shown.includes('unreadable') ? 'unreadable' : 'loading', contents: [], retry }
}

function usePartition(name: string): PartitionView {
  const { status, contents, retry } = usePartitions([name])
  return { status, records: contents[0] ?? NONE, retry }
}

/** Every record that has this `hiveId`. */
export function useHiveHistory(hiveId: string): PartitionView {
  return usePartition(hivePartition(hiveId))
}

/** Every record of a type that has no `hiveId`, such as sales. */
export function useTypePartition(type: RecordType): PartitionView {
  return usePartition(typePartition(type))
}
