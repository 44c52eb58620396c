import type { Inspection } from '../records/inspection'
import { MITE_ALERT_PER_100, mitesPer100 } from './score'

export const FLAGS = ['queenless', 'disease', 'mites', 'swarmCells', 'checkNextVisit'] as const

export type Flag = (typeof FLAGS)[number]

/** What one inspection says of each flag: true raises it, false clears it, null says nothing. */
const EVIDENCE: Record<Flag, (inspection: Inspection) => boolean | null> = {
  queenless: ({ queenStatus }) => (queenStatus === 'not_seen' ? null : queenStatus === 'queenless'),
  disease: ({ diseaseSigns }) => (diseaseSigns ? diseaseSigns.length > 0 : null),
  mites: inspection => {
    const per100 = mitesPer100(inspection)
    return per100 === null ? null : per100 >= MITE_ALERT_PER_100
  },
  swarmCells: ({ swarmCells }) => swarmCells ?? null,
  checkNextVisit: ({ checkNextVisit }) => checkNextVisit ?? false,
}

/** A flag stands until contrary evidence, so that a good Quick Log cannot hide last week's mites. */
export function standingFlags(newestFirst: readonly Inspection[]): Flag[] {
  return FLAGS.filter(flag => {
    const decisive = newestFirst.find(inspection => EVIDENCE[flag](inspection) !== null)
    return decisive && EVIDENCE[flag](decisive)
  })
}
