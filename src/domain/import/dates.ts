import { remembered } from './cells'
import { mapInSteps, type Steps } from '../lists/steps'
import { fold } from '../typing/fold'

const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

const DAY_MS = 86_400_000
const FIRST_YEAR = 1950
const SERIAL_OF_1970 = 25_569
const MONTH_LANGUAGES = 'en de de-AT fr es it pt nl pl ro el tr uk'.split(' ')

const TIME =
  /(?:^|t|\s)(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:uhr|h\b)?\s*(z\b|utc|gmt)?(?:([+-])([01]\d):?(00|30|45)?(?!\d|:))?/

/** A date as it was written. Its figures are in no known order yet. */
export interface WrittenDate {
  figures: number[]
  /** Set if the spelling leaves no doubt. */
  order?: DateOrder
  /** Milliseconds since midnight. */
  time?: number
  /** Milliseconds ahead of UTC, if the zone was written. */
  offset?: number
}

let monthNames: [name: string, month: number][] | undefined

function listMonthNames(): [string, number][] {
  return MONTH_LANGUAGES.flatMap(language =>
    // Beside a day, Polish, Greek and Ukrainian months take another form.
    [undefined, 'numeric' as const].flatMap(day => {
      const format = new Intl.DateTimeFormat(language, { day, month: 'long' })
      return Array.from({ length: 12 }, (_, index): [string, number] => [
        /\p{L}{3,}/u.exec(fold(format.format(new Date(2000, index, 15))))?.[0] ?? '',
        index + 1,
      ])
    }),
  )
}

const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ')

const monthNamed = remembered((word): number | undefined => {
  if (ROMAN_MONTHS.includes(word)) return ROMAN_MONTHS.indexOf(word) + 1
  if (word.length < 3) return undefined
  const named = (monthNames ??= listMonthNames()).filter(([name]) => name.startsWith(word))
  return new Set(named.map(([, month]) => month)).size === 1 ? named[0]?.[1] : undefined
})

function clockOf([, hour, minute, second = '0', half]: RegExpExecArray): number | undefined {
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour)
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return undefined
  return ((hours * 60 + Number(minute)) * 60 + Number(second)) * 1000
}

const toSecond = (days: number): number => Math.round(days * 86_400) * 1000

/** A time of day alone, such as "16:30", "4 pm" or "16.30", in milliseconds since midnight. */
export function timeIn(cell: string): number | undefined {
  const text = fold(cell).trim()
  if (/^0[.,]\d{3,}$/.test(text)) return toSecond(Number(text.replace(',', '.')))
  const plain = text.replace(/^(\d\d?)\.(\d\d)\b/, '$1:$2').replace(/^(\d\d?)\s*(?=[ap])/, '$1:00')
  const found = TIME.exec(plain)
  return found?.[0] === plain && !found[6] ? clockOf(found) : undefined
}

function writtenInUtc(time: number, offset?: number): WrittenDate {
  const date = new Date(time)
  const figures = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()]
  return { figures, order: 'ymd', time: time % DAY_MS, offset }
}

/** A spreadsheet's serial number, "20240131", or seconds or milliseconds since 1970. */
function numberedDate(text: string): WrittenDate | null {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return writtenInUtc(toSecond(Number(text.replace(',', '.')) - SERIAL_OF_1970))
  }
  if (/^1\d{9}(\d{3})?$/.test(text)) return writtenInUtc(Number(text.padEnd(13, '0')), 0)
  const compact = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text)
  return compact && { figures: compact.slice(1).map(Number), order: 'ymd' }
}

function calendarPart(text: string): WrittenDate | null {
  const digits = text.match(/\d+/g) ?? []
  const figures = digits.map(Number)
  const yearFirst = digits[0]?.length === 4
  // The last, since a weekday comes first, and "mar" is also Tuesday.
  const month = (text.match(/\p{L}+/gu) ?? []).map(monthNamed).findLast(Boolean)
  if (month) figures.splice(1, 0, month)
  if (figures.length > 3 || figures.length < (yearFirst ? 3 : 2)) return null
  if (yearFirst) return { figures, order: 'ymd' }
  return { figures, order: month ? 'dmy' : undefined }
}

export function dateIn(cell: string): WrittenDate | null {
  if (cell.length > 80) return null
  const text = fold(cell).trim()
  const clock = TIME.exec(text)
  if (!clock) return numberedDate(text) ?? calendarPart(text)
  const [whole, , , , , utc, sign, hours, minutes = '0'] = clock
  const ahead = (Number(hours) * 60 + Number(minutes)) * 60_000
  const offset = sign ? (sign === '-' ? -ahead : ahead) : utc ? 0 : undefined
  const date = calendarPart(text.replace(whole, ' ').replace(/\(.*\)/, ''))
  return date && { ...date, time: clockOf(clock), offset }
}

export const lacksYear = ({ figures }: WrittenDate): boolean => figures.length === 2

/** `YYYY-MM-DD`, or null if there is no such day. `year` is for a date that has none. */
export function dayIn(date: WrittenDate, order: DateOrder, year: number): string | null {
  const letters = date.order ?? (lacksYear(date) && order === 'ymd' ? 'mdy' : order)
  const [d = 0, m = 0, y = year] = [...'dmy'].map(part => date.figures[letters.indexOf(part)])
  const fullYear = y >= 100 ? y : y + (y < 70 ? 2000 : 1900)
  const day = new Date(Date.UTC(fullYear, m - 1, d))
  const exists = day.getUTCMonth() === m - 1 && day.getUTCDate() === d
  return exists && fullYear >= FIRST_YEAR && fullYear < 10_000
    ? day.toISOString().slice(0, 10)
    : null
}

/** A time is the device's unless its zone was written. A day with no time is taken at noon. */
export function instantOf(day: string, time = DAY_MS / 2, offset?: number): number {
  const written = Date.parse(day) + time
  return offset === undefined
    ? Date.parse(new Date(written).toISOString().slice(0, -1))
    : written - offset
}

export interface DateDoubts {
  /** The ways to read the dates that the file leaves open. One means that there is no doubt. */
  orders: { order: DateOrder; day: string | null }[]
  /** A date that these ways read differently, each as its `day`. */
  example: string
  /** A date that has no year, if there is one. */
  yearless: string | undefined
}

const LEAP_YEAR = 2000

/** An order is ruled out if another reads every date that it does, and more. */
export function* dateDoubts(texts: readonly string[], today: string): Steps<DateDoubts> {
  const read = yield* mapInSteps(texts, text => {
    const date = /^\d{4}/.test(text) ? null : dateIn(text)
    if (!date) return []
    const days = DATE_ORDERS.map(order => dayIn(date, order, LEAP_YEAR))
    return days.some(Boolean)
      ? { text, date, days: days.map(d => (d && d <= today ? d : null)) }
      : []
  })
  const dates = read.flat()
  const open = dates.filter(({ date }) => !date.order)
  const variety = (index: number): number =>
    new Set(open.map(({ date }) => date.figures[index])).size
  const covers = (a: number, b: number): boolean => open.every(({ days }) => days[a] || !days[b])
  // "21-06-22" has its year last, unless that scatters the dates over many years.
  const yearFirst = open.every(({ days }) => days[2]) && variety(0) < variety(2)
  const plausible = yearFirst ? [0, 1, 2] : [0, 1]
  const ways = plausible.filter(way => !plausible.some(o => covers(o, way) && !covers(way, o)))
  // Where dates are written with points, the day comes first.
  const dotted = ways.includes(0) && open.every(({ text }) => /\d\.\s?\d/.test(text))
  const left = dotted ? ways.filter(way => way !== 1) : ways
  const differing = open.filter(({ days }) => new Set(left.map(way => days[way])).size > 1)
  const example = differing.find(({ days }) => left.every(way => days[way])) ?? differing[0]
  return {
    orders: (example ? left : left.slice(0, 1)).map(way => ({
      order: DATE_ORDERS[way] ?? 'dmy',
      day: example?.days[way] ?? null,
    })),
    example: example?.text ?? '',
    yearless: dates.find(({ date }) => lacksYear(date))?.text,
  }
}
