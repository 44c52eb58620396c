import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { withdrawalDays } from '@/domain/reminders/calendarDays'
import { toIcs } from '@/domain/reminders/ics'
import { useFormats } from '@/hooks/useFormats'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { withdrawalEvent } from '@/lib/reminderText'
import { deviceCalendar } from '@/services/device/calendar'
import { shareFile } from '@/services/device/documents'
import { notify, notifyFailure } from '@/stores/noticeStore'
import { overviewOf } from '@/services/logbook/overview'
import { CalendarToggle } from './CalendarToggle'

/** The toggle on a phone. In a browser, a file of one hive's coming dates, or of every hive's. */
export function CalendarOffer({ hiveId }: { hiveId?: string }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const today = useToday()
  const { logbook } = useSession()
  if (deviceCalendar) return <CalendarToggle />

  async function download(): Promise<void> {
    if (!logbook.state.getState().isComplete)
      return notify({ failed: true, text: t('sync.exportLater') })
    const events = withdrawalDays(overviewOf(logbook.state.getState()))
      .filter(ends => ends[0].day >= today)
      .filter(ends => !hiveId || ends.some(({ hive }) => hive.id === hiveId))
      .map(ends => withdrawalEvent(ends, { t, formats }))
    if (events.length === 0) return notify({ text: t('calendar.nothingAhead') })
    await shareFile('withdrawal-dates.ics', 'text/calendar', toIcs(events, Date.now()))
    notify({ text: t('calendar.fileNote') })
  }

  return (
    <Button
      look={hiveId ? 'link' : 'secondary'}
      icon="calendar-export"
      label={t('calendar.download')}
      onPress={() => download().catch(notifyFailure)}
    />
  )
}
