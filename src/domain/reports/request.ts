import { z } from 'zod'
import { compareNames } from '../lists/naturalOrder'
import type { Units } from '../records/settings'
import { dayField } from '../records/fields'
import { problem } from '../typing/formFields'
import { apiaryNameOf, type Placed, type Places } from '../work/place'

/** About 100 pages. A phone's PDF renderer holds the whole document in memory. */
export const PDF_ROW_LIMIT = 3000

export const reportRequestSchema = z
  .object({
    kind: z.enum(['inspections', 'work', 'register', 'medicines', 'harvests', 'sales']),
    from: dayField,
    to: dayField,
    format: z.enum(['pdf', 'csv']),
  })
  .refine(({ from, to }) => from <= to, problem('endBeforeStart', 'to'))

export type ReportRequest = z.infer<typeof reportRequestSchema>
export type ReportKind = ReportRequest['kind']

export interface ReportContext extends Pick<ReportRequest, 'from' | 'to'>, Places {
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

/** The apiary in which the hive stood then, and the name that the hive was recorded under. */
export function placeOf(
  context: ReportContext,
  record: Placed & { hiveName?: string | null },
  when: string,
): Place {
  return {
    apiary: apiaryNameOf(context, record, when),
    hive: record.hiveName ?? context.hiveIndex.hiveById.get(record.hiveId)?.data.name,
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
