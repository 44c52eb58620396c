import { addDays } from '../time/days'
import type { Forecast, ForecastDay } from './forecast'

const GOOD_DAYS_FOR_FLOW = 3

export interface NectarOutlook {
  /** Today and the six days after it, as far as the forecast reaches. */
  days: { date: string; good: boolean }[]
  goodDays: number
  flowLikely: boolean
}

function isGoodDay({ tempC, precipitationChance, windKph }: ForecastDay): boolean {
  if (tempC === null || precipitationChance === null || windKph === null) return false
  return tempC >= 18 && tempC <= 32 && precipitationChance < 40 && windKph < 25
}

/** "Today" is the apiary's, which may not be the device's. */
export function nectarOutlook(
  forecast: Pick<Forecast, 'days' | 'utcOffsetSeconds'>,
  now: number,
): NectarOutlook {
  const today = new Date(now + forecast.utcOffsetSeconds * 1000).toISOString().slice(0, 10)
  const days = forecast.days
    .filter(({ date }) => date >= today && date <= addDays(today, 6))
    .map(day => ({ date: day.date, good: isGoodDay(day) }))
  const goodDays = days.filter(({ good }) => good).length
  return { days, goodDays, flowLikely: goodDays >= GOOD_DAYS_FOR_FLOW }
}
