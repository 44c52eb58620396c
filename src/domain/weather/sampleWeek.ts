import { addDays } from '../time/days'
import { emptyForecast, SAMPLE_SOURCE, type Forecast } from './forecast'
import { skyOf } from './sky'

const WEEK = [
  { tempC: 22, precipitationChance: 10, windKph: 12 },
  { tempC: 24, precipitationChance: 5, windKph: 9 },
  { tempC: 19, precipitationChance: 65, windKph: 22 },
  { tempC: 16, precipitationChance: 80, windKph: 31 },
  { tempC: 20, precipitationChance: 25, windKph: 17 },
  { tempC: 23, precipitationChance: 15, windKph: 11 },
  { tempC: 21, precipitationChance: 45, windKph: 14 },
]

/** A made-up week, for the demo and the stand-in server. */
export function sampleWeek(now: number): Forecast {
  const forecast = emptyForecast(SAMPLE_SOURCE, now)
  const observedAt = forecast.fetchedAt
  const sky = { code: 1, summary: skyOf(1) }
  return {
    ...forecast,
    weather: { tempC: 21, humidity: 55, windKph: 10, ...sky, source: SAMPLE_SOURCE, observedAt },
    days: WEEK.map((day, index) => ({ date: addDays(observedAt.slice(0, 10), index), ...day })),
  }
}
