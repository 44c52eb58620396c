import { mitesPer100 } from '../inspection/score'
import { visitsNewestFirst, type InspectionSummary } from '../inspection/summary'
import { queenEvidence, type Inspection } from '../records/inspection'
import { liveOfType, type AnyRecord } from '../records/record'
import type { Action } from '../records/work'
import { dayOf, daysBetween } from '../time/days'
import { newestFirst } from '../time/newestFirst'

const STRENGTH_DROP = 2
const STRENGTH_DAYS = 45
const NO_QUEEN_DAYS = 21
const RISING_FROM_PER_100 = 2
const MITE_DAYS = 60
const TREATMENTS_KEPT = 8

/** From an earlier reading on the day `since`, to the latest one at the instant `at`. */
interface Change {
  from: number
  to: number
  since: string
  at: string
}

export type Warning =
  | ({ kind: 'weakening' } & Change)
  | { kind: 'noQueen'; inspections: number; days: number; broodBreakOn?: string }
  | ({ kind: 'mitesRising' } & Change)
  | { kind: 'recountMites'; per100: number; endedOn: string }

export interface WarningSummary {
  /** The warnings that the records bear out. `warningsOf` tells which of them stand today. */
  signs?: Warning[]
  /** By hive, the last day on which this one's split or swarm went into it. */
  gaveBees?: Record<string, string>
}

interface Reading {
  at: string
  day: string
  value: number
}

const losesBees = ({ kind }: Action): boolean => kind === 'split' || kind === 'swarmed'

/** The latest reading, and then those of so many days before it. */
function recentReadings<T extends { at: string }>(
  latestFirst: readonly T[],
  read: (visit: T) => number | null | undefined,
  days: number,
): Reading[] {
  const readings: Reading[] = []
  for (const visit of latestFirst) {
    const value = read(visit)
    if (value == null) continue
    const day = dayOf(visit.at)
    if (daysBetween(day, readings[0]?.day ?? day) > days) break
    readings.push({ at: visit.at, day, value })
  }
  return readings
}

function changeBetween(earlier: Reading, latest: Reading): Change {
  return { from: earlier.value, to: latest.value, since: earlier.day, at: latest.at }
}

function weakening(inspections: readonly Inspection[], actions: readonly Action[]): Warning[] {
  const [latest, ...earlier] = recentReadings(inspections, it => it.strength, STRENGTH_DAYS)
  if (!latest) return []
  // By day, since the order of one visit's entries does not tell what came first at the hive.
  const dividedOn = actions
    .filter(losesBees)
    .map(({ at }) => dayOf(at))
    .find(day => day <= latest.day)
  const [peak] = earlier
    .filter(({ day }) => day > (dividedOn ?? ''))
    .sort((a, b) => b.value - a.value)
  return peak && peak.value - latest.value >= STRENGTH_DROP
    ? [{ kind: 'weakening', ...changeBetween(peak, latest) }]
    : []
}

/** An inspection that says nothing of queen or eggs neither counts nor ends the run. */
function noQueen(inspections: readonly Inspection[], actions: readonly Action[]): Warning[] {
  const run: string[] = []
  for (const inspection of inspections) {
    const queen = queenEvidence(inspection)
    if (queen === 'seen' || queen === 'eggs_only' || inspection.eggsSeen) break
    if (queen || inspection.eggsSeen === false) run.push(inspection.at)
  }
  const [first, last] = [run.at(-1), run[0]]
  const days = first && last ? daysBetween(dayOf(first), dayOf(last)) : 0
  if (days < NO_QUEEN_DAYS) return []
  const broodBreak = actions.find(action => losesBees(action) || action.kind === 'requeened')
  const broodBreakOn = broodBreak && dayOf(broodBreak.at)
  return [{ kind: 'noQueen', inspections: run.length, days, broodBreakOn }]
}

function mitesRising(visits: readonly (Inspection | Action)[]): Warning[] {
  const [latest, ...earlier] = recentReadings(visits, mitesPer100, MITE_DAYS)
  const [lowest] = earlier.sort((a, b) => a.value - b.value)
  return latest && lowest && latest.value >= Math.max(RISING_FROM_PER_100, 2 * lowest.value)
    ? [{ kind: 'mitesRising', ...changeBetween(lowest, latest) }]
    : []
}

/** A count on a treatment's last day is no recount: it usually led to that day's dose. */
function recountMites(
  history: readonly AnyRecord[],
  { flags, lastMites }: InspectionSummary,
): Warning[] {
  if (!lastMites || !flags.includes('mites')) return []
  return [...new Set(liveOfType(history, 'treatment').map(({ data }) => data.endAt))]
    .filter(day => day >= dayOf(lastMites.at))
    .sort()
    .reverse()
    .slice(0, TREATMENTS_KEPT)
    .map(endedOn => ({ kind: 'recountMites', per100: lastMites.per100, endedOn }))
}

export function summarizeWarnings(
  history: readonly AnyRecord[],
  inspected: InspectionSummary,
): WarningSummary {
  const visits = visitsNewestFirst(history)
  const inspections = liveOfType(visits, 'inspection').map(({ data }) => data)
  const actions = liveOfType(visits, 'action').map(({ data }) => data)
  const signs = [
    ...weakening(inspections, actions),
    ...noQueen(inspections, actions),
    ...mitesRising(visits.map(({ data }) => data)),
    ...recountMites(history, inspected),
  ]
  return signs.length > 0 ? { signs } : {}
}

/** Takes the whole history: the bees stay in their new hive when the colony that gave them ends. */
export function beesGiven(history: readonly AnyRecord[]): WarningSummary['gaveBees'] {
  const given = newestFirst(liveOfType(history, 'action').filter(({ data }) => losesBees(data)))
    .reverse()
    .flatMap(({ data }) => (data.otherHiveId ? [[data.otherHiveId, dayOf(data.at)] as const] : []))
  return given.length > 0 ? Object.fromEntries(given) : undefined
}
