import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, LinkRow, Pill, Row } from '@/components/ui'
import { colors } from '@/constants/theme'
import { FLAGS } from '@/domain/inspection/flags'
import { activeHives, worstVisit, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { concernsOf, WARNING_KINDS } from '@/domain/search/concerns'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useOutlook } from '@/hooks/useWarnings'
import { concernName } from '@/lib/concernText'
import { FlagPills } from '../scores/FlagPills'
import { ScoreChip } from '../scores/ScoreChip'
import { WARNING_ICONS } from '../scores/WarningPills'
import { useVisitTexts } from './useVisitTexts'

export function ApiaryRow({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const age = useAge()
  const outlook = useOutlook()
  const { bring, lastVisit, when } = useVisitTexts(apiary.id)
  const hives = activeHives(outlook.hiveIndex, apiary.id)
  const worst = worstVisit(hives, outlook.summaries)
  const concerns = new Set(hives.flatMap(hive => concernsOf(hive, outlook)))
  const count = t('apiary.hiveCount', { count: hives.length })
  return (
    <LinkRow
      title={apiary.data.name}
      detail={hives.length > 0 && lastVisit ? `${count} · ${lastVisit}` : count}
      onPress={() => router.push(`/apiary/${apiary.id}`)}
    >
      {bring ? <AppText color={colors.primaryDeep}>{bring}</AppText> : null}
      {(worst || concerns.size > 0) && (
        <Row>
          {worst && (
            <>
              <AppText variant="caption">{t('score.worst')}</AppText>
              <ScoreChip score={worst.score} />
              {age(worst.at) !== when && <AppText variant="caption">{age(worst.at)}</AppText>}
            </>
          )}
          <FlagPills flags={FLAGS.filter(flag => concerns.has(flag))} />
          {WARNING_KINDS.filter(kind => concerns.has(kind)).map(kind => (
            <Pill
              key={kind}
              tone="warning"
              icon={WARNING_ICONS[kind]}
              label={concernName(kind, t)}
            />
          ))}
        </Row>
      )}
    </LinkRow>
  )
}
