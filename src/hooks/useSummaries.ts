import type { Overview } from '@/domain/reminders/reminders'
import type { HiveSummaries } from '@/domain/hives/summary'
import { useLogbook, useHiveIndex } from './useLogbook'
import { useTypePartition } from './usePartition'
import { useSettings } from './useSettings'

export function useSummaries(): HiveSummaries {
  return useLogbook(({ summaries }) => summaries)
}

export function useOverview(): Overview {
  const checklists = useTypePartition('checklistItem').records
  return {
    hiveIndex: useHiveIndex(),
    summaries: useSummaries(),
    settings: useSettings(),
    checklists,
  }
}
