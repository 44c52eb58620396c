import { liveOfType, type AnyRecord } from '../records/record'
import { addDays, dayOf } from '../time/days'
import { seasonOf, type Hemisphere } from '../time/seasons'
import { healthScore, MITE_ALERT_PER_100, mitesPer100 } from './score'
import { visitsNewestFirst } from './summary'

const LEAST_FRAMES = 10

/** Its first and last day. Without a `season`, it is the last twelve months. */
export interface Period {
  season?: string
  from: string
  to: string
}

export interface Trend {
  measure: 'score' | 'strength' | 'broodFrames' | 'mites'
  /** Oldest first. */
  points: { time: number; value: number }[]
  /** The ends of the time axis, which all of a period's charts share. */
  start: number
  end: number
  low: number
  high: number
  alertAt?: number
  treatments?: Band[]
}

/** A treatment. Its `start` and `end` are cut to the period, and its days are not. */
interface Band {
  id: string
  product: string
  startAt: string
  endAt: string
  start: number
  end: number
}

/** The top of a mite chart: a whole number that leaves the alert line well inside. */
export function miteScale(values: readonly number[]): number {
  return Math.ceil(Math.max(MITE_ALERT_PER_100 * 2, ...values))
}

/** The periods that have an inspection or a mite count, the latest first. */
export function trendPeriods(
  history: readonly AnyRecord[],
  today: string,
  hemisphere: Hemisphere,
): Period[] {
  const days = visitsNewestFirst(history)
    .filter(({ type, data }) => type === 'inspection' || data.miteCount != null)
    .map(({ data }) => dayOf(data.at))
  const seasons = [...new Set(days.map(day => seasonOf(day, hemisphere)))].map(season => {
    const year = Number(season.slice(0, 4))
    const opening = hemisphere === 'N' ? '01-01' : '07-01'
    const last = addDays(`${year + 1}-${opening}`, -1)
    return { season, from: `${year}-${opening}`, to: last < today ? last : today }
  })
  const from = addDays(today, -365)
  return days.some(day => day >= from) ? [{ from, to: today }, ...seasons] : seasons
}

export function trendsOf(history: readonly AnyRecord[], { from, to }: Period): Trend[] {
  const [opens, closes] = [Date.parse(`${from}T00:00`), Date.parse(`${to}T23:59:59.999`)]
  function pointsOf<T extends { at: string }>(
    records: readonly { data: T }[],
    read: (visit: T) => number | null | undefined,
  ): Trend['points'] {
    return records.flatMap(({ data }) => {
      const [time, value] = [Date.parse(data.at), read(data)]
      return value == null || time < opens || time > closes ? [] : [{ time, value }]
    })
  }
  const visits = visitsNewestFirst(history).reverse()
  const inspections = liveOfType(visits, 'inspection')
  const scores = pointsOf(inspections, healthScore)
  const strengths = pointsOf(inspections, ({ strength }) => strength)
  const frames = pointsOf(inspections, ({ broodFrames }) => broodFrames)
  const mites = pointsOf<(typeof visits)[number]['data']>(visits, mitesPer100)
  const treatments = liveOfType(history, 'treatment')
    .map(({ id, data: { product, startAt, endAt } }) => ({
      id,
      product,
      startAt,
      endAt,
      start: Math.max(opens, Date.parse(`${startAt}T00:00`)),
      end: Math.min(closes, Date.parse(`${endAt}T23:59`)),
    }))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start)

  const times = [
    ...[...scores, ...frames, ...mites].map(({ time }) => time),
    ...(mites.length > 0 ? treatments.flatMap(({ start, end }) => [start, end]) : []),
  ]
  const axis = { start: Math.min(...times), end: Math.max(...times), low: 0 }
  const mostFrames = Math.max(LEAST_FRAMES, ...frames.map(({ value }) => value))
  const high = miteScale(mites.map(({ value }) => value))
  return [
    { ...axis, measure: 'score', points: scores, high: 100 },
    { ...axis, measure: 'strength', points: strengths, low: 1, high: 5 },
    { ...axis, measure: 'broodFrames', points: frames, high: 2 * Math.ceil(mostFrames / 2) },
    { ...axis, measure: 'mites', points: mites, high, alertAt: MITE_ALERT_PER_100, treatments },
  ]
}
