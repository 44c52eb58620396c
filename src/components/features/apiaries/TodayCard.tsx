import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText, Card, Icon } from '@/components/ui'
import { space, tones } from '@/constants/theme'
import type { DayPlan } from '@/domain/apiaries/dayPlan'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { knowsEveryHive } from '@/services/logbook/logbookState'
import { NextVisit } from './NextVisit'
import { ResumeRound, useLeftRound } from './ResumeRound'
import { TodayLines } from './TodayLines'

export function TodayCard({ plan }: { plan: DayPlan }): ReactElement | null {
  const { t } = useTranslation()
  const round = useLeftRound()
  // Half an account would name the wrong apiary.
  const isComplete = useLogbook(knowsEveryHive)
  if (!round && !isComplete) return null
  if (!round && !plan.next && plan.due.length + plan.attention.length === 0) {
    return (
      <Card style={styles.quiet}>
        <Icon name="check-circle-outline" color={tones.good.text} />
        <AppText style={styles.text}>{t('today.nothing')}</AppText>
      </Card>
    )
  }
  // The keeper is there already.
  const next = plan.next?.id === round?.apiaryId ? undefined : plan.next
  return (
    <Card title={t('age.today')} style={styles.card}>
      {round && <ResumeRound round={round} />}
      {isComplete && next && <NextVisit apiary={next} />}
      {isComplete && <TodayLines plan={plan} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  quiet: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  text: { flex: 1 },
})
