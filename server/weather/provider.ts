import type { Forecast, Place } from '@/domain/weather/forecast'

/** Both reject if the provider failed, and give an empty forecast where it has no data. */
export interface WeatherProvider {
  week(place: Place): Promise<Forecast>
  /** `hour` is the start of an hour, in milliseconds. */
  hour(place: Place, hour: number): Promise<Forecast>
}
