import { apiarySchema } from '../records/apiary'
import { HIVE_NAME_LIMIT } from '../records/hive'
import { dayOf } from '../time/days'
import { isBlank, nameIn, remembered } from './cells'
import { datePartOf, isOwnReport, type Column } from './columns'
import { dateIn, dayIn, instantOf, lacksYear, timeIn, type DateOrder } from './dates'
import type { Field } from './fields'
import { findingsReader, type Findings } from './findings'
import type { Row, Table } from './table'
import type { OwnWords } from './words/ownWords'

/** One row, read. */
export interface Visit extends Findings {
  row: Row
  /** "" if the file does not say. */
  apiary: string
  hive: string
  at: number
}

export interface UnreadRow {
  row: Row
  cause: 'noDate' | 'badDate' | 'futureDate' | 'noHive' | 'longName' | 'nothing'
  text: string
}

export interface Reading {
  columns: readonly Column[]
  order: DateOrder
  /** For dates that have none. */
  year: number
  /** For a sheet that is one hive's card, and does not name it. */
  hive: string
  now: number
}

const DITTO = /^(["”〃]|''|-\s?["|]{1,2}\s?-|ditto|dito|idem)$/i
export const APIARY_NAME_LIMIT = apiarySchema.shape.name.maxLength ?? 0

/** Reads a column from the top down, so that ditto marks and merged cells take the value above. */
function downward({ index, repeats }: Column): (row: Row) => string {
  let above = ''
  let heading: Row['heading'] | undefined
  return row => {
    const text = row.cells[index]?.trim() ?? ''
    if (row.heading !== heading) above = ''
    heading = row.heading
    if (!DITTO.test(text) && (text || !repeats)) above = text
    return above
  }
}

/** Gives each row's date as one text, with the year of its own column or sheet. Call it in order. */
export function dateTextReader(columns: readonly Column[]): (row: Row) => string {
  const dated = columns.filter(({ field }) => field === 'date')
  const parts = dated.map(column => ({
    part: dated.length > 1 ? datePartOf(column.header) : undefined,
    read: downward(column),
  }))
  const isYearless = remembered(text => {
    const date = dateIn(text)
    return !!date && lacksYear(date)
  })
  return row => {
    const texts = new Map(parts.map(({ part, read }) => [part, read(row)]))
    const year = texts.get('year') ?? row.heading.year
    const text = texts.has('month')
      ? `${texts.get('day') ?? texts.get(undefined)}.${texts.get('month')}`
      : (texts.get(undefined) ?? texts.get('day') ?? '')
    return year && isYearless(text) ? `${text} ${year}` : text
  }
}

/** Call what it gives for each row in order. */
export function visitReader(
  table: Table,
  { columns, order, year, hive: onlyHive, now }: Reading,
  own: OwnWords,
): (row: Row) => Visit | UnreadRow {
  const verbatim = isOwnReport(table, own)
  const columnOf = (wanted: Field): Column | undefined =>
    columns.find(({ field }) => field === wanted)
  function nameReader(field: 'hive' | 'apiary', otherwise: string): (row: Row) => string {
    const column = columnOf(field)
    if (!column) return ({ heading }) => nameIn(heading[field] ?? otherwise)
    const read = downward(column)
    const tidy = remembered(text => (verbatim ? text : isBlank(text) ? '' : nameIn(text)))
    return row => tidy(read(row))
  }
  const [hiveOf, apiaryOf] = [nameReader('hive', onlyHive), nameReader('apiary', '')]
  const dateTextOf = dateTextReader(columns)
  const findingsOf = findingsReader(columns, own, verbatim)
  const dateOf = remembered(text => {
    const date = dateIn(text)
    return date && { ...date, day: dayIn(date, order, year) }
  })
  const timeOf = remembered(timeIn)
  const clock = columnOf('time')
  const tonight = Date.parse(`${dayOf(now)}T23:59:59.999`)
  const anchors = columns.filter(({ field }) => field === 'date' || field === 'hive')
  const rowsAt = new Map<number, number>()

  return row => {
    const [text, hive, apiary] = [dateTextOf(row), hiveOf(row), apiaryOf(row)]
    const date = dateOf(text)
    if (!date?.day) return { row, cause: isBlank(text) ? 'noDate' : 'badDate', text }
    // A row may take its date or its hive from above, but not both.
    if (anchors.length > 1 && anchors.every(({ index }) => !row.cells[index]?.trim())) {
      return { row, cause: 'noDate', text: '' }
    }
    if (!hive) return { row, cause: 'noHive', text: '' }
    if (hive.length > HIVE_NAME_LIMIT) return { row, cause: 'longName', text: hive }
    if (apiary.length > APIARY_NAME_LIMIT) return { row, cause: 'longName', text: apiary }

    const timeText = (clock && row.cells[clock.index]) ?? ''
    const time = timeOf(timeText)
    const unread = clock && time === undefined && !isBlank(timeText) ? [clock] : []
    const findings = findingsOf(row.cells, unread)
    const { answers, work, note } = findings
    if (!note && work.length === 0 && Object.keys(answers).length === 0) {
      return { row, cause: 'nothing', text: '' }
    }
    // Midnight is how programs write a date that has no time.
    const written = instantOf(
      date.day,
      time ?? (date.time || undefined),
      date.time ? date.offset : undefined,
    )
    if (written > tonight) return { row, cause: 'futureDate', text }
    // A millisecond apart, rows of one minute keep the file's order.
    const earlier = rowsAt.get(written) ?? 0
    rowsAt.set(written, Math.min(earlier + 1, 999))
    return { row, apiary, hive, at: Math.min(written + earlier, now), ...findings }
  }
}
