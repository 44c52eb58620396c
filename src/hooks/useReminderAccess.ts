import { useEffect } from 'react'
import { refreshReminders, useReminderStore } from '@/background/reminders/followReminders'
import { useSession } from './useSession'

/** The device's permissions and choices, read at once if the background work has yet to. */
export function useReminderAccess(): ReturnType<typeof useReminderStore.getState> {
  const { logbook } = useSession()
  const access = useReminderStore()
  const unread = access.notifications === null
  useEffect(() => {
    if (unread) void refreshReminders(logbook)
  }, [logbook, unread])
  return access
}
