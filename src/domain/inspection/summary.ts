import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { standingFlags, type Flag } from './flags'
import { healthScore, mitesPer100, scoreBand } from './score'

const NOTE_EXCERPT_LENGTH = 80

export interface InspectionSummary {
  latest: { at: string; score: number; temperament: number; strength: number } | null
  flags: Flag[]
  /** The start of the newest note, which may be older than the latest visit. */
  lastNote: string
  lastMites: { at: string; per100: number } | null
  inspectionCount: number
}

export function inspectionsNewestFirst(history: readonly AnyRecord[]): RecordOf<'inspection'>[] {
  return liveOfType(history, 'inspection')
    .map(record => ({ record, time: Date.parse(record.data.at) }))
    .sort((a, b) => b.time - a.time || (a.record.id < b.record.id ? 1 : -1))
    .map(({ record }) => record)
}

function excerpt(notes: string): string {
  const characters = [...notes.replace(/\s+/g, ' ').trim()]
  const cut = characters.length > NOTE_EXCERPT_LENGTH
  return characters.slice(0, NOTE_EXCERPT_LENGTH).join('') + (cut ? '…' : '')
}

export function summarizeInspections(history: readonly AnyRecord[]): InspectionSummary {
  const inspections = inspectionsNewestFirst(history).map(({ data }) => data)
  const [latest] = inspections
  const counted = inspections.find(({ miteCount }) => miteCount != null)
  return {
    latest: latest
      ? {
          at: latest.at,
          score: healthScore(latest),
          temperament: latest.temperament,
          strength: latest.strength,
        }
      : null,
    flags: standingFlags(inspections),
    lastNote: excerpt(inspections.find(({ notes }) => notes)?.notes ?? ''),
    lastMites: counted ? { at: counted.at, per100: mitesPer100(counted) ?? 0 } : null,
    inspectionCount: inspections.length,
  }
}

export function needsAttention(summary: InspectionSummary | undefined): boolean {
  if (!summary?.latest) return false
  return summary.flags.length > 0 || scoreBand(summary.latest.score) === 'poor'
}
