import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Pressable } from '@/components/ui'
import { colors } from '@/constants/theme'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import type { VisitRecord } from '@/domain/inspection/summary'
import { lastVisit } from '@/domain/inspection/timeline'
import { queenFinding } from '@/domain/records/inspection'
import { dayOf } from '@/domain/time/days'
import { isOfPastColony } from '@/domain/work/colony'
import { useHiveSummary } from '@/hooks/useLogbook'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useWorkText } from '@/hooks/useWorkText'
import { listed } from '@/lib/timelineText'
import { cardStyles } from './cardStyles'

interface LastVisitProps {
  hive: HiveRecord
  /** Newest first, and empty while the history loads. */
  visits: readonly VisitRecord[]
}

export function LastVisit({ hive, visits }: LastVisitProps): ReactElement | null {
  const { t } = useTranslation()
  const age = useAge()
  const text = useWorkText()
  const { inspectedAt, lastVisitAt, lastNote, work } = useHiveSummary(hive.id) ?? {}
  if (isActive(hive) && isOfPastColony(lastVisitAt, work)) return null
  const { inspection, actions } = lastVisit(visits)
  const first = inspection ?? actions[0]
  // Holds its place, so that the jobs do not move under a finger.
  if (!first) return inspectedAt ? <View style={[cardStyles.part, styles.visit]} /> : null

  const { temperament, strength, eggsSeen } = inspection?.data ?? {}
  const queen = inspection && queenFinding(inspection.data)
  const seen = listed([
    queen && t(`queenStatus.${queen}`),
    eggsSeen && queen !== 'eggs_only' && t('queenStatus.eggs_only'),
    temperament && `${t('rating.temperament.name')} ${temperament}`,
    strength && `${t('rating.strength.name')} ${strength}`,
  ])
  const done = listed(actions.map(({ data }) => data.kind !== 'note' && text.action(data)))
  return (
    <Pressable
      role="button"
      onPress={() =>
        router.push(`/hive/${hive.id}/${inspection ? 'inspection' : 'work'}/${first.id}`)
      }
      style={({ pressed }) => [cardStyles.part, styles.visit, pressed && cardStyles.pressed]}
    >
      <AppText variant="caption" style={cardStyles.label}>
        {t('common.pair', { name: t('hiveCard.lastVisit'), value: age(first.data.at) })}
      </AppText>
      {seen ? <AppText style={styles.text}>{seen}</AppText> : null}
      {done ? (
        <AppText style={styles.text}>
          {t('common.pair', { name: t('quickLog.work'), value: done })}
        </AppText>
      ) : null}
      {lastNote && dayOf(lastNote.at) === dayOf(first.data.at) && (
        <AppText variant="caption">“{lastNote.text}”</AppText>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  visit: { minHeight: 55 },
  text: { fontSize: 14, lineHeight: 20, color: colors.ink },
})
