import type { HiveRecord } from '../hives/hiveIndex'
import { FLAGS } from '../inspection/flags'
import { warningsOf, type Outlook } from '../warnings/warnings'

export const WARNING_KINDS = ['weakening', 'noQueen', 'mitesRising', 'recountMites'] as const

/** What a hive can be picked out by: its flags and its early warnings. */
export const CONCERNS = [...FLAGS, ...WARNING_KINDS] as const

export type Concern = (typeof CONCERNS)[number]

export function concernsOf(hive: HiveRecord, outlook: Outlook): Concern[] {
  const flags = outlook.summaries.get(hive.id)?.flags ?? []
  return [...flags, ...warningsOf(hive, outlook).map(({ kind }) => kind)]
}

/** Each list keeps the order of `hives`. */
export function hivesByConcern(
  hives: readonly HiveRecord[],
  outlook: Outlook,
): Map<string, HiveRecord[]> {
  const lists = new Map<string, HiveRecord[]>(CONCERNS.map(concern => [concern, []]))
  for (const hive of hives) {
    for (const concern of concernsOf(hive, outlook)) lists.get(concern)?.push(hive)
  }
  return lists
}
