import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import type { Overview } from '@/domain/reminders/reminders'
import type { HiveSummaries } from '@/domain/hives/summary'
import { useLogbook, useHiveIndex } from './useLogbook'
import { useTypePartition } from './usePartition'
import { useSession } from './useSession'
import { useSettings } from './useSettings'

/** Stands still while the screen is hidden, so that a tab left open adds nothing to a save. */
export function useSummaries(): HiveSummaries {
  const { logbook } = useSession()
  const focused = useIsFocused()
  const live = useLogbook(({ summaries }) => (focused ? summaries : null))
  const [held, setHeld] = useState(() => logbook.state.getState().summaries)
  if (live && live !== held) setHeld(live)
  return live ?? held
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
