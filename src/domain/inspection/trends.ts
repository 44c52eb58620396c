import { liveOfType, type AnyRecord } from '../records/record'
import { healthScore, MITE_ALERT_PER_100, mitesPer100 } from './score'
import { visitsNewestFirst } from './summary'

// About two seasons of visits: more would run together on a phone.
const POINTS_LIMIT = 50

export interface Trend {
  measure: 'score' | 'strength' | 'mites'
  /** Oldest first. */
  points: { time: number; value: number }[]
  low: number
  high: number
  alertAt?: number
}

/** The top of a mite chart: a whole number that leaves the alert line well inside. */
export function miteScale(values: readonly number[]): number {
  return Math.ceil(Math.max(MITE_ALERT_PER_100 * 2, ...values))
}

function pointsOf<T extends { at: string }>(
  newestFirst: readonly T[],
  read: (visit: T) => number | null | undefined,
): Trend['points'] {
  return newestFirst
    .flatMap(visit => {
      const value = read(visit)
      return value == null ? [] : [{ time: Date.parse(visit.at), value }]
    })
    .slice(0, POINTS_LIMIT)
    .reverse()
}

export function trendsOf(history: readonly AnyRecord[]): Trend[] {
  const visits = visitsNewestFirst(history)
  const inspections = liveOfType(visits, 'inspection').map(({ data }) => data)
  const strengths = pointsOf(inspections, ({ strength }) => strength)
  const mites = pointsOf(
    visits.map(({ data }) => data),
    mitesPer100,
  )
  const high = miteScale(mites.map(({ value }) => value))
  return [
    { measure: 'score', points: pointsOf(inspections, healthScore), low: 0, high: 100 },
    { measure: 'strength', points: strengths, low: 1, high: 5 },
    { measure: 'mites', points: mites, low: 0, high, alertAt: MITE_ALERT_PER_100 },
  ]
}
