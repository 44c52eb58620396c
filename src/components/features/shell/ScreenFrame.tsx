import { useIsFocused } from 'expo-router'
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { createStore, type StoreApi } from 'zustand'
import { ScreenStoresContext } from '@/hooks/useScreenStores'
import { useSession } from '@/hooks/useSession'
import { Coverable } from './Coverable'
import { ErrorBoundary } from './ErrorBoundary'

/** Always reads as `store` does, but tells of no change until it is no longer muted. */
function useMuted<State>(store: StoreApi<State>, isMuted: boolean): StoreApi<State> {
  const [heard] = useState(() => createStore(store.getState))
  useLayoutEffect(() => {
    if (isMuted) return
    const passOn = (): void => heard.setState(store.getState(), true)
    passOn()
    return store.subscribe(passOn)
  }, [isMuted, store, heard])
  return useMemo(() => ({ ...store, subscribe: heard.subscribe }), [store, heard])
}

interface ScreenFrameProps {
  /** The way out after a crash, where there is another screen to go to. */
  onBack?: () => void
  children: ReactNode
}

/** A covered screen is not redrawn until it shows again, so it adds nothing to a save. */
export function ScreenFrame({ onBack, children }: ScreenFrameProps): ReactElement {
  const session = useSession()
  const isFocused = useIsFocused()
  const logbook = useMuted(session.logbook.state, !isFocused)
  const quickLog = useMuted(session.quickLog.state, !isFocused)
  const stores = useMemo(() => ({ logbook, quickLog }), [logbook, quickLog])
  return (
    <Coverable isCovered={!isFocused}>
      <ScreenStoresContext value={stores}>
        <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
      </ScreenStoresContext>
    </Coverable>
  )
}
