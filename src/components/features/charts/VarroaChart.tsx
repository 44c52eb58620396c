import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { AppText, Card, Pressable, Row } from '@/components/ui'
import { colors, sizes } from '@/constants/theme'
import type { MiteReading } from '@/domain/inspection/board'
import { MITE_ALERT_PER_100 } from '@/domain/inspection/score'
import { miteScale } from '@/domain/inspection/trends'
import { useFormats } from '@/hooks/useFormats'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { listed, unbroken } from '@/lib/timelineText'
import { knowsEveryHive } from '@/services/logbook/logbookState'

const BARS_LIMIT = 8
const TRACK = { height: 20, bar: 10 }

/** `readings` come highest first. */
export function VarroaChart({
  readings,
}: {
  readings: readonly MiteReading[]
}): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const age = useAge()
  const { apiaryById } = useHiveIndex()
  if (!useLogbook(knowsEveryHive) && readings.length === 0) return null
  const shown = readings.slice(0, BARS_LIMIT)
  const scale = miteScale(shown.map(({ per100 }) => per100))
  const across = (per100: number): string => `${(per100 * 100) / scale}%`
  const bar = { y: (TRACK.height - TRACK.bar) / 2, height: TRACK.bar, rx: 3 }
  const line = across(MITE_ALERT_PER_100)
  return (
    <Card title={t('health.varroa')}>
      <AppText variant="caption">
        {t(shown.length > 0 ? 'health.varroaKey' : 'health.varroaNone', {
          limit: MITE_ALERT_PER_100,
        })}
      </AppText>
      {shown.map(({ hive: { id, data }, at, per100 }) => {
        const label = listed([
          data.name,
          apiaryById.get(data.apiaryId)?.data.name,
          unbroken(age(at)),
        ])
        const value = formats.number(per100, 2)
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={`${label} · ${t('mites.per100', { value })}`}
            onPress={() => router.push(`/hive/${id}`)}
            style={({ pressed }) => [styles.reading, pressed && styles.pressed]}
          >
            <Row spread>
              <AppText variant="caption" color={colors.ink} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="title">{value}</AppText>
            </Row>
            <Svg width="100%" height={TRACK.height}>
              <Rect {...bar} width="100%" fill={colors.fill} />
              <Rect
                {...bar}
                width={across(per100)}
                fill={per100 >= MITE_ALERT_PER_100 ? colors.error : colors.primary}
              />
              <Line
                x1={line}
                x2={line}
                y1={0}
                y2={TRACK.height}
                stroke={colors.ink}
                strokeWidth={2}
              />
            </Svg>
          </Pressable>
        )
      })}
      {readings.length > shown.length && (
        <AppText variant="caption">
          {t('health.varroaHighest', {
            shown: shown.length,
            total: formats.number(readings.length),
          })}
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  reading: { minHeight: sizes.touch },
  pressed: { opacity: 0.6 },
  label: { flex: 1 },
})
