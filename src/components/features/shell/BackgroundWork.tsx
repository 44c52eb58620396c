import type { ReactElement } from 'react'
import { useQuickLogRecovery } from '@/hooks/useQuickLogRecovery'
import { useSession } from '@/hooks/useSession'
import { AttachmentWork } from '../photos/AttachmentWork'
import { PlanWork } from '../plans/PlanWork'
import { ReminderWork } from '../reminders/ReminderWork'
import { SettingsWork } from '../settings/SettingsWork'

/** What runs for as long as a session is open, whichever screen shows. The demo runs none of it. */
export function BackgroundWork(): ReactElement | null {
  useQuickLogRecovery()
  if (useSession().logbook.readOnly) return null
  return (
    <>
      <AttachmentWork />
      <ReminderWork />
      <PlanWork />
      <SettingsWork />
    </>
  )
}
