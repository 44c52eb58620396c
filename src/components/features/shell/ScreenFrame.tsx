import { useIsFocused } from 'expo-router'
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react'
import { createStore } from 'zustand'
import { ScreenLogbookContext } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { Coverable } from './Coverable'
import { ErrorBoundary } from './ErrorBoundary'

interface ScreenFrameProps {
  /** The way out after a crash, where there is another screen to go to. */
  onBack?: () => void
  children: ReactNode
}

/** A covered screen hears of no change until it shows again, so it adds nothing to a save. */
export function ScreenFrame({ onBack, children }: ScreenFrameProps): ReactElement {
  const { state } = useSession().logbook
  const isFocused = useIsFocused()
  const [heard] = useState(() => createStore(state.getState))
  const [view] = useState(() => ({ ...state, subscribe: heard.subscribe }))
  useLayoutEffect(() => {
    if (!isFocused) return
    const passOn = (): void => heard.setState(state.getState(), true)
    passOn()
    return state.subscribe(passOn)
  }, [isFocused, state, heard])
  return (
    <Coverable isCovered={!isFocused}>
      <ScreenLogbookContext value={view}>
        <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
      </ScreenLogbookContext>
    </Coverable>
  )
}
