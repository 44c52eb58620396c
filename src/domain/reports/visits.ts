import dayjs from 'dayjs'
import type { Placed } from '../work/place'
import { inRange, inScope, oldestFirst, placeOf, type Place, type ReportContext } from './request'
import type { Column } from './table'

type Located = Place & { local: string }

/** What happened within the range, oldest first, with its place and local time. */
export function visitRows<T extends Placed & { at: string }>(
  visits: readonly T[],
  context: ReportContext,
): (T & Located)[] {
  const rows = visits.flatMap(visit => {
    const local = dayjs(visit.at).format('YYYY-MM-DDTHH:mm')
    const listed = inRange(context, local.slice(0, 10)) && inScope(context, visit, visit.at)
    return listed ? [{ ...visit, ...placeOf(context, visit, visit.at), local }] : []
  })
  return oldestFirst(rows, ({ at }) => at)
}

export const WHEN_AND_WHERE: Column<Located>[] = [
  { key: 'date', value: row => row.local.slice(0, 10), dated: true },
  { key: 'time', value: row => row.local.slice(11), csvOnly: true },
  { key: 'apiary', value: row => row.apiary },
  { key: 'hive', value: row => row.hive },
]
