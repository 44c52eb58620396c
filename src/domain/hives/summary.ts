import { summarizeAttachments, type AttachmentSummary } from '../attachments/summary'
import { summarizeHarvests, type HarvestSummary } from '../harvests/summary'
import { summarizeInspections, type InspectionSummary } from '../inspection/summary'
import type { AnyRecord } from '../records/record'
import { notesIn, stampOf } from '../search/notes'
import { latestOf } from '../time/newestFirst'
import { summarizeTreatments, type TreatmentSummary } from '../treatments/summary'
import { beesGiven, summarizeWarnings, type WarningSummary } from '../warnings/signs'
import { ofPresentColony } from '../work/colony'
import { itineraryOf, type Itinerary } from '../work/place'
import { summarizeWork, type WorkSummary } from '../work/summary'

/** Raise this when a summary's shape or rules change: devices then rebuild theirs. */
export const SUMMARY_VERSION = 8

/** All that lists need of a hive, so that they never read its history. Keep it small. */
export interface HiveSummary extends InspectionSummary, WarningSummary {
  /** The later of `inspectedAt` and `work.workedAt`. */
  lastVisitAt: string | null
  /** Tells the search whether its index of this hive's notes is up to date. */
  noteStamp: string
  work: WorkSummary
  itinerary: Itinerary
  treatments: TreatmentSummary
  harvests: HarvestSummary
  attachments: AttachmentSummary
}

export type HiveSummaries = ReadonlyMap<string, HiveSummary>

/** Must depend on the records alone, not on today's date. `emptiedAt` is from `lastUnions`. */
export function summarizeHive(history: readonly AnyRecord[], emptiedAt?: string): HiveSummary {
  const inspections = summarizeInspections(history, emptiedAt)
  const work = summarizeWork(history, emptiedAt)
  return {
    ...inspections,
    ...summarizeWarnings(ofPresentColony(history, emptiedAt), inspections),
    gaveBees: beesGiven(history),
    lastVisitAt: latestOf([inspections.inspectedAt, work.workedAt]) ?? null,
    noteStamp: stampOf(notesIn(history)),
    work,
    itinerary: itineraryOf(history),
    treatments: summarizeTreatments(history),
    harvests: summarizeHarvests(history),
    attachments: summarizeAttachments(history),
  }
}
