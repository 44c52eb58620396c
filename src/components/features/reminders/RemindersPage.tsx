import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, Page, PageList } from '@/components/ui'
import { dueReminders, rowKey, toRows, upcomingReminders } from '@/domain/reminders/reminders'
import { useHolding } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { NotificationAccess } from './NotificationAccess'
import { ReminderRow } from './ReminderRow'

export function RemindersPage(): ReactElement {
  const { t } = useTranslation()
  const holding = useHolding()
  const today = useToday()
  const later = upcomingReminders(holding, today).filter(({ day }) => day > today)
  return (
    <Page title={t('reminders.title')} parent="/more">
      <PageList
        items={toRows([...dueReminders(holding, today), ...later])}
        keyOf={([first]) => rowKey(first)}
        renderItem={row => <ReminderRow row={row} />}
        header={<NotificationAccess />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('reminders.none')}
            text={t('reminders.noneText')}
          />
        }
      />
    </Page>
  )
}
