import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { AppText, Banner, Button } from '@/components/ui'
import { useReminderAccess } from '@/hooks/useReminderAccess'
import { useSession } from '@/hooks/useSession'
import { askForNotifications } from '@/background/reminders/followReminders'
import { useTranslation } from '@/hooks/useTranslation'

export function NotificationAccess(): ReactElement | null {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const { notifications, notificationsFailed } = useReminderAccess()
  if (notificationsFailed) return <Banner tone="bad" text={t('reminders.failed')} />
  if (!notifications) return null
  return (
    <>
      <AppText variant="caption">{t(`reminders.access.${notifications}`)}</AppText>
      {notifications === 'askable' && (
        <Button
          look="secondary"
          label={t('reminders.allow')}
          onPress={() => askForNotifications(logbook)}
        />
      )}
      {notifications === 'blocked' && (
        <Button
          look="secondary"
          label={t('reminders.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  )
}
