import { router, useFocusEffect, type Href } from 'expo-router'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback } from 'react'
import { dismissNotice } from '@/stores/noticeStore'
import { NO_PROBLEMS, type QuickLogPlace } from '@/stores/quickLog/quickLogState'
import { raiseShield } from '@/stores/shieldStore'
import { useSession } from './useSession'

export function quickLogHref(place: QuickLogPlace): Href {
  return 'hiveId' in place ? `/quick-log/${place.hiveId}` : `/round/${place.apiaryId}`
}

export function goToQuickLog(place: QuickLogPlace): void {
  raiseShield()
  router.push(quickLogHref(place))
}

/** While a Quick Log screen shows, the phone stays awake and a kill comes back to it. */
export function useQuickLogPlace(kind: 'hiveId' | 'apiaryId', id: string): void {
  const { quickLog } = useSession()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  useFocusEffect(
    useCallback(() => {
      dismissNotice()
      void quickLog.change({ place: kind === 'hiveId' ? { hiveId: id } : { apiaryId: id } })
      return () =>
        void quickLog.change({ place: null, lastSave: null, problems: NO_PROBLEMS, failure: null })
    }, [quickLog, kind, id]),
  )
}
