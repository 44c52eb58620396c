import { toMetric } from '../display/units'
import { UNNAMED_SIGN } from '../inspection/diseases'
import { weatherSchema, type Weather } from '../records/attachments'
import { DEFAULT_SAMPLE_BEES, inspectionSchema, type Inspection } from '../records/inspection'
import { ACTION_KINDS, actionSchema, FEEDS, type Action } from '../records/work'
import { figureIn, isBlank, measureIn, remembered } from './cells'
import type { Column } from './columns'
import { isAmong, RATING_FIELDS, WEATHER_FIELDS, type Field } from './fields'
import { unitsNamedIn } from './headers'
import { codesOf, KEEP, meaningSuggester, valueKey, type Meaning } from './meanings'
import { headerConcepts } from './words/headerWords'
import type { OwnWords } from './words/ownWords'

type Answers = Partial<Omit<Inspection, 'hiveId' | 'at' | 'notes'>>
type Work = Omit<Action, 'hiveId' | 'at'>

/** All that a row says, apart from its date and hive. */
export interface Findings {
  answers: Answers
  work: Work[]
  weather?: Omit<Weather, 'hiveId' | 'observedAt'>
  note: string
}

/** A cell that is not blank. While `kept` is set, its text goes into the note. */
interface Cell {
  column: Column
  text: string
  codes: Meaning
  figure?: number
  kept: boolean
}

const { shape } = inspectionSchema
const FIGURES = {
  framesBees: { range: shape.framesBees, unit: 'frames' },
  broodFrames: { range: shape.broodFrames, unit: 'frames' },
  stores: { range: shape.storesKg, unit: 'kg' },
  weight: { range: actionSchema.shape.amount, unit: 'kg' },
  miteCount: { range: shape.miteCount, unit: 'mites' },
  sampleBees: { range: shape.sampleBees, unit: 'bees' },
  mitesPer100: { range: shape.miteDropPerDay, unit: 'percent' },
  miteDrop: { range: shape.miteDropPerDay, unit: 'mites' },
}
const FIGURE_FIELDS = Object.keys(FIGURES) as (keyof typeof FIGURES)[]

/** Where columns disagree, the earlier of these stands and the other goes into the note. */
const QUEEN_FINDINGS = ['queenless', 'seen', 'eggs_only', 'not_seen', 'unsure'] as const
const COUNT_OF_SAMPLE = /^(\d{1,3})\s*(?:\/|per|in)\s*([1-9]\d\d)$/
const weatherReading = weatherSchema.omit({ hiveId: true, observedAt: true })

function figureOf({ field, units }: Column, text: string): number | undefined {
  if (!isAmong(FIGURE_FIELDS, field)) return undefined
  const { range, unit } = FIGURES[field]
  const measure = measureIn(field === 'miteCount' ? text.replace(COUNT_OF_SAMPLE, '$1') : text)
  if (!measure) return undefined
  let { value } = measure
  if (unit === 'kg') {
    const weighedIn = measure.unit ? unitsNamedIn(measure.unit) : units
    if (!weighedIn && value !== 0) return undefined
    value = toMetric('weight', value, weighedIn ?? 'metric')
  } else if (measure.unit && !headerConcepts(measure.unit)?.has(unit)) return undefined
  return range.safeParse(value).success ? value : undefined
}

export function meaningReader(column: Column, own: OwnWords): (text: string) => Meaning {
  const suggest = meaningSuggester(column, column.values, own)
  return text => column.meanings.get(valueKey(text)) ?? suggest(valueKey(text))
}

function cellReader(column: Column, own: OwnWords): (text: string) => Cell | null {
  const meaningOf = codesOf(column.field) && meaningReader(column, own)
  const read = (text: string): Cell | null => {
    if (isBlank(text)) return null
    const meaning = meaningOf?.(text)
    const figure = figureOf(column, text)
    const kept = meaning ? meaning.includes(KEEP) : figure === undefined
    return { column, text, codes: meaning?.filter(code => code !== KEEP) ?? [], figure, kept }
  }
  return column.field === 'other' ? read : remembered(read)
}

type CellsOf = (field: Field) => Cell[]

function queenOf(cellsOf: CellsOf): Answers {
  const cells = cellsOf('queen')
  const finding = QUEEN_FINDINGS.find(code => cells.some(({ codes }) => codes.includes(code)))
  for (const cell of cells) cell.kept ||= cell.codes.some(code => code !== finding)
  const answer = cellsOf('queenAnswer')[0]?.codes[0] as Answers['queenAnswer']
  if (finding === 'unsure') return { queenStatus: 'not_seen', queenAnswer: finding }
  return { queenStatus: finding, queenAnswer: answer }
}

/** The app stores a count and a sample. A rate alone takes the smallest sample that gives it. */
function mitesOf(cellsOf: CellsOf): Answers {
  const [count] = cellsOf('miteCount')
  const [rate] = cellsOf('mitesPer100')
  const [washed] = cellsOf('sampleBees')
  if (count?.figure === undefined && rate?.figure === undefined && !count?.text.endsWith('%')) {
    if (washed) washed.kept = true
    return {}
  }
  const stated =
    COUNT_OF_SAMPLE.exec(count?.text ?? '')?.[2] ??
    /[1-9][05]0/.exec(count?.column.header ?? '')?.[0]
  const sampleBees = washed?.figure ?? (stated ? Number(stated) : undefined)
  const per100 =
    rate?.figure ?? (count?.text.endsWith('%') ? figureIn(count.text.slice(0, -1)) : null)
  if (per100 === null) return { miteCount: count?.figure, sampleBees }

  const countIn = (bees: number): number => count?.figure ?? Math.round((per100 * bees) / 100)
  const implied =
    count?.figure === undefined
      ? [100, 300, 1000]
      : [DEFAULT_SAMPLE_BEES, Math.round((count.figure * 100) / per100)]
  const sample = (sampleBees ? [sampleBees] : implied).find(
    bees =>
      Math.abs((countIn(bees) * 100) / bees - per100) < 0.051 &&
      shape.sampleBees.safeParse(bees).success &&
      shape.miteCount.safeParse(countIn(bees)).success,
  )
  if (rate) rate.kept = !sample || count?.figure === undefined
  return sample
    ? { miteCount: countIn(sample), sampleBees: sample }
    : { miteCount: count?.figure, sampleBees }
}

function framesOf(cells: readonly Cell[]): number | undefined {
  const figures = cells.flatMap(({ figure }) => figure ?? [])
  if (figures.length < 2) return figures[0]
  const sum = Number(figures.reduce((a, b) => a + b).toFixed(3))
  if (shape.framesBees.safeParse(sum).success) return sum
  for (const cell of cells) cell.kept = true
  return undefined
}

function signsOf(cells: readonly Cell[]): string[] | undefined {
  const codes = cells.flatMap(cell => cell.codes)
  const named = [...new Set(codes)].filter(code => code !== 'yes' && code !== 'no')
  if (named.length === 0 && codes.includes('yes')) return [UNNAMED_SIGN]
  return codes.length > 0 ? named : undefined
}

function answersOf(cellsOf: CellsOf): Answers {
  const ticked = (field: Field): boolean | undefined => {
    const code = cellsOf(field)[0]?.codes[0]
    return code ? code === 'yes' : undefined
  }
  const full = ticked('full')
  const answers: Answers = {
    mode: full === undefined ? undefined : full ? 'full' : 'quick',
    eggsSeen: ticked('eggs'),
    framesBees: framesOf(cellsOf('framesBees')),
    broodFrames: framesOf(cellsOf('broodFrames')),
    storesKg: cellsOf('stores')[0]?.figure,
    miteDropPerDay: cellsOf('miteDrop')[0]?.figure,
    swarmCells: ticked('swarmCells'),
    diseaseSigns: signsOf(cellsOf('disease')),
    checkNextVisit: ticked('checkNextVisit'),
  }
  for (const field of RATING_FIELDS)
    answers[field] = Number(cellsOf(field)[0]?.codes[0]) || undefined
  const given: Record<string, unknown> = {}
  for (const part of [queenOf(cellsOf), mitesOf(cellsOf), answers] as (typeof given)[]) {
    for (const name in part) if (part[name] !== undefined) given[name] = part[name]
  }
  return given
}

function workOf(cellsOf: CellsOf): Work[] {
  const work = new Map<string, Work>()
  for (const { codes, text } of cellsOf('work')) {
    for (const kind of ACTION_KINDS.filter(name => codes.includes(name))) {
      const boxes = kind.startsWith('super') && codes.length === 1 && /^\D*([2-9])\D*$/.exec(text)
      const feed = kind === 'fed' && FEEDS.find(name => codes.includes(name))
      const details = { ...(feed && { feed }), ...(boxes && { amount: Number(boxes[1]) }) }
      work.set(kind, { ...work.get(kind), kind, ...details })
    }
  }
  const amount = cellsOf('weight')[0]?.figure
  if (amount) work.set('weighed', { kind: 'weighed', amount })
  return [...work.values()]
}

function weatherOf(cellsOf: CellsOf): Findings['weather'] {
  const [temperature] = cellsOf('temperature')
  if (!temperature) return undefined
  const units = temperature.column.header.includes('°F') ? 'imperial' : 'metric'
  const figure = (field: Field): number => figureIn(cellsOf(field)[0]?.text ?? '') ?? NaN
  const { data } = weatherReading.safeParse({
    tempC: toMetric('temperature', figure('temperature'), units),
    humidity: figure('humidity'),
    windKph: toMetric('speed', figure('wind'), units),
    code: figure('weatherCode'),
    source: cellsOf('weatherSource')[0]?.text,
  })
  for (const cell of WEATHER_FIELDS.flatMap(cellsOf)) cell.kept = !data
  return data
}

/** With `verbatim`, a note that reads "NA" is a note: the app's own report leaves blanks empty. */
export function findingsReader(
  columns: readonly Column[],
  own: OwnWords,
  verbatim: boolean,
): (texts: readonly string[], unread: readonly Column[]) => Findings {
  const notes = columns.filter(({ field }) => field === 'notes')
  const readers = columns
    .filter(({ field }) => !isAmong(['date', 'time', 'apiary', 'hive', 'notes', 'ignored'], field))
    .map(column => ({ index: column.index, read: cellReader(column, own) }))

  return (texts, unread) => {
    const cells: Cell[] = []
    for (const { index, read } of readers) {
      const cell = read(texts[index]?.trim() ?? '')
      if (cell) cells.push({ ...cell })
    }
    const cellsOf: CellsOf = field => cells.filter(({ column }) => column.field === field)
    const found = {
      answers: answersOf(cellsOf),
      work: workOf(cellsOf),
      weather: weatherOf(cellsOf),
    }
    const written = notes.map(({ index }) => texts[index] ?? '')
    const homeless = [...unread, ...cells.filter(({ kept }) => kept).map(({ column }) => column)]
    const lines = [
      ...(verbatim ? written : written.map(text => (isBlank(text) ? '' : text.trim()))),
      ...homeless.map(
        ({ header, index }) => `${header.replace(/\s?:$/, '')}: ${texts[index]?.trim()}`,
      ),
    ]
    return { ...found, note: lines.filter(Boolean).join('\n') }
  }
}
