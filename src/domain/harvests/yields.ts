import type { Settings } from '../records/settings'
import { hemisphereOf, seasonOf } from '../time/seasons'
import type { HiveSummaries } from '../hives/summary'
import type { HiveIndex } from '../hives/hiveIndex'
import { apiaryIdOf } from '../work/place'
import type { HarvestSummary } from './summary'

export type Grouping = 'season' | 'apiary' | 'hive'

/** What one hive gave on one day. `hive` and `apiary` are ids. */
export type Yield = Record<Grouping, string> & { kg: number }

export interface YieldTotal {
  key: string
  kg: number
}

export function lifetimeKg(summary: HarvestSummary | undefined): number {
  const weights = Object.values(summary?.kg ?? {}).flatMap(days => Object.values(days))
  return weights.reduce((sum, kg) => sum + kg, 0)
}

/** Deleted hives and apiaries count too. */
export function listYields(
  summaries: HiveSummaries,
  hiveIndex: HiveIndex,
  settings: Pick<Settings, 'hemisphere'>,
): Yield[] {
  const yields: Yield[] = []
  for (const [hive, { harvests }] of summaries) {
    if (!harvests) continue
    for (const [noted, days] of Object.entries(harvests.kg)) {
      const harvest = { hiveId: hive, apiaryId: noted || null }
      for (const [day, kg] of Object.entries(days)) {
        const apiary = apiaryIdOf({ hiveIndex, summaries }, harvest, day)
        const hemisphere = hemisphereOf(hiveIndex.apiaryById.get(apiary)?.data, settings)
        yields.push({ hive, apiary, season: seasonOf(day, hemisphere), kg })
      }
    }
  }
  return yields
}

/** Seasons come newest first; apiaries and hives, heaviest first. */
export function totalYields(yields: readonly Yield[], by: Grouping): YieldTotal[] {
  const totals = new Map<string, number>()
  for (const one of yields) totals.set(one[by], (totals.get(one[by]) ?? 0) + one.kg)
  return Array.from(totals, ([key, kg]) => ({ key, kg })).sort((a, b) =>
    by === 'season' ? (a.key < b.key ? 1 : -1) : b.kg - a.kg,
  )
}
