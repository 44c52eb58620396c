import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Icon, type IconName } from '@/components/ui'
import { colors, space } from '@/constants/theme'
import type { Weather } from '@/domain/records/attachments'
import { skyOf, type Sky } from '@/domain/weather/sky'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

export const SKY_ICONS: Record<Sky, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  showers: 'weather-partly-rainy',
  thunder: 'weather-lightning',
}

interface WeatherLineProps {
  weather: Omit<Weather, 'hiveId'>
  /** Where the values come from. */
  note?: string
  variant?: 'body' | 'caption'
}

export function WeatherLine({ weather, note, variant }: WeatherLineProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const sky = skyOf(weather.code)
  const text = t('weather.reading', {
    sky: t(`weather.sky.${sky}`),
    temperature: formats.measure('temperature', weather.tempC),
    wind: formats.measure('speed', weather.windKph),
    humidity: formats.number(weather.humidity, 0),
  })
  return (
    <View style={styles.line}>
      <Icon name={SKY_ICONS[sky]} color={colors.muted} />
      <AppText variant={variant} style={styles.text}>
        {note ? `${text} · ${note}` : text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
})
