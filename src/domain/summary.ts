import { summarizeInspections, type InspectionSummary } from './inspection/summary'
import type { AnyRecord } from './records/record'

/** Raise this when a summary's shape or rules change: devices then rebuild theirs. */
export const SUMMARY_VERSION = 1

/** All that lists need of a hive, so that they never read its history. Keep it small. */
export type HiveSummary = InspectionSummary

export type HiveSummaries = ReadonlyMap<string, HiveSummary>

/** Must depend on the records alone, not on today's date. */
export function summarizeHive(history: readonly AnyRecord[]): HiveSummary {
  return summarizeInspections(history)
}
