import type { ReactElement, ReactNode } from 'react'
import { AppText, Pill, Row } from '@/components/ui'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useInspectionAge } from '@/hooks/useInspectionAge'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { DraftPill } from './DraftPill'
import { FlagPills } from './FlagPills'
import { ScoreChip } from './ScoreChip'
import { WarningPills } from './WarningPills'

interface HiveStandingProps {
  hive: HiveRecord
  /** More pills for the same line. */
  children?: ReactNode
}

/** A hive's score, never without its age, its flags and its warnings. */
export function HiveStanding({ hive, children }: HiveStandingProps): ReactElement {
  const { t } = useTranslation()
  const summary = useHiveSummary(hive.id)
  const latest = summary?.latest
  const seenAt = latest?.at ?? summary?.inspectedAt
  const age = useInspectionAge(seenAt)
  const active = isActive(hive)
  return (
    <Row>
      {!active && <Pill tone="neutral" label={t(`hive.status.${hive.data.status}`)} />}
      {hive.data.status !== 'dead' && (
        <>
          <ScoreChip score={latest?.score} muted={!active} />
          <AppText variant="caption">{age}</AppText>
        </>
      )}
      {active && summary && <FlagPills flags={summary.flags} />}
      {summary?.signs && <WarningPills hive={hive} />}
      {active && <DraftPill hiveId={hive.id} />}
      {children}
    </Row>
  )
}
