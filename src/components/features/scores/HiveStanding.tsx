import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Row } from '@/components/ui'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useAge } from '@/hooks/useToday'
import { FlagPills } from './FlagPills'
import { ScoreChip } from './ScoreChip'

interface HiveStandingProps {
  hiveId: string
  /** More pills for the same line. */
  children?: ReactNode
}

/** A hive's score, never without its age and its flags. */
export function HiveStanding({ hiveId, children }: HiveStandingProps): ReactElement {
  const { t } = useTranslation()
  const age = useAge()
  const summary = useHiveSummary(hiveId)
  const latest = summary?.latest
  return (
    <Row>
      <ScoreChip score={latest?.score} />
      <AppText variant="caption">{latest ? age(latest.at) : t('age.never')}</AppText>
      {summary && <FlagPills flags={summary.flags} />}
      {children}
    </Row>
  )
}
