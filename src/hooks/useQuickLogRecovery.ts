import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { recoverPhoto } from '@/stores/quickLog/draftActions'
import { quickLogHref } from './useQuickLogPlace'
import { useSession } from './useSession'

/** At start-up, goes back to the Quick Log that a kill interrupted. */
export function useQuickLogRecovery(): void {
  const { quickLog } = useSession()
  const pathname = usePathname()
  const [place] = useState(() => quickLog.state.getState().place)
  const reopen = useEffectEvent(() => {
    // A link or a notification that opened the app elsewhere has the last word.
    if (place && pathname === '/') router.push(quickLogHref(place))
    else if (place && pathname !== quickLogHref(place)) void quickLog.change({ place: null })
  })
  useEffect(() => {
    reopen()
    void recoverPhoto(quickLog)
  }, [quickLog])
}
