import { forecastSchema, type Forecast, type Place } from '@/domain/weather/forecast'
import { request, type Http } from './http'

/** The week ahead, or with `time` the weather as it was then. */
export function fetchWeather(http: Http, place: Place, time?: number): Promise<Forecast> {
  const at = time === undefined ? undefined : new Date(time).toISOString()
  return request(http, forecastSchema, { url: '/weather', params: { ...place, at } })
}
