import type { Inspection } from '../records/inspection'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { newestFirst } from '../time/newestFirst'
import { ofPresentColony } from '../work/colony'
import { standingFlags, type Flag } from './flags'
import { healthScore, mitesPer100 } from './score'

const NOTE_EXCERPT_LENGTH = 80

/** The score, flags and mites are the present colony's. */
export interface InspectionSummary {
  /** The latest inspection that has a scored part, and each rating as it was last given. */
  latest: { at: string; score: number; temperament?: number; strength?: number } | null
  /** The time of the latest inspection, scored or not. */
  inspectedAt: string | null
  flags: Flag[]
  /** The start of the newest note on an inspection or an action. */
  lastNote: { at: string; text: string } | null
  lastMites: { at: string; per100: number } | null
  inspectionCount: number
}

export type VisitRecord = RecordOf<'inspection'> | RecordOf<'action'>

export function inspectionsNewestFirst(history: readonly AnyRecord[]): RecordOf<'inspection'>[] {
  return newestFirst(liveOfType(history, 'inspection'))
}

/** Inspections and actions together: either can hold a note or a mite count. */
export function visitsNewestFirst(history: readonly AnyRecord[]): VisitRecord[] {
  return newestFirst([...liveOfType(history, 'inspection'), ...liveOfType(history, 'action')])
}

function excerpt(notes: string): string {
  const characters = [...notes.replace(/\s+/g, ' ').trim()]
  const cut = characters.length > NOTE_EXCERPT_LENGTH
  return characters.slice(0, NOTE_EXCERPT_LENGTH).join('') + (cut ? '…' : '')
}

function latestScored(inspections: readonly Inspection[]): InspectionSummary['latest'] {
  for (const inspection of inspections) {
    const score = healthScore(inspection)
    if (score === null) continue
    const [temperament, strength] = (['temperament', 'strength'] as const).map(
      scale => inspections.find(given => given[scale])?.[scale] ?? undefined,
    )
    return { at: inspection.at, score, temperament, strength }
  }
  return null
}

export function summarizeInspections(
  history: readonly AnyRecord[],
  emptiedAt?: string,
): InspectionSummary {
  const visits = visitsNewestFirst(history)
  const colony = ofPresentColony(visits, emptiedAt)
  const allInspections = liveOfType(visits, 'inspection')
  const inspections = liveOfType(colony, 'inspection').map(({ data }) => data)
  const counted = colony.find(({ data }) => data.miteCount != null)?.data
  const noted = visits.find(({ data }) => data.notes)?.data
  const lastMites = counted ? { at: counted.at, per100: mitesPer100(counted) ?? 0 } : null
  return {
    latest: latestScored(inspections),
    inspectedAt: allInspections[0]?.data.at ?? null,
    flags: standingFlags(inspections, lastMites?.per100),
    lastNote: noted?.notes ? { at: noted.at, text: excerpt(noted.notes) } : null,
    lastMites,
    inspectionCount: allInspections.length,
  }
}
