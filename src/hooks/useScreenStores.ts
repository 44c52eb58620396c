import { createContext, use } from 'react'
import type { StoreApi } from 'zustand'
import type { LogbookState } from '@/services/logbook/logbookState'
import type { QuickLogState } from '@/stores/quickLog/quickLogState'
import { useSession } from './useSession'

interface ScreenStores {
  logbook: StoreApi<LogbookState>
  quickLog: StoreApi<QuickLogState>
}

export const ScreenStoresContext = createContext<ScreenStores | null>(null)

/** The session's stores as this screen follows them, which is not while it is covered. */
export function useScreenStores(): ScreenStores {
  const { logbook, quickLog } = useSession()
  return use(ScreenStoresContext) ?? { logbook: logbook.state, quickLog: quickLog.state }
}
