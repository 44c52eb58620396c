import { z } from 'zod'
import { compareNames } from '../lists/naturalOrder'
import type { Units } from '../records/settings'
import { dayField } from '../records/fields'
import { problem } from '../typing/formFields'
import type { HiveIndex } from '../hives/hiveIndex'

/** About 100 pages. A phone's PDF renderer holds the whole document in memory. */
export const PDF_ROW_LIMIT = 3000

export const reportRequestSchema = z
  .object({
    kind: z.enum(['inspections', 'register', 'medicines', 'harvests', 'sales']),
    from: dayField,
    to: dayField,
    format: z.enum(['pdf', 'csv']),
  })
  .refine(({ from, to }) => from <= to, problem('endBeforeStart', 'to'))

export type ReportRequest = z.infer<typeof reportRequestSchema>
export type ReportKind = ReportRequest['kind']

export interface ReportContext extends Pick<ReportRequest, 'from' | 'to'> {
  hiveIndex: HiveIndex
  units: Units
  /** The keeper's words for a key of the locale file. */
  words: (key: string) => string
}

export function inRange({ from, to }: ReportContext, day: string): boolean {
  return from <= day && day <= to
}

export interface Place {
  apiary?: string
  hive?: string
}

interface OfHive {
  hiveId: string
  hiveName?: string | null
  apiaryId?: string | null
  apiaryName?: string | null
}

/** The names or the apiary that the record was made under, or else today's. */
export function placeOf({ hiveIndex }: ReportContext, record: OfHive): Place {
  const hive = hiveIndex.hiveById.get(record.hiveId)?.data
  const apiaryId = record.apiaryId ?? hive?.apiaryId ?? ''
  return {
    apiary: record.apiaryName ?? hiveIndex.apiaryById.get(apiaryId)?.data.name,
    hive: record.hiveName ?? hive?.name,
  }
}

/** Rows of one moment, such as a whole apiary treated in a day, follow their apiary's and hive's names. */
export function oldestFirst<T extends object>(
  items: readonly T[],
  timeOf: (item: T) => string,
): T[] {
  const placeName = ({ apiary, hive }: Partial<Place>): string => `${apiary} ${hive}`
  return items
    .map(item => ({ item, time: Date.parse(timeOf(item)) }))
    .sort((a, b) => a.time - b.time || compareNames(placeName(a.item), placeName(b.item)))
    .map(({ item }) => item)
}
