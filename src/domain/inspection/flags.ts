import { queenEvidence, type Inspection } from '../records/inspection'
import { dayOf } from '../time/days'
import { MITE_ALERT_PER_100, mitesPer100 } from './score'

export const FLAGS = ['queenless', 'disease', 'mites', 'swarmCells', 'checkNextVisit'] as const

export type Flag = (typeof FLAGS)[number]

/** A second look on the same day is not the next visit. */
function awaitsCheck(newestFirst: readonly Inspection[]): boolean {
  const [latest] = newestFirst
  const asking = newestFirst.find(({ checkNextVisit }) => checkNextVisit)
  return !!latest && !!asking && dayOf(asking.at) === dayOf(latest.at)
}

/**
 * A flag stands until contrary evidence, so that a good Quick Log cannot hide last week's mites.
 * Pass `latestMites`, per 100 bees, where a count may have been made outside these inspections.
 */
export function standingFlags(newestFirst: readonly Inspection[], latestMites?: number): Flag[] {
  function lastSaid<T>(read: (inspection: Inspection) => T | null | undefined): T | undefined {
    for (const inspection of newestFirst) {
      const answer = read(inspection)
      if (answer != null) return answer
    }
    return undefined
  }
  const queen = lastSaid(inspection => {
    const status = queenEvidence(inspection)
    return status === 'not_seen' ? null : status
  })
  const stands: Record<Flag, boolean> = {
    queenless: queen === 'queenless',
    disease: !!lastSaid(({ diseaseSigns }) => diseaseSigns)?.length,
    mites: (latestMites ?? lastSaid(mitesPer100) ?? 0) >= MITE_ALERT_PER_100,
    swarmCells: !!lastSaid(({ swarmCells }) => swarmCells),
    checkNextVisit: awaitsCheck(newestFirst),
  }
  return FLAGS.filter(flag => stands[flag])
}
