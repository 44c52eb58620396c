import type { ReactElement } from 'react'
import { treatmentReminders } from '@/domain/reminders/reminders'
import { useOverview } from '@/hooks/useSummaries'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { ReminderSection } from '../reminders/ReminderSection'

export function TreatmentSchedule({ apiaryId }: { apiaryId?: string }): ReactElement {
  const { t } = useTranslation()
  const overview = useOverview()
  const today = useToday()
  const steps = treatmentReminders(overview, today)
  return <ReminderSection title={t('treatment.schedule')} reminders={steps} apiaryId={apiaryId} />
}
