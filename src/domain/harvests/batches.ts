import { compareNames } from '../lists/naturalOrder'
import {
  CONFIRMED_WARNINGS_LIMIT,
  type Batch,
  type BatchNumber,
  type BatchWarning,
} from '../records/harvests'
import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { HiveSummaries } from '../hives/summary'
import { batchMark } from './summary'
import { mergeWarnings, warningsFor } from './warnings'

type HarvestRecord = RecordOf<'harvest'>

export interface NumberedBatch {
  record: RecordOf<'batch'>
  /** Missing until the server has given it. */
  issued?: BatchNumber
}

const orderOf = ({ issued }: NumberedBatch): number =>
  issued ? Number(issued.number.slice(0, 4)) * 1e9 + Number(issued.number.slice(5)) : 1e14

/** Those that wait for a number, then the highest number first. Includes deleted batches. */
export function withNumbers(records: readonly AnyRecord[]): NumberedBatch[] {
  const byId = new Map(liveOfType(records, 'batchNumber').map(({ id, data }) => [id, data]))
  return allOfType(records, 'batch')
    .map(record => ({ record, issued: byId.get(record.id) }))
    .sort((a, b) => orderOf(b) - orderOf(a) || (a.record.updatedAt < b.record.updatedAt ? 1 : -1))
}

/** The hives whose histories hold all of a batch's harvests. */
export function hivesOfBatch(summaries: HiveSummaries, batchId: string): string[] {
  const mark = batchMark(batchId)
  const hiveIds = []
  for (const [hiveId, { harvests }] of summaries) {
    if (harvests?.marks.includes(mark)) hiveIds.push(hiveId)
  }
  return hiveIds
}

export function warnedBatchIds(summaries: HiveSummaries): Set<string> {
  return new Set([...summaries.values()].flatMap(({ harvests }) => harvests?.warned ?? []))
}

export interface BatchContents {
  harvests: HarvestRecord[]
  kg: number
  warnings: BatchWarning[]
}

function byDayThenPlace({ data: a }: HarvestRecord, { data: b }: HarvestRecord): number {
  return (
    compareNames(b.at, a.at) ||
    compareNames(a.apiaryName ?? '', b.apiaryName ?? '') ||
    compareNames(a.hiveName ?? '', b.hiveName ?? '')
  )
}

/** Warnings are worked out afresh, so that a treatment that arrives late still raises its own. */
export function contentsOf(
  batch: RecordOf<'batch'>,
  histories: readonly (readonly AnyRecord[])[],
): BatchContents {
  const found = histories.flatMap(history =>
    liveOfType(history, 'harvest')
      .filter(({ data }) => data.batchId === batch.id)
      .map(harvest => ({ harvest, warnings: warningsFor(harvest, history) })),
  )
  return {
    harvests: found.map(({ harvest }) => harvest).sort(byDayThenPlace),
    kg: found.reduce((sum, { harvest }) => sum + harvest.data.weightKg, 0),
    warnings: mergeWarnings(
      batch.data.warnings ?? [],
      found.flatMap(({ warnings }) => warnings),
    ),
  }
}

/** A batch's confirmed warnings once a harvest has left it. */
export function warningsWithout(batch: Batch, harvestId: string): BatchWarning[] {
  return (batch.warnings ?? []).filter(warning => warning.harvestId !== harvestId)
}

/** The batch after `harvest` is saved into it with these warnings confirmed. */
export function batchWith(
  batch: Batch,
  harvest: HarvestRecord,
  confirmed: readonly BatchWarning[],
  previous?: HarvestRecord,
): Batch {
  const { at, honeyType, apiaryName, batchId } = harvest.data
  // A confirmed warning outlives its treatment, and goes only if the date was a mistake.
  const kept = (batch.warnings ?? []).filter(one => one.harvestId !== harvest.id || one.at === at)
  const warnings = mergeWarnings(kept, confirmed).slice(0, CONFIRMED_WARNINGS_LIMIT)
  const was = previous?.data
  const namesIt =
    was?.batchId === batchId && was.at === batch.at && was.honeyType === batch.honeyType
  return {
    ...batch,
    ...((namesIt || !batch.at) && { at, honeyType, apiaryName }),
    ...((batch.warnings || warnings.length > 0) && { warnings }),
  }
}

/** "Heather" and " heather" are one type. */
export function honeyTypesOf(harvests: readonly HarvestRecord[]): string[] {
  const types = harvests.map(({ data }) => data.honeyType.trim()).filter(Boolean)
  return [...new Map(types.map(type => [type.toLowerCase(), type])).values()].sort()
}

/** A blend may not be sold under the name of one of its honeys. */
export function soleHoneyType(harvests: readonly HarvestRecord[]): string | undefined {
  const types = honeyTypesOf(harvests)
  return types.length === 1 ? types[0] : undefined
}
