import type { Hive } from '../records/hive'
import type { Action } from '../records/work'
import type { WorkSummary } from './summary'

const COLOURS = ['blue', 'white', 'yellow', 'red', 'green'] as const

/** The international marking colour: white for years ending in 1 or 6, and so on. */
export function queenColour(year: number): (typeof COLOURS)[number] {
  return COLOURS[year % COLOURS.length] ?? 'blue'
}

/** A new queen ends the old one's year even if her own is not given. Marking one does not. */
export function settlesQueenYear({ kind, queenYear }: Action): boolean {
  return kind === 'requeened' || (kind === 'queen_marked' && queenYear != null)
}

/** From the colony's story, or else as typed for the hive. */
export function queenYearOf(hive: Hive, work: WorkSummary | undefined): number | null {
  if (hive.status === 'dead') return null
  return work?.queen ? work.queen.year : (hive.queenYear ?? null)
}
