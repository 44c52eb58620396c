import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { recoverPhoto } from '@/stores/quickLog/draftActions'
import { quickLogHref } from './useQuickLogScreen'
import { useSession } from './useSession'

/** At start-up, goes back to the Quick Log that a kill interrupted. */
export function useQuickLogRecovery(): void {
  const { quickLog } = useSession()
  const pathname = usePathname()
  const [screen] = useState(() => quickLog.state.getState().screen)
  const reopen = useEffectEvent(() => {
    // A link or a notification that opened the app elsewhere has the last word.
    if (screen && pathname === '/') router.push(quickLogHref(screen))
    else if (screen && pathname !== quickLogHref(screen)) void quickLog.change({ screen: null })
  })
  useEffect(() => {
    reopen()
    void recoverPhoto(quickLog)
  }, [quickLog])
}
