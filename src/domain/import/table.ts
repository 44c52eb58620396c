import { eachInSteps, type Steps } from '../lists/steps'
import { isBlank } from './cells'
import { dateIn } from './dates'
import { guessField } from './headers'
import { squash } from './words/lexicon'
import type { OwnWords } from './words/ownWords'

/** One sheet of a workbook, or a whole CSV file, as text. */
export interface Sheet {
  name: string
  rows: string[][]
}

/** What a sheet says of all its rows, in its name or above its header. */
interface Heading {
  sheet: string
  hive?: string
  apiary?: string
  year?: string
}

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number
  heading: Heading
  cells: string[]
}

export interface Table {
  headers: string[]
  rows: Row[]
}

/** A header further down than this is not looked for. */
export const ROWS_ABOVE_HEADER = 40

const isFilled = (cells: readonly string[]): boolean => cells.some(cell => cell.trim())

/** How much a row looks like the header: by the fields that it names, and then by its width. */
function headerScore(cells: readonly string[], own: OwnWords): number {
  const filled = cells.filter(cell => !isBlank(cell))
  const fields = new Set(filled.flatMap(cell => guessField(cell, own)?.field ?? []))
  const named = filled.length > 1 ? fields.size + Number(fields.has('date')) : 0
  return named + (named > 0 ? 0.9 : Math.min(filled.length, 3) / 10)
}

/** The index of the first of the rows that looks most like a header. */
export function headerIndex(rows: readonly string[][], own: OwnWords): number {
  const scores = rows.map(cells => headerScore(cells, own))
  return scores.indexOf(Math.max(...scores))
}

/** "A", "B" … "AA", as a spreadsheet names a column. */
function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26))
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last
}

/** A record card names its hive above the table: "Hive: 3", or "Hive" and "3" side by side. */
function headingOf(name: string, above: readonly string[][], own: OwnWords): Heading {
  const heading: Heading = { sheet: name, year: /^\s*((?:19|20)\d\d)\s*$/.exec(name)?.[1] }
  for (const cells of above) {
    const pieces = cells.flatMap(cell => cell.split(':')).filter(piece => !isBlank(piece))
    const fields = pieces.map(piece => guessField(piece, own)?.field)
    fields.forEach((field, index) => {
      if ((field === 'hive' || field === 'apiary') && !fields[index + 1]) {
        heading[field] ??= pieces[index + 1]?.trim()
      }
    })
  }
  return heading
}

export function* tableOf({ name, rows }: Sheet, own: OwnWords): Steps<Table> {
  // In a header of two rows, "Date" may stand in the upper one alone.
  const top = rows.slice(0, ROWS_ABOVE_HEADER).map((cells, line) =>
    cells.map((cell, index) => {
      const over = rows[line - 1]?.[index] ?? ''
      return cell.trim() || (isFilled(cells) && guessField(over, own) ? over : '')
    }),
  )
  const line = headerIndex(top, own)
  const headless = !!top[line]?.some(cell => /^\d+[-/.]\d+[-/.]\d/.test(cell) && dateIn(cell))
  const named = headless ? [] : (top[line] ?? [])
  const first = headless ? 0 : line + 1
  const heading = headingOf(name, rows.slice(0, Math.max(0, first - 1)), own)
  const isHeaderAgain = (cells: string[]): boolean =>
    !headless && cells.every((cell, index) => cell === rows[line]?.[index])
  const body: Row[] = []
  let width = named.length
  yield* eachInSteps(rows, (cells, index) => {
    if (index < first || !isFilled(cells) || isHeaderAgain(cells)) return
    body.push({ number: index + 1, heading, cells })
    width = Math.max(width, cells.length)
  })
  const headers = Array.from(
    { length: width },
    (_, index) => named[index]?.trim().replace(/\s+/g, ' ') || `(${columnLetters(index)})`,
  )
  return { headers, rows: body }
}

/** Several sheets as one, with their columns matched by header. */
export function* joinTables(tables: readonly Table[]): Steps<Table> {
  const headers: string[] = []
  const keys: string[] = []
  const rows: Row[] = []
  for (const table of tables) {
    const sources: number[] = []
    table.headers.forEach((header, source) => {
      const key = squash(header)
      const known = keys.findIndex((other, index) => other === key && !(index in sources))
      if (known < 0) headers.push(header)
      sources[known < 0 ? keys.push(key) - 1 : known] = source
    })
    yield* eachInSteps(table.rows, row =>
      rows.push({ ...row, cells: Array.from(sources, source => row.cells[source] ?? '') }),
    )
  }
  return { headers, rows }
}
