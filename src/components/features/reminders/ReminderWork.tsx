import { useEffect } from 'react'
import { useSession } from '@/hooks/useSession'
import { notifier } from '@/services/device/notifier'
import { followReminders } from '@/stores/reminders/reminderStore'
import { openDestination } from './openDestination'

export function ReminderWork(): null {
  const { logbook, quickLog } = useSession()
  useEffect(() => followReminders({ logbook, quickLog }), [logbook, quickLog])
  useEffect(
    () =>
      notifier.listen({
        onOpen: openDestination,
        mayInterrupt: () => quickLog.state.getState().place === null,
      }),
    [quickLog],
  )
  return null
}
