import type { HiveSummaries } from '../hives/summary'

/** The jobs that need something carried to the apiary. */
const SUPPLIES = ['super_added', 'brood_box_added', 'fed', 'requeened', 'split'] as const

export interface Need {
  kind: (typeof SUPPLIES)[number] | 'other'
  /** Hives that need it. For `other`, jobs. */
  count: number
}

/** What the standing jobs of these hives call for: "3 supers, feed for 5". */
export function toBring(hiveIds: readonly string[], summaries: HiveSummaries): Need[] {
  const jobsByHive = hiveIds.map(id => summaries.get(id)?.work.jobs ?? [])
  const others = jobsByHive.flat().filter(job => !SUPPLIES.some(kind => kind === job.kind))
  const needs: Need[] = SUPPLIES.map(kind => ({
    kind,
    count: jobsByHive.filter(jobs => jobs.some(job => job.kind === kind)).length,
  }))
  return needs.concat({ kind: 'other', count: others.length }).filter(({ count }) => count > 0)
}
