import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui'
import { CalendarOffer } from './CalendarOffer'
import { NotificationAccess } from './NotificationAccess'

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation()
  return (
    <Card title={t('reminders.settings')}>
      <NotificationAccess />
      <CalendarOffer />
    </Card>
  )
}
