import { z } from 'zod'
import { findLiveHive, type HiveRecord } from '../hives/hiveIndex'
import { groupedBy, groupedInSteps } from '../lists/grouping'
import { compareNames } from '../lists/naturalOrder'
import type { Steps } from '../lists/steps'
import { lastChangedAt } from '../records/merge'
import type { Units } from '../records/settings'
import { dayField } from '../records/fields'
import { problem } from '../typing/formFields'
import { apiaryIdOf, apiaryNameOf, type Placed, type Places } from '../work/place'

/** About 100 pages. A phone's PDF renderer holds the whole document in memory. */
export const PDF_ROW_LIMIT = 3000

export const reportRequestSchema = z
  .object({
    kind: z.enum(['inspections', 'work', 'register', 'medicines', 'harvests', 'sales']),
    /** Blank means all. A hive's report follows it through every apiary. */
    apiaryId: z.string().optional(),
    hiveId: z.string().optional(),
    from: dayField,
    to: dayField,
    format: z.enum(['pdf', 'csv']),
  })
  .refine(({ from, to }) => from <= to, problem('endBeforeStart', 'to'))

export type ReportRequest = z.infer<typeof reportRequestSchema>
export type ReportKind = ReportRequest['kind']

export interface ReportContext extends Omit<ReportRequest, 'kind' | 'format'>, Places {
  units: Units
  /** The keeper's words for a key of the locale file. */
  words: (key: string) => string
}

export function inRange({ from, to }: ReportContext, day: string): boolean {
  return from <= day && day <= to
}

/** Whether a record is of the hive that was asked for, or was made in the apiary. */
export function inScope(context: ReportContext, record: Placed, when: string): boolean {
  const { apiaryId, hiveId } = context
  if (hiveId) return record.hiveId === hiveId
  return !apiaryId || apiaryIdOf(context, record, when) === apiaryId
}

export interface Place {
  apiary?: string
  hive?: string
}

const ADDED_NUMBER = / \(\d+\)$/

/** The number that a move added, as in "Hive 1 (2)", was not part of the name before that move. */
function nameThen(places: Places, hive: HiveRecord, record: Placed, when: string): string {
  const { name } = hive.data
  if (!ADDED_NUMBER.test(name)) return name
  const namedAt = lastChangedAt(hive, ['name'])
  const namedIn = apiaryIdOf(places, { hiveId: hive.id }, new Date(namedAt).toISOString())
  const cameLater = Date.parse(when) < namedAt && apiaryIdOf(places, record, when) !== namedIn
  return cameLater ? name.replace(ADDED_NUMBER, '') : name
}

/** The apiary in which the hive stood then, and the name that the hive was recorded under. */
export function placeOf(
  context: ReportContext,
  record: Placed & { hiveName?: string | null },
  when: string,
): Place {
  const hive = context.hiveIndex.hiveById.get(record.hiveId)
  const name = record.hiveName ?? (hive && nameThen(context, hive, record, when))
  const isDeleted = hive && !findLiveHive(context.hiveIndex, hive.id)
  return {
    apiary: apiaryNameOf(context, record, when),
    hive: isDeleted ? `${name} (${context.words('reports.deleted')})` : name,
  }
}

/** Rows of one moment, such as a whole apiary treated in a day, follow their apiary's and hive's names. */
export function* oldestFirst<T extends object>(
  items: readonly T[],
  timeOf: (item: T) => string,
): Steps<T[]> {
  const apiaryOf = ({ apiary = '' }: Partial<Place>): string => apiary
  const hiveOf = ({ hive = '' }: Partial<Place>): string => hive
  const byTime = yield* groupedInSteps(items, item => String(Date.parse(timeOf(item))))
  const moments = [...byTime].map(([time, group]) => ({ time: Number(time), group }))
  const sorted: T[] = []
  for (const { group } of moments.sort((a, b) => a.time - b.time)) {
    // An apiary at a time, since every hive may have been treated on one day.
    for (const [, rows] of [...groupedBy(group, apiaryOf)].sort(([a], [b]) => compareNames(a, b))) {
      for (const row of rows.sort((a, b) => compareNames(hiveOf(a), hiveOf(b)))) sorted.push(row)
      if (group.length > 1) yield sorted.length / items.length
    }
  }
  return sorted
}
