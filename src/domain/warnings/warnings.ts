import { isActive, type HiveRecord } from '../hives/hiveIndex'
import type { HiveSummaries } from '../hives/summary'
import { scoreBand } from '../inspection/score'
import type { Settings } from '../records/settings'
import { dayOf, daysBetween } from '../time/days'
import { hemisphereOf } from '../time/seasons'
import { apiaryIdOf, type Places } from '../work/place'
import type { Warning } from './signs'

const INSPECTED_WITHIN_DAYS = 45
const BROOD_BREAK_DAYS = 28
const RECOUNT_DAYS = { from: 14, to: 60 }

/** What judging a hive today needs. None of it is history. */
export interface Outlook extends Places {
  settings: Pick<Settings, 'hemisphere'>
  today: string
}

const fillings = new WeakMap<HiveSummaries, Map<string, string>>()

/** The last day on which another hive's split or swarm went into this one. */
function filledOn(summaries: HiveSummaries, hiveId: string): string | undefined {
  let days = fillings.get(summaries)
  if (!days) {
    const given = [...summaries.values()].flatMap(({ gaveBees = {} }) => Object.entries(gaveBees))
    days = new Map(given.sort((a, b) => daysBetween(b[1], a[1])))
    fillings.set(summaries, days)
  }
  return days.get(hiveId)
}

/** March to August where the hive then stood in the north, and the other months in the south. */
function isGrowingSeason(outlook: Outlook, hiveId: string, at: string): boolean {
  const apiary = outlook.hiveIndex.apiaryById.get(apiaryIdOf(outlook, { hiveId }, at))
  const month = dayOf(at).slice(5, 7)
  return (month >= '03' && month <= '08') === (hemisphereOf(apiary?.data, outlook.settings) === 'N')
}

/** The early warnings that stand today, at most one of each kind. */
export function warningsOf(hive: HiveRecord, outlook: Outlook): Warning[] {
  const { signs, inspectedAt } = outlook.summaries.get(hive.id) ?? {}
  if (!signs || !isActive(hive)) return []
  const ago = (day: string): number => daysBetween(day, outlook.today)

  function stands(sign: Warning): boolean {
    if (sign.kind === 'recountMites')
      return ago(sign.endedOn) >= RECOUNT_DAYS.from && ago(sign.endedOn) <= RECOUNT_DAYS.to
    if (!inspectedAt || ago(dayOf(inspectedAt)) > INSPECTED_WITHIN_DAYS) return false
    if (sign.kind === 'weakening') return isGrowingSeason(outlook, hive.id, sign.at)
    if (sign.kind === 'mitesRising') return true
    return [sign.broodBreakOn, filledOn(outlook.summaries, hive.id)].every(
      day => !day || ago(day) > BROOD_BREAK_DAYS,
    )
  }
  return signs.filter(stands).filter(({ kind }, index, all) => kind !== all[index - 1]?.kind)
}

/** For a flag, a poor score or an early warning. */
export function needsAttention(hive: HiveRecord, outlook: Outlook): boolean {
  const { flags = [], latest } = outlook.summaries.get(hive.id) ?? {}
  const isPoor = !!latest && scoreBand(latest.score) === 'poor'
  return flags.length > 0 || isPoor || warningsOf(hive, outlook).length > 0
}
