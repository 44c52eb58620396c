import type { HiveRecord } from '../hives/hiveIndex'
import { needsAttention, type Outlook } from '../warnings/warnings'
import { MITE_ALERT_PER_100 } from './score'

const UNSCORED = 101

export interface MiteReading {
  hive: HiveRecord
  at: string
  per100: number
}

export interface HealthBoard {
  /** Lowest score first, and hives never inspected last. */
  ranked: HiveRecord[]
  attention: HiveRecord[]
  /** Each counted hive's latest count, highest first. */
  mites: MiteReading[]
  miteAlerts: number
}

/** Hives that tie keep the order in which they were given. */
export function healthBoard(hives: readonly HiveRecord[], outlook: Outlook): HealthBoard {
  const { summaries } = outlook
  const ranked = hives
    .map(hive => ({ hive, score: summaries.get(hive.id)?.latest?.score ?? UNSCORED }))
    .sort((a, b) => a.score - b.score)
    .map(({ hive }) => hive)
  const mites = hives
    .flatMap(hive => {
      const count = summaries.get(hive.id)?.lastMites
      return count ? [{ hive, ...count }] : []
    })
    .sort((a, b) => b.per100 - a.per100)
  return {
    ranked,
    attention: ranked.filter(hive => needsAttention(hive, outlook)),
    mites,
    miteAlerts: mites.filter(({ per100 }) => per100 >= MITE_ALERT_PER_100).length,
  }
}
