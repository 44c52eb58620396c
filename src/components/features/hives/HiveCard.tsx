import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Card } from '@/components/ui'
import type { HiveRecord } from '@/domain/yards'
import { useYards } from '@/hooks/useLogbook'
import { HiveStanding } from '../scores/HiveStanding'

export function HiveCard({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const { apiaryId, type, queenYear: year } = hive.data
  const apiary = useYards().apiaryById.get(apiaryId)
  const details = [apiary?.data.name, type, year && t('hiveDetail.queenOf', { year })]
  return (
    <Card title={t('score.title')}>
      <HiveStanding hiveId={hive.id} />
      <AppText variant="caption">{details.filter(Boolean).join(' · ')}</AppText>
    </Card>
  )
}
