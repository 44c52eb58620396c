import { liveOfType, type AnyRecord } from '../records/record'
import type { HiveSummaries, HiveSummary } from '../hives/summary'
import { activeHives, type HiveIndex } from '../hives/hiveIndex'

type Measure = (summaries: readonly HiveSummary[], hiveIndex: HiveIndex) => number

const total =
  (count: (summary: HiveSummary) => number | boolean): Measure =>
  summaries =>
    summaries.reduce((sum, summary) => sum + Number(count(summary)), 0)

const inspections = total(({ inspectionCount }) => inspectionCount)

const bestUnflaggedScore: Measure = summaries =>
  summaries.reduce(
    (best, { latest, flags }) =>
      latest && flags.length === 0 ? Math.max(best, latest.score) : best,
    0,
  )

type Evidence = (summary: HiveSummary) => string | null | undefined

const inspectedAt: Evidence = summary => summary.inspectedAt
const countedAt: Evidence = ({ lastMites }) => lastMites?.at

interface Badge {
  code: string
  goal: number
  measure: Measure
  /** Dates a badge that Quick Log earns, since none is awarded until Quick Log closes. */
  evidence?: Evidence
}

const BADGES = [
  { code: 'firstInspection', goal: 1, measure: inspections, evidence: inspectedAt },
  { code: 'regular', goal: 25, measure: inspections, evidence: inspectedAt },
  { code: 'seasoned', goal: 250, measure: inspections, evidence: inspectedAt },
  { code: 'growing', goal: 3, measure: (_, hiveIndex) => activeHives(hiveIndex).length },
  {
    code: 'miteCount',
    goal: 1,
    measure: total(({ lastMites }) => !!lastMites),
    evidence: countedAt,
  },
  { code: 'thriving', goal: 90, measure: bestUnflaggedScore, evidence: inspectedAt },
  { code: 'firstTreatment', goal: 1, measure: total(({ treatments }) => treatments.length) },
  { code: 'firstHarvest', goal: 1, measure: total(({ harvests }) => !!harvests) },
] as const satisfies readonly Badge[]

export type BadgeCode = (typeof BADGES)[number]['code']

export interface BadgeStanding {
  code: BadgeCode
  goal: number
  reached: number
  earned: boolean
  /** Null until it has a record, which keeps it earned whatever happens to the hives. */
  earnedAt: string | null
}

export function badgeStandings(
  hiveIndex: HiveIndex,
  summaries: HiveSummaries,
  records: readonly AnyRecord[],
): BadgeStanding[] {
  const kept = new Map(liveOfType(records, 'badge').map(({ data }) => [data.code, data.earnedAt]))
  const all = [...summaries.values()]
  return BADGES.map(({ code, goal, measure }) => {
    const reached = measure(all, hiveIndex)
    const earnedAt = kept.get(code) ?? null
    return { code, goal, reached, earnedAt, earned: earnedAt !== null || reached >= goal }
  })
}

/** When a badge that is reached `now` was earned. */
export function earnedAtOf(code: BadgeCode, summaries: HiveSummaries, now: number): string {
  const badge: Badge | undefined = BADGES.find(other => other.code === code)
  const times = [...summaries.values()].map(one => Date.parse(badge?.evidence?.(one) ?? '') || 0)
  return new Date(Math.min(now, Math.max(0, ...times) || now)).toISOString()
}
