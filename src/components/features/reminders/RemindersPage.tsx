import type { ReactElement } from 'react'
import { NothingYet, Page, PageList } from '@/components/ui'
import { listedReminders, rowKey, toRows } from '@/domain/reminders/reminders'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { NotificationAccess } from './NotificationAccess'
import { ReminderRow } from './ReminderRow'

export function RemindersPage(): ReactElement {
  const { t } = useTranslation()
  const overview = useOverview()
  const today = useToday()
  return (
    <Page title={t('reminders.title')} parent="/more">
      <PageList
        items={toRows(listedReminders(overview, today))}
        keyOf={([first]) => rowKey(first)}
        renderItem={row => <ReminderRow row={row} />}
        header={<NotificationAccess />}
        empty={
          <NothingYet
            icon="bell-outline"
            title={t('reminders.none')}
            text={t('reminders.noneText')}
          />
        }
      />
    </Page>
  )
}
