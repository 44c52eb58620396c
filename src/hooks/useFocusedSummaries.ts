import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import type { HiveSummaries } from '@/domain/summary'
import { useLogbook } from './useLogbook'

const NONE: HiveSummaries = new Map()

/** Stands still while the screen is hidden, so that a tab left open adds nothing to a save. */
export function useFocusedSummaries(): HiveSummaries {
  const focused = useIsFocused()
  const live = useLogbook(({ summaries }) => (focused ? summaries : null))
  const [held, setHeld] = useState(live ?? NONE)
  if (live && live !== held) setHeld(live)
  return live ?? held
}
