import { addDays } from '../time/days'
import type { Forecast, ForecastDay } from './forecast'

const OUTLOOK_DAYS = 7
const GOOD_DAYS_FOR_FLOW = 3

export type NectarDay = ForecastDay & { good: boolean }

export interface NectarOutlook {
  /** Today and the six days after it, as far as the forecast reaches. */
  days: NectarDay[]
  goodDays: number
  /** Null when the days that an old forecast does not reach could decide it. */
  flowLikely: boolean | null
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
    .filter(({ date }) => date >= today && date <= addDays(today, OUTLOOK_DAYS - 1))
    .map(day => ({ ...day, good: isGoodDay(day) }))
  const goodDays = days.filter(({ good }) => good).length
  const flowLikely = goodDays >= GOOD_DAYS_FOR_FLOW
  const isPossible = goodDays + OUTLOOK_DAYS - days.length >= GOOD_DAYS_FOR_FLOW
  return { days, goodDays, flowLikely: flowLikely === isPossible ? flowLikely : null }
}
