import { forecastSchema, type Forecast, type Coordinates } from '@/domain/weather/forecast'
import { request, type Http } from './http'

/** The week ahead, or with `time` the weather as it was then. */
export function fetchWeather(
  http: Http,
  coordinates: Coordinates,
  time?: number,
): Promise<Forecast> {
  const at = time === undefined ? undefined : new Date(time).toISOString()
  return request(http, forecastSchema, { url: '/weather', params: { ...coordinates, at } })
}
