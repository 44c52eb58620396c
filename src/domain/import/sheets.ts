import { mapInSteps, type Steps } from '../lists/steps'
import { suggestColumns, type Column } from './columns'
import { isAmong } from './fields'
import { COLUMN_LIMIT, RejectedFile, ROW_LIMIT } from './limits'
import { withNamesForIds } from './namesById'
import { joinTables, tableOf, type Sheet, type Table } from './table'
import type { OwnWords } from './words/ownWords'

interface SheetOption {
  /** Null stands for all the sheets that hold inspections. */
  name: string | null
  table: Table
  /** As they are suggested. */
  columns: Column[]
}

/** The tables that a keeper can choose from. */
export interface SheetChoice {
  options: SheetOption[]
  /** Undefined if the keeper must be asked. */
  suggested: number | undefined
}

const nameOf = ({ rows }: Table): string => rows[0]?.heading.sheet ?? ''

/** In a workbook with a sheet for each hive, the sheet's name is the hive's. */
function* asCardOfHive(table: Table): Steps<Table> {
  const first = table.rows[0]?.heading
  if (!first || first.hive || first.year) return table
  const heading = { ...first, hive: first.sheet }
  return { ...table, rows: yield* mapInSteps(table.rows, row => ({ ...row, heading })) }
}

function holdsInspections({ columns }: SheetOption): boolean {
  const fields = columns.map(({ field }) => field)
  const plain = ['date', 'time', 'apiary', 'hive', 'notes', 'other'] as const
  return fields.includes('date') && fields.some(field => !isAmong(plain, field))
}

export function* chooseSheets(sheets: readonly Sheet[], own: OwnWords): Steps<SheetChoice> {
  if (sheets.some(({ rows }) => rows.some(cells => cells.length > COLUMN_LIMIT))) {
    throw new RejectedFile('tooManyColumns', COLUMN_LIMIT)
  }
  const tables: Table[] = []
  for (const sheet of sheets) yield tables.push(yield* tableOf(sheet, own)) / sheets.length
  const filled = tables.filter(({ rows }) => rows.length > 0)
  if (filled.length === 0) throw new RejectedFile('empty')
  if (filled.reduce((sum, { rows }) => sum + rows.length, 0) > ROW_LIMIT) {
    throw new RejectedFile('tooManyRows', ROW_LIMIT)
  }
  const options: SheetOption[] = []
  for (const table of yield* withNamesForIds(filled, own)) {
    options.push({ name: nameOf(table), table, columns: yield* suggestColumns(table, own) })
  }
  const likely = options.length > 1 ? options.filter(holdsInspections) : options
  if (likely.length < 2) return { options, suggested: likely[0] && options.indexOf(likely[0]) }
  for (const option of options) option.table = yield* asCardOfHive(option.table)
  const joined = yield* joinTables(likely.map(({ table }) => table))
  const all = { name: null, table: joined, columns: yield* suggestColumns(joined, own) }
  return { options: [all, ...options], suggested: undefined }
}
