import type { Inspection } from '../records/inspection'
import type { AnyRecord } from '../records/record'
import { healthScore, MITE_ALERT_PER_100, mitesPer100 } from './score'
import { inspectionsNewestFirst } from './summary'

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

export function trendsOf(history: readonly AnyRecord[]): Trend[] {
  const inspections = inspectionsNewestFirst(history)
  const pointsOf = (read: (inspection: Inspection) => number | null): Trend['points'] =>
    inspections
      .flatMap(({ data }) => {
        const value = read(data)
        return value === null ? [] : [{ time: Date.parse(data.at), value }]
      })
      .slice(0, POINTS_LIMIT)
      .reverse()
  const mites = pointsOf(mitesPer100)
  const high = miteScale(mites.map(({ value }) => value))
  return [
    { measure: 'score', points: pointsOf(healthScore), low: 0, high: 100 },
    { measure: 'strength', points: pointsOf(({ strength }) => strength), low: 1, high: 5 },
    { measure: 'mites', points: mites, low: 0, high, alertAt: MITE_ALERT_PER_100 },
  ]
}
