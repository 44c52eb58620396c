import Papa from 'papaparse'
import type { Header } from './files'
import type { Amount, Cell, Table } from './table'

// Load this with import(): Metro puts what two late-loaded scripts share in the first load.

export const parseCsv = Papa.parse

// Spreadsheets may split at these as well as at commas.
const OTHER_SEPARATORS = /[;\t]/
// One that does may take no notice of a quote in mid-line, so any piece can become a cell.
const BEFORE_FORMULA = /^(?=\s*[=+\-@])|[;\t\r\n](?=[ "]*[=+\-@])/g

function csvCell(cell: Cell): Exclude<Cell, Amount> {
  if (cell && typeof cell === 'object') return cell.amount
  // A zero-width space makes it text. The usual apostrophe would show in the cell.
  return typeof cell === 'string' ? cell.replace(BEFORE_FORMULA, '$&\u200B') : cell
}

/** Rows to put after those of `toCsv`. */
export function csvLines(rows: Table['rows']): string {
  const cells = rows.map(row => row.map(csvCell))
  return `${Papa.unparse(cells, { quotes: cell => OTHER_SEPARATORS.test(cell) })}\r\n`
}

/** The byte-order mark tells spreadsheets that it is UTF-8. */
export function toCsv({ columns, rows }: Table, header: Header): string {
  return `\uFEFF${csvLines([columns.map(({ key }) => header(key)), ...rows])}`
}
