import type { ReactElement } from 'react'
import { Card } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { CalendarOffer } from './CalendarOffer'
import { NotificationAccess } from './NotificationAccess'

export function ReminderSettings(): ReactElement | null {
  const { t } = useTranslation()
  if (useSession().logbook.readOnly) return null
  return (
    <Card title={t('reminders.settings')}>
      <NotificationAccess />
      <CalendarOffer />
    </Card>
  )
}
