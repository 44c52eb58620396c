import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg'
import { AppText, Card, Row } from '@/components/ui'
import { colors, fonts, space, tones } from '@/constants/theme'
import { dayOf } from '@/domain/time/days'
import type { Trend } from '@/domain/inspection/trends'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

const HEIGHT = 110
const AXIS_WIDTH = 34
const INSET = space.sm
const THINNEST_BAND = 3

export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const [width, setWidth] = useState(0)
  const { measure, points, start, end, low, high, alertAt, treatments } = trend
  const title = t(measure === 'broodFrames' ? 'inspection.step.broodFrames' : `trend.${measure}`)
  const first = points[0]
  const last = points.at(-1)
  if (!first || !last) {
    return (
      <Card title={title}>
        <AppText variant="caption">{t('trend.noneInPeriod')}</AppText>
      </Card>
    )
  }

  const span = end - start
  const x = (time: number): number =>
    AXIS_WIDTH + (span ? (time - start) / span : 1) * (width - AXIS_WIDTH - INSET)
  const y = (value: number): number =>
    INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET)
  const date = (time: number): string => formats.day(dayOf(time))
  const ends = { first: formats.number(first.value, 2), last: formats.number(last.value, 2) }
  return (
    <Card>
      <Row spread>
        <AppText variant="title">{title}</AppText>
        <AppText variant="title">{ends.last}</AppText>
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('trend.spoken', {
          title,
          from: date(first.time),
          to: date(last.time),
          ...ends,
        })}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {treatments?.map(band => (
              <Rect
                key={band.id}
                x={x(band.start)}
                y={y(high)}
                width={Math.max(THINNEST_BAND, x(band.end) - x(band.start))}
                height={y(low) - y(high)}
                fill={tones.warning.ground}
                stroke={colors.amber}
              />
            ))}
            {[low, alertAt ?? (low + high) / 2, high].map(level => (
              <G key={level}>
                <Line
                  x1={AXIS_WIDTH}
                  x2={width}
                  y1={y(level)}
                  y2={y(level)}
                  stroke={level === alertAt ? colors.error : colors.border}
                  strokeDasharray={level === alertAt ? '6 4' : undefined}
                />
                <Text
                  x={AXIS_WIDTH - INSET}
                  y={y(level) + 4}
                  textAnchor="end"
                  fontSize={12}
                  fontFamily={fonts.regular}
                  fill={colors.muted}
                >
                  {formats.number(level)}
                </Text>
              </G>
            ))}
            <Polyline
              points={points.map(({ time, value }) => `${x(time)},${y(value)}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.map(({ time, value }, index) => (
              <Circle key={index} cx={x(time)} cy={y(value)} r={3} fill={colors.primary} />
            ))}
          </Svg>
        )}
      </View>
      <Row spread>
        <AppText variant="caption">{date(start) === date(end) ? '' : date(start)}</AppText>
        <AppText variant="caption">{date(end)}</AppText>
      </Row>
      {treatments?.map(({ id, product, startAt, endAt }) => (
        <View key={id} style={styles.key}>
          <View style={styles.swatch} />
          <AppText variant="caption" style={styles.product}>
            {product} · {[...new Set([startAt, endAt])].map(day => formats.day(day)).join(' – ')}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', gap: space.sm },
  swatch: {
    width: 12,
    height: 12,
    marginTop: 3,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: tones.warning.ground,
  },
  product: { flex: 1 },
})
