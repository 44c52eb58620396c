import { readNumber } from '../typing/numbers'

const BLANK = /^(|[-–—.]+|n\.?\/?a\.?|#n\/a|nan|null|k\.\s?a\.?|n\/d|n\.d\.|b\/d|н\/д)$/i
const FRACTION = /^(\d*)\s*(?:([¼½¾])|\b([13])\/([24]))$/
const QUARTERS = ' ¼½¾'
const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d+$/i
const FIGURE_AND_UNIT = /^([^\p{L}%]+)([\p{L}%][^\d]*)?$/u
const LONGEST_FIGURE = 40

export const isBlank = (cell: string): boolean => BLANK.test(cell.trim())

/** Reads "6,5", "6½" and "6 1/2". Nothing on a hive comes to thousands, so "1,250" is 1¼. */
export function figureIn(cell: string): number | null {
  const text = cell.trim()
  if (text.length > LONGEST_FIGURE) return null
  if (EXPONENT.test(text)) return Number(text.replace(',', '.'))
  const [fraction, whole, sign, over, under] = FRACTION.exec(text) ?? []
  if (fraction) {
    return Number(whole) + (sign ? QUARTERS.indexOf(sign) / 4 : Number(over) / Number(under))
  }
  const reading = readNumber(text)
  if ('value' in reading) return /^\d+[.,]000$/.test(text) ? parseInt(text) : reading.value
  return reading.doubt === 'ambiguousNumber' ? Number(text.replace(',', '.')) : null
}

/** Parts "12 kg" into its figure and its unit, which is "" if there is none. */
export function measureIn(cell: string): { value: number; unit: string } | null {
  const [, figure = cell, unit = ''] = FIGURE_AND_UNIT.exec(cell) ?? []
  const value = figureIn(figure)
  return value === null ? null : { value, unit }
}

/** A name without what a spreadsheet does to one that is a number: "3629.0", "3,629". */
export function nameIn(cell: string): string {
  const name = cell.trim().replace(/\s+/g, ' ')
  if (/^[1-9]\d{0,2}([,. ]\d{3})+$/.test(name)) return name.replace(/\D/g, '')
  return name.replace(/^(\d+)[.,]0+$/, '$1')
}

/** Names that are the same by this are one hive, or one apiary. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase()

/** Sheets repeat a few texts thousands of times. */
export function remembered<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>()
  return text => {
    if (!known.has(text)) known.set(text, read(text))
    return known.get(text) as T
  }
}
