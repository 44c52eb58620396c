import { useStore } from 'zustand'
import type { HiveSummary } from '@/domain/hives/summary'
import type { HiveIndex } from '@/domain/hives/hiveIndex'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import type { LogbookState } from '@/services/logbook/logbookState'
import { useScreenStores } from './useScreenStores'

/** `select` must give a primitive or something that the state already holds. */
export function useLogbook<T>(select: (state: LogbookState) => T): T {
  return useStore(useScreenStores().logbook, select)
}

export function useHiveIndex(): HiveIndex {
  return useLogbook(hiveIndexOf)
}

export function useHiveSummary(hiveId: string): HiveSummary | undefined {
  return useLogbook(({ summaries }) => summaries.get(hiveId))
}
