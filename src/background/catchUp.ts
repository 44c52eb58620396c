import { speak } from '@/lib/i18n'
import { deviceDefaults } from '@/services/device/locale'
import { settingsRecordOf } from '@/services/logbook/coreRecords'
import { resumeSession, useSessionStore } from '@/stores/sessionStore'
import { syncAndWait, useSyncStore } from '@/stores/syncStore'
import { refreshReminders } from './reminders/followReminders'

/**
 * Sends what waits and refills the notifications, most urgent first: the system may stop it at any
 * point. It needs no screen, and no timer, which Android pauses outside the foreground.
 */
export async function catchUp(): Promise<void> {
  if (useSessionStore.getState().status === 'starting') await resumeSession()
  const { session } = useSessionStore.getState()
  if (!session || session.logbook.readOnly) return
  const hasEnded = (): boolean => useSessionStore.getState().session !== session

  await syncAndWait()
  if (hasEnded()) return
  const { logbook, uploader, http } = session
  await speak(settingsRecordOf(logbook.state.getState())?.data.locale ?? deviceDefaults.locale)
  await refreshReminders(logbook)
  if (useSyncStore.getState().outcome === 'synced') await uploader.run(http, hasEnded, () => {})
}
