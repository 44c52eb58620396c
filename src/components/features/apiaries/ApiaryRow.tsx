import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, LinkRow, Row } from '@/components/ui'
import { FLAGS } from '@/domain/inspection/flags'
import { activeHives, worstVisit, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useSummaries } from '@/hooks/useSummaries'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useAge } from '@/hooks/useToday'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'

export function ApiaryRow({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const age = useAge()
  const hives = activeHives(useHiveIndex(), apiary.id)
  const summaries = useSummaries()
  const worst = worstVisit(hives, summaries)
  const flags = FLAGS.filter(flag =>
    hives.some(({ id }) => summaries.get(id)?.flags.includes(flag)),
  )
  return (
    <LinkRow
      title={apiary.data.name}
      detail={t('apiary.hiveCount', { count: hives.length })}
      onPress={() => router.push(`/apiary/${apiary.id}`)}
    >
      {worst && (
        <Row>
          <AppText variant="caption">{t('score.worst')}</AppText>
          <ScoreChip score={worst.score} />
          <AppText variant="caption">{age(worst.at)}</AppText>
          <FlagPills flags={flags} />
        </Row>
      )}
    </LinkRow>
  )
}
