import type { ReactElement } from 'react'
import { Row } from '@/components/ui'
import { standingFlags } from '@/domain/inspection/flags'
import { healthScore } from '@/domain/inspection/score'
import type { RecordOf } from '@/domain/records/record'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'
import { SyncBadge } from '../sync/SyncBadge'

export function InspectionStanding({ record }: { record: RecordOf<'inspection'> }): ReactElement {
  const score = healthScore(record.data)
  return (
    <Row>
      {score !== null && <ScoreChip score={score} />}
      <FlagPills flags={standingFlags([record.data])} />
      <SyncBadge record={record} />
    </Row>
  )
}
