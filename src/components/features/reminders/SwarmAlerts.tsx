import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { standingSwarmAlerts } from '@/domain/reminders/reminders'
import { useHolding } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { ReminderSection } from './ReminderSection'

export function SwarmAlerts(): ReactElement {
  const { t } = useTranslation()
  const holding = useHolding()
  const today = useToday()
  const alerts = standingSwarmAlerts(holding, today)
  return <ReminderSection title={t('reminders.swarmAlerts')} reminders={alerts} />
}
