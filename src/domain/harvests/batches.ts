import type { HiveSummaries } from '../hives/summary'
import { groupsOf, type Group } from '../lists/grouping'
import { compareNames } from '../lists/naturalOrder'
import type { BatchNumber, Harvest } from '../records/harvests'
import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { apiaryNameOf, type Places } from '../work/place'
import { portionsOf } from './portions'
import { warningsOf, withdrawalKey } from './warnings'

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
  return [...new Set(portionsOf(summaries, batchId).map(({ hiveId }) => hiveId))]
}

/** Only an empty batch can be deleted, so honey in a deleted one was added on another device. */
export function isListed({ record }: NumberedBatch, summaries: HiveSummaries): boolean {
  return !record.deletedAt || portionsOf(summaries, record.id).length > 0
}

export interface BatchHeading {
  honeyTypes: string[]
  apiaries: string[]
  /** The first day of harvest, and the last if that is another. */
  days: string[]
}

export function headingOf(
  places: Places & { summaries: HiveSummaries },
  batchId: string,
): BatchHeading {
  const portions = portionsOf(places.summaries, batchId)
  const apiaries = portions.flatMap(portion => apiaryNameOf(places, portion, portion.at) ?? [])
  const days = [...new Set(portions.map(({ at }) => at))].sort()
  return {
    honeyTypes: honeyTypesOf(portions.map(data => ({ data }))),
    apiaries: [...new Set(apiaries)].sort(compareNames),
    days: days.filter((_, index) => index === 0 || index === days.length - 1),
  }
}

export function warnedBatchIds(summaries: HiveSummaries): Set<string> {
  return new Set([...summaries.values()].flatMap(({ harvests }) => harvests?.warned ?? []))
}

/** One treatment, and the batch's harvests that were taken inside its withdrawal window. */
export interface BatchWarning {
  product: string
  withdrawalEndsAt: string
  harvests: Group<Harvest>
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

export function contentsOf(
  batch: RecordOf<'batch'>,
  histories: readonly (readonly AnyRecord[])[],
): BatchContents {
  const found = histories
    .flatMap(history =>
      liveOfType(history, 'harvest')
        .filter(({ data }) => data.batchId === batch.id)
        .map(harvest => ({ harvest, history })),
    )
    .sort((a, b) => byDayThenPlace(a.harvest, b.harvest))
  const warnings = found.flatMap(({ harvest, history }) =>
    warningsOf(harvest, history, batch).map(warning => ({ ...warning, harvest: harvest.data })),
  )
  return {
    harvests: found.map(({ harvest }) => harvest),
    kg: found.reduce((sum, { harvest }) => sum + harvest.data.weightKg, 0),
    warnings: groupsOf(warnings, it => withdrawalKey(it.product, it.withdrawalEndsAt)).map(
      group => ({
        product: group[0].product,
        withdrawalEndsAt: group[0].withdrawalEndsAt,
        harvests: [...new Set(group.map(({ harvest }) => harvest))] as Group<Harvest>,
      }),
    ),
  }
}

/** "Heather" and " heather" are one type. */
export function honeyTypesOf(harvests: readonly { data: Pick<Harvest, 'honeyType'> }[]): string[] {
  const types = harvests.map(({ data }) => data.honeyType.trim()).filter(Boolean)
  return [...new Map(types.map(type => [type.toLowerCase(), type])).values()].sort()
}

/** A blend may not be sold under the name of one of its honeys. */
export function soleHoneyType(harvests: readonly HarvestRecord[]): string | undefined {
  const types = honeyTypesOf(harvests)
  return types.length === 1 ? types[0] : undefined
}
