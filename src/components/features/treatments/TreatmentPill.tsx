import type { ReactElement } from 'react'
import { Pill } from '@/components/ui'
import { standingPhase } from '@/domain/treatments/summary'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'

export function TreatmentPill({ hiveId }: { hiveId: string }): ReactElement | null {
  const { t } = useTranslation()
  const phase = standingPhase(useHiveSummary(hiveId)?.treatments ?? [], useToday())
  return phase && <Pill icon="pill" tone="warning" label={t(`treatment.phase.${phase}`)} />
}
