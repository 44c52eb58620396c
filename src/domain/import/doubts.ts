import { eachInSteps, type Steps } from '../lists/steps'
import { figureIn, isBlank } from './cells'
import type { Column } from './columns'
import { dateDoubts, type DateDoubts } from './dates'
import { isAmong } from './fields'
import { unitsNamedIn } from './headers'
import type { Placing } from './homes'
import type { Row, Table } from './table'
import { dateTextReader, type Reading } from './visits'

/** What a file leaves open, and the keeper must be asked. */
export interface Doubts extends DateDoubts {
  /** Columns of weights that name no unit. */
  weights: Column[]
  /** Some rows name no apiary. */
  apiary: boolean
  /** Nothing names the hive. */
  hive: boolean
}

type Settled = Pick<Reading, 'order' | 'year' | 'hive'> & Placing

export type Replies = Partial<Settled>

function lacksUnit({ field, header, values }: Column): boolean {
  return isAmong(['stores', 'weight'], field) && !unitsNamedIn(header) && values.some(figureIn)
}

export function* doubtsOf(
  { rows }: Table,
  columns: readonly Column[],
  today: string,
): Steps<Doubts> {
  const dateTextOf = dateTextReader(columns)
  const apiary = columns.find(({ field }) => field === 'apiary')
  const namesNoApiary = ({ cells, heading }: Row): boolean =>
    apiary ? !apiary.repeats && isBlank(cells[apiary.index] ?? '') : !heading.apiary
  const dates = new Set<string>()
  let lacksApiary = false
  yield* eachInSteps(rows, row => {
    const date = dateTextOf(row)
    dates.add(date)
    lacksApiary ||= /\d/.test(date) && namesNoApiary(row)
  })
  return {
    ...(yield* dateDoubts([...dates], today)),
    weights: columns.filter(lacksUnit),
    apiary: lacksApiary,
    hive:
      !columns.some(({ field }) => field === 'hive') && rows.some(({ heading }) => !heading.hive),
  }
}

export function isSettled(doubts: Doubts, { order, year, apiary, hive }: Replies): boolean {
  return (
    (doubts.orders.length < 2 || doubts.orders.some(way => way.order === order)) &&
    (!doubts.yearless || !!year) &&
    doubts.weights.every(({ units }) => units) &&
    (!doubts.apiary || !!apiary?.name.trim()) &&
    (!doubts.hive || !!hive?.trim())
  )
}

/** Until a question is answered a stand-in serves, so that the preview can count the rows. */
export function readingOf({ orders }: Doubts, replies: Replies, today: string): Settled {
  return {
    order: (orders.find(({ order }) => order === replies.order) ?? orders[0])?.order ?? 'dmy',
    year: replies.year ?? Number(today.slice(0, 4)) - 1,
    hive: replies.hive?.trim() || '?',
    apiary: { id: replies.apiary?.id, name: replies.apiary?.name.trim() || '?' },
    anywhere: !!replies.anywhere,
  }
}
