import type { Units } from './records/settings'
import { fromMetric, unitSymbol, type Quantity } from './units'

export interface Formats {
  locale: string
  units: Units
  /** A `YYYY-MM-DD` date, which reads the same in every zone. */
  day(day: string): string
  /** The same in figures, for a narrow column. */
  shortDay(day: string): string
  /** An instant, in the device's zone. */
  moment(instant: string | number): string
  /** With at most `digits` decimals. */
  number(value: number, digits?: number): string
  /** With exactly `digits` decimals. */
  fixed(value: number, digits: number): string
  /** A metric value in the keeper's units, with its symbol: "22.0 lb". */
  measure(quantity: Quantity, metricValue: number): string
}

/** Intl formatters are slow to build, so each is built once, when first needed. */
export function createFormats(locale: string, units: Units): Formats {
  const numbers = new Map<string, Intl.NumberFormat>()
  let days: Intl.DateTimeFormat | undefined
  let shortDays: Intl.DateTimeFormat | undefined
  let moments: Intl.DateTimeFormat | undefined
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const
  const figures = { day: '2-digit', month: '2-digit', year: 'numeric' } as const

  function decimal(value: number, fewest: number, most: number): string {
    const key = `${fewest}-${most}`
    const format =
      numbers.get(key) ??
      new Intl.NumberFormat(locale, { minimumFractionDigits: fewest, maximumFractionDigits: most })
    numbers.set(key, format)
    return format.format(value)
  }

  return {
    locale,
    units,
    day: day =>
      (days ??= new Intl.DateTimeFormat(locale, { ...date, timeZone: 'UTC' })).format(
        Date.parse(day),
      ),
    shortDay: day =>
      (shortDays ??= new Intl.DateTimeFormat(locale, { ...figures, timeZone: 'UTC' })).format(
        Date.parse(day),
      ),
    moment: instant =>
      (moments ??= new Intl.DateTimeFormat(locale, {
        ...date,
        hour: 'numeric',
        minute: '2-digit',
      })).format(new Date(instant)),
    number: (value, digits = 1) => decimal(value, 0, digits),
    fixed: (value, digits) => decimal(value, digits, digits),
    measure(quantity, metricValue) {
      const digits = quantity === 'weight' ? 1 : 0
      const value = decimal(fromMetric(quantity, metricValue, units), digits, digits)
      return `${value} ${unitSymbol(quantity, units)}`
    },
  }
}
