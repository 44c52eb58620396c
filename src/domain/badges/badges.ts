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

const BADGES = [
  { code: 'firstInspection', goal: 1, measure: inspections },
  { code: 'regular', goal: 25, measure: inspections },
  { code: 'seasoned', goal: 250, measure: inspections },
  { code: 'growing', goal: 3, measure: (_, hiveIndex) => activeHives(hiveIndex).length },
  { code: 'miteCount', goal: 1, measure: total(({ lastMites }) => !!lastMites) },
  { code: 'thriving', goal: 90, measure: bestUnflaggedScore },
  { code: 'firstTreatment', goal: 1, measure: total(({ treatments }) => treatments.length) },
  { code: 'firstHarvest', goal: 1, measure: total(({ harvests }) => !!harvests) },
] as const satisfies readonly { code: string; goal: number; measure: Measure }[]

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
