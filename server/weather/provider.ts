import type { Forecast, Coordinates } from '@/domain/weather/forecast'

/** Both reject if the provider failed, and give an empty forecast where it has no data. */
export interface WeatherProvider {
  week(coordinates: Coordinates): Promise<Forecast>
  /** `hour` is the start of an hour, in milliseconds. */
  hour(coordinates: Coordinates, hour: number): Promise<Forecast>
}
