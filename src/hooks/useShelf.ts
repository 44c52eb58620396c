import { useEffect, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import type { RecordType } from '@/domain/records/registry'
import type { StoredRecord } from '@/services/logbook/logbookState'
import { hiveShelf, typeShelf } from '@/services/logbook/shelfNames'
import { useLogbook } from './useLogbook'
import { useSession } from './useSession'

export interface Reading {
  /** Ready only when every shelf has been read. */
  status: 'loading' | 'ready' | 'unreadable'
  retry: () => void
}

/** Includes deleted records: narrow with `liveOfType`. */
type Records = readonly StoredRecord[]

export interface ShelfView extends Reading {
  /** Empty until ready. */
  records: Records
}

const NONE: Records = []

const namesIn = (joined: string): string[] => joined.split(' ').filter(Boolean)

/** `contents` has each shelf's records, in order, and is empty until ready. */
export function useShelves(names: readonly string[]): Reading & { contents: Records[] } {
  const { logbook } = useSession()
  const [attempt, setAttempt] = useState(0)
  // As text, so that an equal list does not restart the watch.
  const joined = names.join(' ')
  useEffect(() => logbook.watch(namesIn(joined)), [logbook, joined, attempt])
  const shown = useLogbook(useShallow(({ shelves }) => namesIn(joined).map(name => shelves[name])))
  const contents = shown.filter(shelf => typeof shelf === 'object')
  const retry = (): void => setAttempt(attempt + 1)
  if (contents.length === shown.length) return { status: 'ready', contents, retry }
  return { status: shown.includes('unreadable') ? 'unreadable' : 'loading', contents: [], retry }
}

function useShelf(name: string): ShelfView {
  const { status, contents, retry } = useShelves([name])
  return { status, records: contents[0] ?? NONE, retry }
}

/** Every record that has this `hiveId`. */
export function useHiveHistory(hiveId: string): ShelfView {
  return useShelf(hiveShelf(hiveId))
}

/** Every record of a type that has no `hiveId`, such as sales. */
export function useTypeShelf(type: RecordType): ShelfView {
  return useShelf(typeShelf(type))
}
