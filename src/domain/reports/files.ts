import { markup, type Markup } from '../documents/html'
import { PAPER, type Printable } from '../documents/printable'
import type { Formats } from '../display/formats'
import { mapInSteps, type Steps } from '../lists/steps'
import type { Cell, Table } from './table'

export type Header = (columnKey: string) => string

export interface ReportPages {
  title: string
  language: string
  /** The range, and for the register the keeper's name and address. */
  intro: string[]
  sections: { title: string; table: Table }[]
  header: Header
  formats: Formats
}

const CSS = `
  body { font-size: 8pt }
  h1 { font-size: 15pt; margin: 0 0 2mm } h2 { font-size: 12pt; margin: 7mm 0 0; break-after: avoid }
  p { margin: 0 0 1mm; font-size: 10pt; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; margin-top: 3mm }
  tr { break-inside: avoid }
  th, td { border: 0.2mm solid #999; padding: 1mm; text-align: left; vertical-align: top }
  th { background: #eee; font-size: 7pt; hyphens: auto }
  th.narrow { width: 1px }
  td { white-space: pre-wrap }
  th.figure, td.figure { text-align: right }
  tr.total { font-weight: bold }
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 7pt sans-serif } }
  td.short { white-space: nowrap }
  td.breakable { hyphens: auto; overflow-wrap: anywhere; min-width: 18mm }`

const isFigure = (value: Cell): boolean => value != null && typeof value !== 'string'
const isShort = (text: string): boolean => text.length <= 12

/** Dates, numbers and short names stay on one line. Prose wraps, and only a long word may break. */
function cell(text: string, figure?: boolean): Markup {
  const kind = isShort(text) ? 'short' : !text.split(/\s/).every(isShort) && 'breakable'
  return markup`<td class="${kind} ${figure && 'figure'}">${text}</td>`
}

// A dose or product name may share the cell, so only what can be a date counts.
const DAY = /\b\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\b/g

export function* toPrintable(pages: ReportPages): Steps<Printable> {
  const { title, language, intro, sections, header, formats } = pages
  function textOf(value: Cell, dated?: boolean): string {
    if (typeof value === 'number') return formats.number(value, 3)
    if (typeof value === 'string')
      return dated ? value.replace(DAY, found => formats.shortDay(found)) : value
    return value ? formats.fixed(value.amount, value.digits) : ''
  }
  function* grid({ columns, rows: entries, totals = [] }: Table): Steps<Markup> {
    const printed = <T>(cells: T[]): T[] => cells.filter((_, index) => !columns[index]?.csvOnly)
    const rows = [...entries, ...totals]
    const figures = printed(columns.map((_, index) => rows.some(row => isFigure(row[index]))))
    const texts = yield* mapInSteps(rows, row =>
      printed(row.map((value, index) => textOf(value, columns[index]?.dated))),
    )
    const headers = printed(columns).map(({ key }, index) => {
      const narrow = texts.every(row => isShort(row[index] ?? ''))
      return markup`<th class="${narrow && 'narrow'} ${figures[index] && 'figure'}">${header(key)}</th>`
    })
    const lines = yield* mapInSteps(texts, (row, line) => {
      const cells = row.map((text, index) => cell(text, figures[index]))
      return markup`<tr class="${line >= entries.length && 'total'}">${cells}</tr>`
    })
    return markup`<table><thead><tr>${headers}</tr></thead><tbody>${lines}</tbody></table>`
  }
  const [first, ...rest] = sections
  const grids = [first && (yield* grid(first.table))]
  for (const { title, table } of rest) grids.push(markup`<h2>${title}</h2>${yield* grid(table)}`)
  return {
    title,
    language,
    paper: { widthMm: PAPER.A4.heightMm, heightMm: PAPER.A4.widthMm },
    marginMm: 10,
    css: CSS,
    body: markup`<h1>${first?.title}</h1>${intro.map(line => markup`<p>${line}</p>`)}${grids}`,
  }
}
