import { router, useFocusEffect, type Href } from 'expo-router'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback } from 'react'
import { dismissNotice } from '@/stores/noticeStore'
import { NO_PROBLEMS, type QuickLogScreen } from '@/stores/quickLog/quickLogState'
import { raiseShield } from '@/stores/shieldStore'
import { useSession } from './useSession'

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
  useFocusEffect(
    useCallback(() => {
      dismissNotice()
      void quickLog.change({ screen: kind === 'hiveId' ? { hiveId: id } : { apiaryId: id } })
      return () =>
        void quickLog.change({ screen: null, lastSave: null, problems: NO_PROBLEMS, failure: null })
    }, [quickLog, kind, id]),
  )
}
