import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg'
import { AppText, Card, Row } from '@/components/ui'
import { colors, fonts, space } from '@/constants/theme'
import { dayOf } from '@/domain/time/days'
import type { Trend } from '@/domain/inspection/trends'
import { useFormats } from '@/hooks/useFormats'

const HEIGHT = 110
const AXIS_WIDTH = 34
const INSET = space.sm

export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const [width, setWidth] = useState(0)
  const { points, low, high, alertAt } = trend
  const title = t(`trend.${trend.measure}`)
  const first = points[0]
  const last = points.at(-1)
  if (!first || !last) {
    return (
      <Card title={title}>
        <AppText variant="caption">{t('trend.none')}</AppText>
      </Card>
    )
  }

  const span = last.time - first.time
  const x = (time: number): number =>
    AXIS_WIDTH + (span ? (time - first.time) / span : 1) * (width - AXIS_WIDTH - INSET)
  const y = (value: number): number =>
    INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET)
  const from = formats.day(dayOf(first.time))
  const to = formats.day(dayOf(last.time))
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
        aria-label={t('trend.spoken', { title, from, to, ...ends })}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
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
        <AppText variant="caption">{from === to ? '' : from}</AppText>
        <AppText variant="caption">{to}</AppText>
      </Row>
    </Card>
  )
}
