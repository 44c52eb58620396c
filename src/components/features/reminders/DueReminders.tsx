import { router } from 'expo-router'
import { useDeferredValue, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow } from '@/components/ui'
import { dueReminders, toRows, type Overview } from '@/domain/reminders/reminders'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'

export function DueReminders(): ReactElement | null {
  const { t } = useTranslation()
  const today = useToday()
  // Deferred, so that the app's first screen does not wait for a pass over every hive.
  const overview = useDeferredValue<Overview | null>(useOverview(), null)
  const count = overview ? toRows(dueReminders(overview, today)).length : 0
  if (count === 0) return null
  return (
    <LinkRow
      icon="bell-ring-outline"
      title={t('reminders.dueCount', { count })}
      onPress={() => router.push('/reminders')}
    />
  )
}
