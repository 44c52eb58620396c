import { addDays, daysBetween } from '../time/days'
import type { Settings } from '../records/settings'
import { hemisphereOf } from '../time/seasons'
import type { ApiaryRecord } from '../hives/hiveIndex'

const USUAL_START = { N: '11-01', S: '05-01' }
const WINTER_DAYS = 90
const HALF_YEAR_DAYS = 183

export interface WinterCountdown {
  date: string
  /** The year of the nearest usual start, so that moving the date keeps the same checklist. */
  season: number
  /** Negative for the 90 days after `date`. */
  daysLeft: number
}

/** 29 February falls on the 28th in other years. */
function inYear(day: string, year: number): string {
  return day.endsWith('02-29') ? addDays(`${year}-03-01`, -1) : `${year}${day.slice(4)}`
}

export function winterCountdown(
  apiary: ApiaryRecord,
  settings: Settings,
  today: string,
): WinterCountdown {
  const usual = USUAL_START[hemisphereOf(apiary.data, settings)]
  const lastYear = Number(today.slice(0, 4)) - 1
  const start = apiary.data.winterDate ?? `${lastYear}-${usual}`
  // The keeper's date comes round in later years, but says nothing of earlier ones.
  let year = Math.max(lastYear, Number(start.slice(0, 4)))
  while (daysBetween(today, inYear(start, year)) < -WINTER_DAYS) year++

  const date = inYear(start, year)
  const drift = daysBetween(`${year}-${usual}`, date)
  const season = Math.abs(drift) > HALF_YEAR_DAYS ? year + Math.sign(drift) : year
  return { date, season, daysLeft: daysBetween(today, date) }
}
