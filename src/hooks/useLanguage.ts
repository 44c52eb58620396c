import { useEffect, useState, useSyncExternalStore } from 'react'
import { speak } from '@/lib/i18n'
import { deviceDefaults } from '@/services/device/locale'
import { settingsRecordOf } from '@/services/logbook/coreRecords'
import { readSignInLanguage } from '@/services/storage/signInLanguage'
import { useSessionStore } from '@/stores/sessionStore'

const never = (): (() => void) => () => {}

/**
 * Speaks the keeper's language, else the last spoken, else the one last picked here, else the
 * device's. True once one has loaded.
 */
export function useLanguage(): boolean {
  const opened = useSessionStore(({ status }) => status !== 'starting')
  const state = useSessionStore(({ session }) => session?.logbook.state)
  const chosen = useSyncExternalStore(
    state?.subscribe ?? never,
    () => state && settingsRecordOf(state.getState())?.data.locale,
  )
  const [loaded, setLoaded] = useState(false)
  const [fallback, setFallback] = useState<string>()
  const needsFallback = opened && !chosen && !loaded
  useEffect(() => {
    if (needsFallback)
      void readSignInLanguage().then(picked => setFallback(picked ?? deviceDefaults.locale))
  }, [needsFallback])
  const locale = chosen ?? (loaded ? null : fallback)
  useEffect(() => {
    if (opened && locale) void speak(locale).then(() => setLoaded(true))
  }, [opened, locale])
  return loaded
}
