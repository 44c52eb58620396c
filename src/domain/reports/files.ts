import Papa from 'papaparse'
import { markup, type Markup } from '../documents/html'
import { PAPER, type Printable } from '../documents/printable'
import type { Cell, Table } from './table'

type Header = (columnKey: string) => string

const STARTS_LIKE_FORMULA = /^\s*[=+\-@]/

/** A zero-width space makes it text. The usual apostrophe would show in the cell. */
function asText(cell: Cell): Cell {
  return typeof cell === 'string' && STARTS_LIKE_FORMULA.test(cell) ? `\u200B${cell}` : cell
}

/** The byte-order mark tells spreadsheets that it is UTF-8. */
export function toCsv({ columns, rows }: Table, header: Header): string {
  const lines = [columns.map(({ key }) => header(key)), ...rows.map(row => row.map(asText))]
  return `\uFEFF${Papa.unparse(lines)}\r\n`
}

export interface ReportPages {
  title: string
  language: string
  /** The range, and for the register the keeper's name and address. */
  intro: string[]
  sections: { title: string; table: Table }[]
  header: Header
  number: (value: number) => string
}

const CSS = `
  body { font-size: 8pt }
  h1 { font-size: 15pt; margin: 0 0 2mm } h2 { font-size: 12pt; margin: 7mm 0 0; break-after: avoid }
  p { margin: 0 0 1mm; font-size: 10pt; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; margin-top: 3mm }
  tr { break-inside: avoid }
  th, td { border: 0.2mm solid #999; padding: 1mm; text-align: left; vertical-align: top }
  th { background: #eee; font-size: 7pt; hyphens: auto }
  td { white-space: pre-wrap; overflow-wrap: anywhere; min-width: 14mm }
  td.short { white-space: nowrap; min-width: 0; width: 1px }`

// Dates, numbers and short names stay on one line; only prose wraps.
const SHORT_CELL = 12

export function toPrintable(pages: ReportPages): Printable {
  const { title, language, intro, sections, header, number } = pages
  function cell(value: Cell): Markup {
    const text = typeof value === 'number' ? number(value) : (value ?? '')
    return markup`<td class="${text.length <= SHORT_CELL && 'short'}">${text}</td>`
  }
  function grid({ columns, rows }: Table): Markup {
    const printed = <T>(cells: T[]): T[] => cells.filter((_, index) => !columns[index]?.csvOnly)
    return markup`<table><thead><tr>${printed(columns).map(({ key }) => markup`<th>${header(key)}</th>`)}</tr></thead><tbody>${rows.map(row => markup`<tr>${printed(row).map(cell)}</tr>`)}</tbody></table>`
  }
  const [first, ...rest] = sections
  return {
    title,
    language,
    paper: { widthMm: PAPER.A4.heightMm, heightMm: PAPER.A4.widthMm },
    marginMm: 10,
    css: CSS,
    body: markup`<h1>${first?.title}</h1>${intro.map(line => markup`<p>${line}</p>`)}${first && grid(first.table)}${rest.map(section => markup`<h2>${section.title}</h2>${grid(section.table)}`)}`,
  }
}
