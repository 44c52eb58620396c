import type { Units } from '../records/settings'
import { currencyDigits } from '../sales/money'
import { fromMetric, unitSymbol, type Quantity } from './units'

export interface Formats {
  locale: string
  units: Units
  /** A `YYYY-MM-DD` date, which reads the same in every zone. */
  day(day: string): string
  /** The same in figures, for a narrow column. */
  shortDay(day: string): string
  /** "3 Jun", under a heading that gives the year. */
  dayOfYear(day: string): string
  /** "Mon". */
  weekday(day: string): string
  /** "June 2027" for "2027-06". */
  month(month: string): string
  /** An instant, in the device's zone. */
  moment(instant: string | number): string
  /** With at most `digits` decimals. */
  number(value: number, digits?: number): string
  /** With exactly `digits` decimals. */
  fixed(value: number, digits: number): string
  money(minorUnits: number, currency: string): string
  /** A metric value in the keeper's units, with its symbol: "22.0 lb". */
  measure(quantity: Quantity, metricValue: number): string
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const

const DATE_STYLES = {
  day: { ...DATE, timeZone: 'UTC' },
  shortDay: { day: '2-digit', month: '2-digit', year: 'numeric', timeZone: 'UTC' },
  dayOfYear: { day: 'numeric', month: 'short', timeZone: 'UTC' },
  weekday: { weekday: 'short', timeZone: 'UTC' },
  month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
  moment: { ...DATE, hour: 'numeric', minute: '2-digit' },
} as const

/** Intl formatters are slow to build, so each is built once, when first needed. */
function remembered<T>(built: Map<string, T>, key: string, build: () => T): T {
  const value = built.get(key) ?? build()
  built.set(key, value)
  return value
}

function createFormats(locale: string, units: Units): Formats {
  const numbers = new Map<string, Intl.NumberFormat>()
  const dates = new Map<string, Intl.DateTimeFormat>()

  function decimal(value: number, fewest: number, most: number, currency?: string): string {
    const build = (): Intl.NumberFormat =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: fewest,
        maximumFractionDigits: most,
        ...(currency && { style: 'currency', currency }),
      })
    // Or −0.3 would read "-0".
    const shown = Math.abs(value) * 10 ** most < 0.5 ? 0 : value
    return remembered(numbers, `${fewest}-${most}-${currency}`, build).format(shown)
  }

  function date(style: keyof typeof DATE_STYLES, time: string | number): string {
    const build = (): Intl.DateTimeFormat => new Intl.DateTimeFormat(locale, DATE_STYLES[style])
    return remembered(dates, style, build).format(new Date(time))
  }

  return {
    locale,
    units,
    day: day => date('day', day),
    shortDay: day => date('shortDay', day),
    dayOfYear: day => date('dayOfYear', day),
    weekday: day => date('weekday', day),
    month: month => date('month', `${month}-01`),
    moment: instant => date('moment', instant),
    number: (value, digits = 1) => decimal(value, 0, digits),
    fixed: (value, digits) => decimal(value, digits, digits),
    money(minorUnits, currency) {
      const digits = currencyDigits(currency)
      return decimal(minorUnits / 10 ** digits, digits, digits, currency)
    },
    measure(quantity, metricValue) {
      const digits = quantity === 'weight' ? 1 : 0
      const value = decimal(fromMetric(quantity, metricValue, units), digits, digits)
      return `${value} ${unitSymbol(quantity, units)}`
    },
  }
}

const formats = new Map<string, Formats>()

export function formatsFor(locale: string, units: Units): Formats {
  return remembered(formats, `${locale}/${units}`, () => createFormats(locale, units))
}
