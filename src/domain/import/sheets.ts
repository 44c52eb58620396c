import { suggestColumns } from './columns'
import { isAmong } from './fields'
import { COLUMN_LIMIT, RejectedFile, ROW_LIMIT } from './limits'
import { withNamesForIds } from './namesById'
import { joinTables, tableOf, type Sheet, type Table } from './table'
import type { OwnWords } from './words/ownWords'

/** The tables that a keeper can choose from. */
export interface SheetChoice {
  /** A null name stands for all the sheets that hold inspections. */
  options: { name: string | null; table: Table }[]
  /** Undefined if the keeper must be asked. */
  suggested: number | undefined
}

const nameOf = ({ rows }: Table): string => rows[0]?.heading.sheet ?? ''

/** In a workbook with a sheet for each hive, the sheet's name is the hive's. */
function asCardOfHive(table: Table): Table {
  const first = table.rows[0]?.heading
  if (!first || first.hive || first.year) return table
  const heading = { ...first, hive: first.sheet }
  return { ...table, rows: table.rows.map(row => ({ ...row, heading })) }
}

export function chooseSheets(sheets: readonly Sheet[], own: OwnWords): SheetChoice {
  if (sheets.some(({ rows }) => rows.some(cells => cells.length > COLUMN_LIMIT))) {
    throw new RejectedFile('tooManyColumns', COLUMN_LIMIT)
  }
  const filled = sheets.map(sheet => tableOf(sheet, own)).filter(({ rows }) => rows.length > 0)
  if (filled.length === 0) throw new RejectedFile('empty')
  if (filled.reduce((sum, { rows }) => sum + rows.length, 0) > ROW_LIMIT) {
    throw new RejectedFile('tooManyRows', ROW_LIMIT)
  }
  const tables = withNamesForIds(filled, own)
  const holdsInspections = (table: Table): boolean => {
    const fields = suggestColumns(table, own).map(({ field }) => field)
    const plain = ['date', 'time', 'apiary', 'hive', 'notes', 'other'] as const
    return fields.includes('date') && fields.some(field => !isAmong(plain, field))
  }
  const likely = tables.length > 1 ? tables.filter(holdsInspections) : tables
  const several = likely.length > 1
  const options = tables.map(table => ({
    name: nameOf(table),
    table: several ? asCardOfHive(table) : table,
  }))
  if (!several) return { options, suggested: likely[0] && tables.indexOf(likely[0]) }
  const all = { name: null, table: joinTables(likely.map(asCardOfHive)) }
  return { options: [all, ...options], suggested: undefined }
}
