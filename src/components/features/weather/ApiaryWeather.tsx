import { Link } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, Pill, Row, SheetLine } from '@/components/ui'
import { colors, sizes, typeScale } from '@/constants/theme'
import { coordinatesOf, SAMPLE_SOURCE, type Coordinates } from '@/domain/weather/forecast'
import { nectarOutlook } from '@/domain/weather/nectar'
import { skyOf } from '@/domain/weather/sky'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useForecast } from '@/hooks/useForecast'
import { useFormats } from '@/hooks/useFormats'
import { useSettings } from '@/hooks/useSettings'
import { useAge } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { SKY_ICONS, WeatherLine } from './WeatherLine'
import { WeekStrip } from './WeekStrip'

// The data's licence asks for this link wherever it is shown.
const CREDIT_URL = 'https://open-meteo.com/'

function Credit({ source, short }: { source: string | null; short?: boolean }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={short ? styles.aside : styles.below}>
      {source === SAMPLE_SOURCE ? (
        <Pill tone="warning" label={t(short ? 'weather.sampleShort' : 'weather.sample')} />
      ) : (
        <Link href={CREDIT_URL} target="_blank" rel="noopener" style={styles.link}>
          {short ? source : t('weather.credit', { source })}
        </Link>
      )}
    </View>
  )
}

function LocalForecast({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const age = useAge()
  const { forecast, status, now } = useForecast(coordinates)
  if (status === 'loading') return <AppText variant="caption">{t('weather.loading')}</AppText>
  if (!forecast) return <AppText variant="caption">{t('weather.failed')}</AppText>
  const { weather, source, fetchedAt } = forecast
  if (!weather && forecast.days.length === 0) {
    return <AppText variant="caption">{t('weather.unavailable')}</AppText>
  }

  const { days, goodDays, flowLikely } = nectarOutlook(forecast, now)
  const flow = flowLikely !== null && t(flowLikely ? 'weather.flowLikely' : 'weather.flowUnlikely')
  const isKept = status === 'kept'
  // A kept reading must not pass for the weather now.
  const current = isKept ? null : weather
  const line = [
    current && formats.measure('temperature', current.tempC),
    flow || t('weather.week'),
    isKept && age(fetchedAt),
  ]
  return (
    <Row spread>
      <SheetLine
        icon={current ? SKY_ICONS[skyOf(current.code)] : 'history'}
        title={t('weather.week')}
        text={line.filter(Boolean).join(' · ')}
      >
        {isKept && (
          <AppText variant="caption">
            {t('weather.kept', { moment: formats.moment(fetchedAt), age: age(fetchedAt) })}
          </AppText>
        )}
        {weather && <WeatherLine weather={weather} />}
        {days.length > 0 && <WeekStrip days={days} />}
        {flow ? (
          <Row>
            <Pill icon="flower" tone={flowLikely ? 'good' : 'neutral'} label={flow} />
            <AppText variant="caption">
              {t('weather.goodDays', { good: goodDays, total: days.length })}
            </AppText>
          </Row>
        ) : (
          <AppText variant="caption">{t('weather.tooOld')}</AppText>
        )}
        <Credit source={source} />
      </SheetLine>
      <Credit short source={source} />
    </Row>
  )
}

export function ApiaryWeather({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const coordinates = coordinatesOf(apiary.data)
  const guessed = (useSettings().hemisphere ?? 'auto') === 'auto'
  return (
    <View style={styles.line}>
      {coordinates ? (
        <LocalForecast coordinates={coordinates} />
      ) : (
        <AppText variant="caption">
          {t('weather.noLocation')}
          {guessed && ` ${t('weather.northAssumed')}`}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // As high without a forecast as with one, so that its arrival moves no hive under a finger.
  line: { minHeight: sizes.touch, justifyContent: 'center' },
  aside: { maxWidth: '36%' },
  below: { alignSelf: 'flex-start' },
  link: {
    ...typeScale.caption,
    color: colors.primary,
    paddingVertical: (sizes.touch - typeScale.caption.lineHeight) / 2,
  },
})
