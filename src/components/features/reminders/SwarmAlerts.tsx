import type { ReactElement } from 'react'
import { standingSwarmAlerts } from '@/domain/reminders/reminders'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { ReminderSection } from './ReminderSection'

export function SwarmAlerts({ apiaryId }: { apiaryId?: string }): ReactElement {
  const { t } = useTranslation()
  const overview = useOverview()
  const today = useToday()
  const alerts = standingSwarmAlerts(overview, today)
  return (
    <ReminderSection title={t('reminders.swarmAlerts')} reminders={alerts} apiaryId={apiaryId} />
  )
}
