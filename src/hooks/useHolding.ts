import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import type { Holding } from '@/domain/reminders/reminders'
import { holdingOf, isSameHolding, onHoldingChange } from '@/stores/reminders/holding'
import { useSession } from './useSession'

const PACE_MS = 250

/** Follows every hive only while its screen shows, so a tab under Quick Log costs a save nothing. */
export function useHolding(): Holding {
  const { logbook } = useSession()
  const [holding, setHolding] = useState(() => holdingOf(logbook.state.getState()))
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined
      function catchUp(): void {
        timer = undefined
        const latest = holdingOf(logbook.state.getState())
        setHolding(shown => (isSameHolding(shown, latest) ? shown : latest))
      }
      catchUp()
      const stop = onHoldingChange(logbook, () => {
        if (timer === undefined) timer = setTimeout(catchUp, PACE_MS)
      })
      return () => {
        clearTimeout(timer)
        stop()
      }
    }, [logbook]),
  )
  return holding
}
