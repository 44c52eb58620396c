import { eachInSteps, type Steps } from '../lists/steps'
import type { Units } from '../records/settings'
import { figureIn, isBlank } from './cells'
import { dateIn, timeIn } from './dates'
import {
  isAmong,
  RATING_FIELDS,
  REPEATABLE_FIELDS,
  SUMMED_FIELDS,
  WEATHER_FIELDS,
  type Field,
} from './fields'
import { guessField, unitsNamedIn, type Guess } from './headers'
import { valueKey, wordRating, type Meaning } from './meanings'
import type { Table } from './table'
import { headerConcepts } from './words/headerWords'
import { fits, squash } from './words/lexicon'
import type { OwnWords } from './words/ownWords'

export interface Scale {
  low: number
  high: number
  /** The low end is the calm, strong or solid one. */
  backward: boolean
}

/** How one column is read: as suggested, and then as the keeper changed it. */
export interface Column {
  index: number
  header: string
  /** Its different values, the commonest first. */
  values: string[]
  field: Field
  scale: Scale
  /** Of a weight. Null until the header, every value or the keeper has said. */
  units: Units | null
  /** An empty cell means the same as the one above, as with merged cells. */
  repeats: boolean
  /** Those that the keeper gave, by `valueKey`. */
  meanings: ReadonlyMap<string, Meaning>
}

const MOST_VALUES = 200
const RANGE = /\b([01])\s?(?:[-–_]|\.\.|to|bis|à|a)\s?(10|[3-9])\b/
/** With this many of the report's headers, the score among them, a file is the app's own. */
const OWN_HEADERS = 15

function* survey({ rows }: Table, index: number): Steps<Pick<Column, 'values' | 'repeats'>> {
  const counts = new Map<string, number>()
  let [filled, reach] = [0, 0]
  yield* eachInSteps(rows, ({ cells }, line) => {
    const cell = cells[index]?.trim()
    if (!cell) return
    filled++
    reach = line + 1
    if (counts.size < MOST_VALUES || counts.has(cell)) counts.set(cell, (counts.get(cell) ?? 0) + 1)
  })
  // A few gaps are slips. Many are a habit.
  const repeats = reach - filled > 1 && filled <= reach * 0.6
  const values = new Map<string, string>()
  for (const [value] of [...counts].sort((a, b) => b[1] - a[1])) {
    if (!isBlank(value) && !values.has(valueKey(value))) values.set(valueKey(value), value)
  }
  return { values: [...values.values()], repeats }
}

const figuresIn = (values: readonly string[]): number[] =>
  values.flatMap(value => figureIn(value) ?? [])

function scaleOf(header: string, values: readonly string[]): Scale {
  const figures = figuresIn(values)
  const [, low, high] = RANGE.exec(header) ?? []
  const [, lowWord = ''] = /\b[01]\s?[=:]\s?([\p{L} ]+)/u.exec(header) ?? []
  const backward = lowWord
    ? RATING_FIELDS.some(field => (wordRating(field, lowWord) ?? 0) > 3)
    : !!headerConcepts(header)?.has('aggression')
  if (high) return { low: Number(low), high: Number(high), backward }
  // One value past 5 among lower ones is likelier a slip than a longer scale.
  const past = figures.filter(figure => figure > 5 && figure <= 10).length
  const longer = past > 1 || (past === 1 && (figures.length < 4 || figures.includes(10)))
  return { low: longer && figures.includes(0) ? 0 : 1, high: longer ? 10 : 5, backward }
}

const mostly = (values: readonly string[], test: (value: string) => unknown): boolean =>
  values.filter(test).length * 2 >= Math.max(1, values.length)

/** Whether the values bear the header out. */
function suits(field: Field, { header, values }: Column): boolean {
  const figures = figuresIn(values)
  if (field === 'date') return values.some(dateIn)
  if (field === 'time') return mostly(values, value => timeIn(value) !== undefined)
  if (isAmong(RATING_FIELDS, field)) return figures.filter(figure => figure > 10).length < 2
  if (isAmong(SUMMED_FIELDS, field) && headerConcepts(header)?.has('frames') === false) {
    // "Brood" alone may be a rating or a tick.
    return figures.some(figure => figure > 5) && figures.every(figure => figure <= 60)
  }
  // "Frames" alone is the size of the hive if it seldom changes.
  if (fits(headerConcepts(header), [field, 'frames'])) return figures.length > 3
  return values.length > 0
}

/** "year", "month" or "day", if the column holds only that part of the date. */
export function datePartOf(header: string): string | undefined {
  const concepts = headerConcepts(header)
  const part = ['year', 'month', 'day', 'tag'].find(name => fits(concepts, [null, name]))
  return part === 'tag' ? 'day' : part
}

const isOneBox = ({ header }: Column): boolean =>
  ['box', 'figure'].some(concept => headerConcepts(header)?.has(concept))

/** Hundreds of "Bees" are those that were washed for mites. */
const isMiteSample = ({ header, values }: Column): boolean =>
  fits(headerConcepts(header), [null, 'bees', 'number amount']) &&
  mostly(values, value => Number(value) >= 100 && Number(value) < 1000)

export function isOwnReport({ headers }: Table, own: OwnWords): boolean {
  const fields = headers.flatMap(header => own.headers.get(squash(header)) ?? [])
  return fields.includes('score') && fields.length >= OWN_HEADERS
}

function chooseFields(columns: readonly Column[], own: OwnWords): Map<Column, Field> {
  const chosen = new Map<Column, Field>()
  const holderOf = (field: Field): Column | undefined => [...chosen].find(e => e[1] === field)?.[0]
  const parts = columns.filter(({ header, values }) => values.length > 0 && datePartOf(header))
  const guesses = columns
    .flatMap((column): [Column, Guess][] => {
      const guess = guessField(column.header, own)
      if (guess && isMiteSample(column)) return [[column, { ...guess, field: 'sampleBees' }]]
      return guess && suits(guess.field, column) ? [[column, guess]] : []
    })
    .sort(([a, x], [b, y]) => Number(isOneBox(a)) - Number(isOneBox(b)) || x.rank - y.rank)

  if (!guesses.some(([, { field }]) => field === 'date')) {
    const dated = columns.find(({ values }) =>
      mostly(values, value => figureIn(value) === null && dateIn(value)),
    )
    const inParts = parts.some(({ header }) => datePartOf(header) === 'month')
    for (const column of dated ? [dated] : inParts ? parts : []) chosen.set(column, 'date')
  }
  for (const [column, { field }] of guesses) {
    const holder = holderOf(field)
    const joins = isAmong(SUMMED_FIELDS, field)
      ? holder && isOneBox(holder)
      : field !== 'date' && isAmong(REPEATABLE_FIELDS, field)
    if (!chosen.has(column) && (!holder || joins)) chosen.set(column, field)
  }
  const year = parts.find(({ header }) => datePartOf(header) === 'year')
  const yearless = holderOf('date')?.values.some(value => dateIn(value)?.figures.length === 2)
  if (year && yearless) chosen.set(year, 'date')
  return chosen
}

/** The app's own report is read by its headers alone. What it derives is worked out afresh. */
function ownField(header: string, table: Table, own: OwnWords): Field {
  const fieldOf = (text: string): Field => own.headers.get(squash(text)) ?? 'other'
  const field = fieldOf(header)
  const partial = isAmong(WEATHER_FIELDS, field) && !table.headers.some(h => fieldOf(h) === 'wind')
  return field === 'score' ? 'ignored' : partial ? 'other' : field
}

export function* suggestColumns(table: Table, own: OwnWords): Steps<Column[]> {
  const columns: Column[] = []
  for (const [index, header] of table.headers.entries()) {
    yield index / table.headers.length
    const { values, repeats } = yield* survey(table, index)
    columns.push({
      index,
      header,
      values,
      field: 'other',
      scale: scaleOf(header, values),
      units: unitsNamedIn(header),
      repeats,
      meanings: new Map(),
    })
  }
  const chosen = isOwnReport(table, own) ? null : chooseFields(columns, own)
  return columns.map(column => ({
    ...column,
    field: chosen ? (chosen.get(column) ?? 'other') : ownField(column.header, table, own),
  }))
}

/** The columns after one is changed. A column that held its field goes into the note instead. */
export function withColumn(columns: readonly Column[], changed: Column): Column[] {
  const displaces = ({ field, header }: Column): boolean =>
    field === changed.field &&
    (field === 'date'
      ? !datePartOf(header) && !datePartOf(changed.header)
      : !isAmong(REPEATABLE_FIELDS, field))
  return columns.map(column => {
    if (column.index === changed.index) return changed
    return displaces(column) ? { ...column, field: 'other' } : column
  })
}
