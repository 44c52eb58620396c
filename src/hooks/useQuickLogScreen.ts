import { router, useFocusEffect, type Href } from 'expo-router'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback, useLayoutEffect } from 'react'
import { dismissNotice } from '@/stores/noticeStore'
import { setOldDraftsAside } from '@/stores/quickLog/draftActions'
import {
  NO_TROUBLE,
  withoutEmptyDrafts,
  type QuickLogScreen,
} from '@/stores/quickLog/quickLogState'
import { raiseShield } from '@/stores/shieldStore'
import { useSession } from './useSession'
import { useToday } from './useToday'

export function quickLogHref(screen: QuickLogScreen): Href {
  return 'hiveId' in screen ? `/quick-log/${screen.hiveId}` : `/round/${screen.apiaryId}`
}

export function goToQuickLog(screen: QuickLogScreen): void {
  raiseShield()
  router.push(quickLogHref(screen))
}

/** While a Quick Log screen shows, the phone stays awake and a kill comes back to it. */
export function useQuickLogScreen(kind: 'hiveId' | 'apiaryId', id: string): void {
  const { quickLog } = useSession()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const today = useToday()
  useLayoutEffect(() => setOldDraftsAside(quickLog), [quickLog, today])
  useFocusEffect(
    useCallback(() => {
      dismissNotice()
      void quickLog.change({ screen: kind === 'hiveId' ? { hiveId: id } : { apiaryId: id } })
      return () => {
        const drafts = withoutEmptyDrafts(quickLog.state.getState())
        void quickLog.change({ screen: null, drafts, ...NO_TROUBLE })
      }
    }, [quickLog, kind, id]),
  )
}
