import { mapInSteps, within, type Steps } from '../lists/steps'
import { localTimeOf } from '../time/days'
import type { Placed } from '../work/place'
import { inRange, inScope, oldestFirst, placeOf, type Place, type ReportContext } from './request'
import { tabulate, type Cell, type Column, type Table } from './table'

type Located = Place & { local: string }

/** What happened within the range, oldest first, with its place and local time. */
export function* visitRows<T extends Placed & { at: string }>(
  visits: readonly T[],
  context: ReportContext,
): Steps<(T & Located)[]> {
  const rows = yield* mapInSteps(visits, visit => {
    const local = localTimeOf(visit.at)
    const listed = inRange(context, local.slice(0, 10)) && inScope(context, visit, visit.at)
    return listed ? [{ ...visit, ...placeOf(context, visit, visit.at), local }] : []
  })
  return yield* oldestFirst(rows.flat(), ({ at }) => at)
}

export const WHEN_AND_WHERE: Column<Located>[] = [
  { key: 'date', value: row => row.local.slice(0, 10), dated: true },
  { key: 'time', value: row => row.local.slice(11), csvOnly: true },
  { key: 'apiary', value: row => row.apiary },
  { key: 'hive', value: row => row.hive },
]

type Moment = Located & { at: string }

export interface VisitTable extends Table {
  /** When and where each row happened. */
  moments: readonly Moment[]
}

export function* tabulateVisits<Row extends Moment>(
  columns: Column<Row>[],
  rows: readonly Row[],
): Steps<VisitTable> {
  return { ...(yield* tabulate(columns, rows)), moments: rows }
}

/** Joins the tables of different hives, so that their rows can be put in order a day at a time. */
export class VisitsByDay {
  columns: Table['columns'] = []
  private readonly byDay = new Map<string, (Place & { at: string; cells: Cell[] })[]>()

  add({ columns, rows, moments }: VisitTable): void {
    // A sparse column is printed if any hive fills it.
    this.columns = columns.map((column, index) =>
      column.csvOnly ? (this.columns[index] ?? column) : column,
    )
    moments.forEach(({ local, at, apiary, hive }, index) => {
      const day = local.slice(0, 10)
      const visits = this.byDay.get(day) ?? []
      visits.push({ at, apiary, hive, cells: rows[index] ?? [] })
      this.byDay.set(day, visits)
    })
  }

  *rows(): Steps<Cell[][]> {
    const rows: Cell[][] = []
    const days = [...this.byDay.keys()].sort()
    for (const [done, day] of days.entries()) {
      const steps = oldestFirst(this.byDay.get(day) ?? [], ({ at }) => at)
      for (const { cells } of yield* within(done / days.length, steps)) rows.push(cells)
    }
    return rows
  }
}
