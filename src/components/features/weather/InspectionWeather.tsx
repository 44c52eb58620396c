import type { ReactElement } from 'react'
import { weatherOf } from '@/domain/attachments/weather'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { SAMPLE_SOURCE } from '@/domain/weather/forecast'
import { usePlace } from '@/hooks/usePlace'
import { useTranslation } from '@/hooks/useTranslation'
import { WeatherLine } from './WeatherLine'

interface InspectionWeatherProps {
  inspection: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

export function InspectionWeather(props: InspectionWeatherProps): ReactElement | null {
  const { t } = useTranslation()
  const place = usePlace(props.inspection.data)
  const weather = weatherOf(props.inspection, props.history, place.id)?.data
  if (!weather) return null
  const note = weather.source === SAMPLE_SOURCE ? t('weather.sample') : weather.source
  return <WeatherLine weather={weather} note={note} variant="caption" />
}
