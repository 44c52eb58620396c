import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon } from '@/components/ui'
import { colors, radii, space, tones } from '@/constants/theme'
import { fromMetric, unitSymbol } from '@/domain/display/units'
import type { NectarDay } from '@/domain/weather/nectar'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

const UNKNOWN = '—'
// Seven columns must fit a small phone.
const FIT = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 }

function DayColumn({ day }: { day: NectarDay }): ReactElement {
  const { t } = useTranslation()
  const { units, number, weekday } = useFormats()
  const figure = (quantity: 'temperature' | 'speed', value: number | null): string =>
    value === null ? UNKNOWN : number(fromMetric(quantity, value, units), 0)
  const temperature = day.tempC === null ? UNKNOWN : `${figure('temperature', day.tempC)}°`
  const rain = day.precipitationChance === null ? UNKNOWN : `${day.precipitationChance}%`
  const wind = figure('speed', day.windKph)
  const words = [
    weekday(day.date),
    day.good && t('weather.goodDay'),
    t('weather.day', { temperature, rain, wind: `${wind} ${unitSymbol('speed', units)}` }),
  ]
  const color = day.good ? tones.good.text : colors.muted
  return (
    <View
      accessible
      role="img"
      aria-label={words.filter(Boolean).join(', ')}
      style={[styles.column, styles.day, day.good && styles.good]}
    >
      <AppText {...FIT} variant="pill" color={color} style={styles.cell}>
        {weekday(day.date)}
      </AppText>
      <Icon name={day.good ? 'flower' : 'minus'} size={18} color={color} style={styles.cell} />
      {[temperature, rain, wind].map((text, line) => (
        <AppText {...FIT} key={line} variant="caption" color={color} style={styles.cell}>
          {text}
        </AppText>
      ))}
    </View>
  )
}

export function WeekStrip({ days }: { days: readonly NectarDay[] }): ReactElement {
  return (
    <View style={styles.strip}>
      <View style={styles.column}>
        {(['thermometer', 'umbrella-outline', 'weather-windy'] as const).map(name => (
          <Icon key={name} name={name} size={18} color={colors.muted} style={styles.cell} />
        ))}
      </View>
      {days.map(day => (
        <DayColumn key={day.date} day={day} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  column: { alignItems: 'center', justifyContent: 'flex-end', paddingVertical: space.xs },
  day: { flex: 1, borderRadius: radii.card, backgroundColor: colors.fill },
  good: { backgroundColor: tones.good.ground },
  cell: { lineHeight: 26 },
})
