import { mapInSteps, type Steps } from '../lists/steps'

/** Money, which is printed with all of its currency's decimals. */
export interface Amount {
  amount: number
  digits: number
}

export type Cell = string | number | Amount | null | undefined

export interface Column<Row> {
  /** Its header reads `reports.column.<key>`, or the key itself if that has a dot. */
  key: string
  value: (row: Row) => Cell
  /** Left out of the PDF, where the page is too narrow or another section has it. */
  csvOnly?: boolean
  /** Seldom filled in, so the PDF makes room for it only if a row has it. */
  sparse?: boolean
  /** Holds `YYYY-MM-DD` dates, which the PDF writes the keeper's way. */
  dated?: boolean
}

export interface Table {
  columns: Omit<Column<unknown>, 'value'>[]
  rows: Cell[][]
  /** Only the PDF has these rows: in a spreadsheet they would be summed again. */
  totals?: Cell[][]
}

export function* tabulate<Row>(columns: Column<Row>[], rows: readonly Row[]): Steps<Table> {
  const cells = yield* mapInSteps(rows, row => columns.map(({ value }) => value(row)))
  const isEmpty = (index: number): boolean => cells.every(row => (row[index] ?? '') === '')
  return {
    columns: columns.map((column, index) =>
      column.sparse && isEmpty(index) ? { ...column, csvOnly: true } : column,
    ),
    rows: cells,
  }
}

/** Each total gives its cells by column key. */
export function withTotals(table: Table, totals: Record<string, Cell>[]): Table {
  return { ...table, totals: totals.map(total => table.columns.map(({ key }) => total[key])) }
}

export function rounded(value: number | null | undefined): number | null {
  return value == null ? null : Number(value.toFixed(2))
}
