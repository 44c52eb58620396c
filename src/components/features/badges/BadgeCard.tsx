import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Card, Icon, Pill, Row, type IconName } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { BadgeCode, BadgeStanding } from '@/domain/badges/badges'
import { dayOf } from '@/domain/time/days'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

const ICONS: Record<BadgeCode, IconName> = {
  firstInspection: 'clipboard-check-outline',
  regular: 'calendar-check-outline',
  seasoned: 'star-outline',
  growing: 'beehive-outline',
  miteCount: 'magnify',
  thriving: 'heart-outline',
  firstTreatment: 'medical-bag',
  firstHarvest: 'water-outline',
}

export function BadgeCard({ standing }: { standing: BadgeStanding }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { code, earned, earnedAt, reached, goal } = standing
  const earnedText = earnedAt
    ? t('badges.earnedOn', { date: formats.day(dayOf(earnedAt)) })
    : t('badges.earned')
  return (
    <Card style={styles.card}>
      <Icon name={ICONS[code]} size={28} color={earned ? colors.primary : colors.outline} />
      <View style={styles.text}>
        <AppText variant="title">{t(`badges.${code}.name`)}</AppText>
        <AppText variant="caption">{t(`badges.${code}.how`, { count: goal })}</AppText>
        <Row>
          {earned ? (
            <Pill tone="good" icon="check" label={earnedText} />
          ) : (
            <Pill tone="neutral" label={t('plan.meter.reading', { used: reached, limit: goal })} />
          )}
        </Row>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1, gap: space.xs },
})
