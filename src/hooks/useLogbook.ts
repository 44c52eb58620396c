import { createContext, use } from 'react'
import { useStore, type StoreApi } from 'zustand'
import type { HiveSummary } from '@/domain/hives/summary'
import type { HiveIndex } from '@/domain/hives/hiveIndex'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import type { LogbookState } from '@/services/logbook/logbookState'
import { useSession } from './useSession'

/** The logbook's state as one screen follows it. */
export const ScreenLogbookContext = createContext<StoreApi<LogbookState> | null>(null)

/** `select` must give a primitive or something that the state already holds. */
export function useLogbook<T>(select: (state: LogbookState) => T): T {
  const { logbook } = useSession()
  return useStore(use(ScreenLogbookContext) ?? logbook.state, select)
}

export function useHiveIndex(): HiveIndex {
  return useLogbook(hiveIndexOf)
}

export function useHiveSummary(hiveId: string): HiveSummary | undefined {
  return useLogbook(({ summaries }) => summaries.get(hiveId))
}
