import { useEffect, useState } from 'react'
import type { RecordType } from '@/domain/records/registry'
import type { StoredRecord } from '@/services/storage/logbookState'
import { hiveShelf, typeShelf } from '@/services/storage/shelfNames'
import { useLogbook } from './useLogbook'
import { useSession } from './useSession'

export interface ShelfView {
  status: 'loading' | 'ready' | 'unreadable'
  /** Empty until ready. Includes deleted records: narrow with `liveOfType`. */
  records: readonly StoredRecord[]
  retry: () => void
}

const NONE: readonly StoredRecord[] = []

function useShelf(name: string): ShelfView {
  const { logbook } = useSession()
  const [attempt, setAttempt] = useState(0)
  useEffect(() => logbook.watch(name), [logbook, name, attempt])
  const content = useLogbook(({ shelves }) => shelves[name])
  const retry = (): void => setAttempt(attempt + 1)
  if (typeof content === 'object') return { status: 'ready', records: content, retry }
  return { status: content ?? 'loading', records: NONE, retry }
}

/** Every record that has this `hiveId`. */
export function useHiveHistory(hiveId: string): ShelfView {
  return useShelf(hiveShelf(hiveId))
}

/** Every record of a type that has no `hiveId`, such as sales. */
export function useTypeShelf(type: RecordType): ShelfView {
  return useShelf(typeShelf(type))
}
