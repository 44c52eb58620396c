import { Link } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText, Card, Pill, Row } from '@/components/ui'
import { colors, sizes, space, typeScale } from '@/constants/theme'
import { coordinatesOf, SAMPLE_SOURCE, type Coordinates } from '@/domain/weather/forecast'
import { nectarOutlook } from '@/domain/weather/nectar'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useForecast } from '@/hooks/useForecast'
import { useFormats } from '@/hooks/useFormats'
import { useSettings } from '@/hooks/useSettings'
import { useAge } from '@/hooks/useToday'
import { WeatherLine } from './WeatherLine'

// The data's licence asks for this link wherever it is shown.
const CREDIT_URL = 'https://open-meteo.com/'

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
  return (
    <>
      {status === 'kept' && (
        <AppText variant="caption">
          {t('weather.kept', { moment: formats.moment(fetchedAt), age: age(fetchedAt) })}
        </AppText>
      )}
      {weather && <WeatherLine weather={weather} />}
      {flowLikely === null ? (
        <AppText variant="caption">{t('weather.tooOld')}</AppText>
      ) : (
        <Row>
          <Pill
            icon="flower-outline"
            tone={flowLikely ? 'good' : 'neutral'}
            label={t(flowLikely ? 'weather.flowLikely' : 'weather.flowUnlikely')}
          />
          <AppText variant="caption">
            {t('weather.goodDays', { good: goodDays, total: days.length })}
          </AppText>
        </Row>
      )}
      {source === SAMPLE_SOURCE ? (
        <Row>
          <Pill tone="warning" label={t('weather.sample')} />
        </Row>
      ) : (
        <Link href={CREDIT_URL} target="_blank" rel="noopener" style={styles.credit}>
          {t('weather.credit', { source })}
        </Link>
      )}
    </>
  )
}

export function ApiaryWeather({ apiary }: { apiary: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const coordinates = coordinatesOf(apiary.data)
  const guessed = (useSettings().hemisphere ?? 'auto') === 'auto'
  return (
    <Card>
      {coordinates ? (
        <LocalForecast coordinates={coordinates} />
      ) : (
        <AppText variant="caption">
          {t('weather.noLocation')}
          {guessed && ` ${t('weather.northAssumed')}`}
        </AppText>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  // A thumb's height to tap, of which only the text takes room.
  credit: {
    ...typeScale.caption,
    color: colors.primary,
    alignSelf: 'flex-start',
    paddingVertical: (sizes.touch - typeScale.caption.lineHeight) / 2,
    marginVertical: -space.md,
  },
})
