import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pill } from '@/components/ui'
import { standingPhase } from '@/domain/treatments/summary'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useToday } from '@/hooks/useToday'

export function TreatmentPill({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const phase = standingPhase(useHiveSummary(hiveId)?.treatments ?? [], useToday())
  return phase && <Pill icon="pill" tone="warning" label={t(`treatment.phase.${phase}`)} />
}
