import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, Pill, Pressable, Row } from '@/components/ui'
import { colors, space, tones } from '@/constants/theme'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { healthScore, scoreDirection } from '@/domain/inspection/score'
import type { VisitRecord } from '@/domain/inspection/summary'
import { liveOfType } from '@/domain/records/record'
import { dayOf } from '@/domain/time/days'
import { ofPresentColony } from '@/domain/work/colony'
import { useInspectionAge } from '@/hooks/useInspectionAge'
import { useHiveIndex, useHiveSummary } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { useWarnings } from '@/hooks/useWarnings'
import { listed } from '@/lib/timelineText'
import { cardStyles } from '../hives/cardStyles'
import { TreatmentPill } from '../treatments/TreatmentPill'
import { DraftPill } from './DraftPill'
import { FlagPills } from './FlagPills'
import { ScoreChip } from './ScoreChip'
import { ScoreSheet } from './ScoreSheet'
import { WarningPills } from './WarningPills'

const DIRECTION_COLOURS = { up: tones.good.text, down: tones.bad.text, neutral: colors.muted }

function Direction(props: { hive: HiveRecord; from: number; to: number }): ReactElement {
  const { hive, from, to } = props
  const { t } = useTranslation()
  const isWeakening = useWarnings(hive).some(({ kind }) => kind === 'weakening')
  const direction = scoreDirection(from, to, isWeakening)
  if (!direction) {
    return (
      <AppText variant="caption">
        {t('common.pair', { name: t('inspection.lastTime'), value: from })}
      </AppText>
    )
  }
  const color = DIRECTION_COLOURS[direction]
  return (
    <View style={styles.direction}>
      <Icon name={`trending-${direction}`} size={18} color={color} />
      <AppText variant="caption" color={color} style={cardStyles.label}>
        {t(`score.direction.${direction}`, { score: from })}
      </AppText>
    </View>
  )
}

interface ScoreHeadProps {
  hive: HiveRecord
  /** Newest first. */
  visits: readonly VisitRecord[]
}

/** The score, its direction, flags and warnings. A tap anywhere on them explains them. */
export function ScoreHead({ hive, visits }: ScoreHeadProps): ReactElement {
  const { t } = useTranslation()
  const [explaining, setExplaining] = useState(false)
  const summary = useHiveSummary(hive.id)
  const apiary = useHiveIndex().apiaryById.get(hive.data.apiaryId)
  const active = isActive(hive)
  const latest = hive.data.status === 'dead' ? null : summary?.latest
  const seenAt = latest?.at ?? summary?.inspectedAt
  const age = useInspectionAge(seenAt)
  // The card gives that visit's age already.
  const isOfLastVisit = seenAt && dayOf(seenAt) === dayOf(summary?.lastVisitAt ?? seenAt)
  const colony = latest ? ofPresentColony(visits, summary?.work.emptiedAt) : []
  const [scored, before] = liveOfType(colony, 'inspection').filter(
    ({ data }) => healthScore(data) !== null,
  )
  const previous = before && healthScore(before.data)
  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('score.about')}
        onPress={() => setExplaining(true)}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && cardStyles.pressed]}
      />
      <View style={styles.head}>
        <Row spread>
          <ScoreChip size="large" score={latest?.score} muted={!active} />
          <View style={styles.words}>
            <AppText variant="title">{t('score.title')}</AppText>
            <View style={styles.since}>
              {latest && previous != null && (
                <Direction hive={hive} from={previous} to={latest.score} />
              )}
              {!isOfLastVisit && <AppText variant="caption">{age}</AppText>}
            </View>
            <AppText variant="caption">{listed([apiary?.data.name, hive.data.type])}</AppText>
          </View>
          <Icon name="chevron-right" color={colors.outline} style={styles.chevron} />
        </Row>
        <Row>
          {!active && <Pill tone="neutral" label={t(`hive.status.${hive.data.status}`)} />}
          {active && summary && <FlagPills flags={summary.flags} />}
          <WarningPills hive={hive} />
          <TreatmentPill hiveId={hive.id} />
          {active && <DraftPill hiveId={hive.id} />}
        </Row>
      </View>
      {explaining && (
        <ScoreSheet hive={hive} scored={scored?.data} onClose={() => setExplaining(false)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { padding: space.md, paddingBottom: space.sm, gap: space.sm, pointerEvents: 'none' },
  words: { flex: 1 },
  since: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  direction: { flexDirection: 'row', gap: space.xs },
  chevron: { marginLeft: -space.md, marginRight: -space.xs },
})
