import { addDays, dayOf } from '../time/days'
import type { InspectionSummary } from '../inspection/summary'
import type { Hemisphere } from '../time/seasons'
import type { HiveRecord } from '../hives/hiveIndex'

const LONGEST_GAP_DAYS = 9
const DAYS_BETWEEN_ALERTS = 7
const PEAK = { N: ['04-01', '06-30'], S: ['10-01', '12-31'] } as const

/** `day` if it is in peak season, else the first day of the next. */
export function firstPeakDay(day: string, hemisphere: Hemisphere): string {
  const [opens, closes] = PEAK[hemisphere]
  const year = Number(day.slice(0, 4))
  if (day.slice(5) < opens) return `${year}-${opens}`
  return day.slice(5) > closes ? `${year + 1}-${opens}` : day
}

interface SwarmCase {
  hive: HiveRecord
  summary: Pick<InspectionSummary, 'inspectedAt' | 'flags'> | undefined
  hemisphere: Hemisphere
  /** The day of this hive's last alert. */
  alertedOn?: string
}

/** The first alert on or after `from`, if nothing is recorded before then. */
export function nextSwarmAlert(
  { hive, summary, hemisphere, alertedOn }: SwarmCase,
  from: string,
): { day: string; topic: 'swarmCells' | 'swarmCheck' } | null {
  if (hive.data.status !== 'active') return null
  const hasCells = summary?.flags.includes('swarmCells')
  const lastSeen = summary?.inspectedAt ?? hive.data.createdAt ?? hive.updatedAt
  const risky = hasCells ? from : addDays(dayOf(lastSeen), LONGEST_GAP_DAYS + 1)
  const allowed = alertedOn ? addDays(alertedOn, DAYS_BETWEEN_ALERTS) : from
  const earliest = [risky, allowed].reduce((a, b) => (a > b ? a : b), from)
  return { day: firstPeakDay(earliest, hemisphere), topic: hasCells ? 'swarmCells' : 'swarmCheck' }
}

/** Days by hive: of its last alert, and of the one that is scheduled. */
export interface SwarmAlertLog {
  alerted: Record<string, string>
  scheduled: Record<string, string>
}

/** A notification fires with the app closed, so one scheduled before `from` counts as sent. */
export function lastAlerts(
  { alerted, scheduled }: SwarmAlertLog,
  from: string,
): Record<string, string> {
  const fired = Object.entries(scheduled).filter(([, day]) => day < from)
  const oldest = addDays(from, -DAYS_BETWEEN_ALERTS)
  return Object.fromEntries(
    [...Object.entries(alerted), ...fired].filter(([, day]) => day > oldest),
  )
}
