import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Card, Row } from '@/components/ui'
import { standingFlags } from '@/domain/inspection/flags'
import { healthScore, mitesPer100 } from '@/domain/inspection/score'
import type { RecordOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'
import { SyncBadge } from '../sync/SyncBadge'

export function InspectionRow({ record }: { record: RecordOf<'inspection'> }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { data } = record
  const mites = mitesPer100(data)
  const unsure = data.queenStatus === 'not_seen' && data.queenAnswer === 'unsure'
  const findings = [
    t(`queenStatus.${unsure ? 'unsure' : data.queenStatus}`),
    `${t('rating.temperament.name')} ${data.temperament}`,
    `${t('rating.strength.name')} ${data.strength}`,
    mites !== null && t('mites.per100', { value: formats.number(mites, 2) }),
  ]
  return (
    <Card title={formats.moment(data.at)}>
      <Row>
        <ScoreChip score={healthScore(data)} />
        <FlagPills flags={standingFlags([data])} />
        <SyncBadge record={record} />
      </Row>
      <AppText variant="caption">{findings.filter(Boolean).join(' · ')}</AppText>
      {data.notes ? <AppText>{data.notes}</AppText> : null}
    </Card>
  )
}
