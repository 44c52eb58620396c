import type { ReactElement } from 'react'
import { Banner, OptionRow } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useReminderAccess } from '@/hooks/useReminderAccess'
import { useSession } from '@/hooks/useSession'
import { chooseCalendarSync } from '@/background/reminders/followReminders'
import { useTranslation } from '@/hooks/useTranslation'

export function CalendarToggle(): ReactElement | null {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const { calendar, calendarFailed } = useReminderAccess()
  const { attempt, failure } = useAttempt()
  if (logbook.readOnly) return null
  return (
    <>
      <OptionRow
        role="checkbox"
        label={t('calendar.toggle')}
        checked={calendar === 'on'}
        onPress={() => attempt(() => chooseCalendarSync(logbook, calendar !== 'on'))}
      />
      {calendar === 'denied' && <Banner tone="warning" text={t('calendar.denied')} />}
      {(calendarFailed || !!failure) && <Banner tone="bad" text={t('calendar.failed')} />}
    </>
  )
}
