import { useEffect } from 'react'
import { hideSplash, useFontsReady } from '@/lib/launch'
import { keepAppOffline } from '@/services/device/offlineCopy'
import { useLanguage } from './useLanguage'
import { resumeSession, useSessionStore } from '@/stores/sessionStore'
import { followClock } from '@/stores/clockStore'
import { logUncaughtErrors } from '@/services/diagnostics/uncaughtErrors'

/** Opens the stored session and the fonts, with no network. True once screens can show. */
export function useStartup(): boolean {
  const hasFonts = useFontsReady()
  const opened = useSessionStore(({ status }) => status !== 'starting')
  const translated = useLanguage()
  const ready = opened && translated && hasFonts

  useEffect(() => logUncaughtErrors(), [])
  useEffect(() => {
    // The router mounts the root again around its "not found" screen.
    if (useSessionStore.getState().status === 'starting') void resumeSession()
    return followClock()
  }, [])
  useEffect(() => {
    if (!ready) return
    hideSplash()
    // Not sooner, when it would share a weak signal with the keeper's language.
    return keepAppOffline()
  }, [ready])
  return ready
}
