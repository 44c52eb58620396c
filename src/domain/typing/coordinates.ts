import type { NumberReading } from './numbers'

const LETTERS = { lat: 'NS', lon: 'EW' }

export type Axis = keyof typeof LETTERS

const part = (mark: string): string => String.raw`(\d+(?:[.,]\d+)?)(?!\d)\s*(?:${mark})?\s*`
const DEGREES_MINUTES_SECONDS = new RegExp(
  `^([-−–+]?) ?${part('[°º˚:]')}(?:${part("['′’‘´:]")}(?:${part(`["″”“]|['′’‘´]{2}`)})?)?$`,
)

/** Reads "-33.9", "33,9° S", 33°54'12"S and "S 33 54.2", as maps and GPS units show them. */
export function readCoordinate(typed: string, axis: Axis): NumberReading {
  const text = typed.trim().toUpperCase().replace(/\s+/g, ' ')
  const letter = new RegExp(`^[${LETTERS[axis]}]|[${LETTERS[axis]}]$`).exec(text)?.[0] ?? ''
  const [, sign, ...found] = DEGREES_MINUTES_SECONDS.exec(text.replace(letter, '').trim()) ?? []
  const parts = found.filter(Boolean).map(digits => Number(digits.replace(',', '.')))
  const isSound =
    parts.length > 0 &&
    !(letter && sign) &&
    parts.slice(0, -1).every(Number.isInteger) &&
    parts.slice(1).every(sixtieths => sixtieths < 60)
  if (!isSound) return { doubt: 'notANumber' }
  const degrees = parts.reduce((sum, value, index) => sum + value / 60 ** index, 0)
  // Seconds give endless decimals, and six are a hand's breadth.
  const value = parts.length > 1 ? Number(degrees.toFixed(6)) : degrees
  return { value: (sign && sign !== '+') || letter === LETTERS[axis][1] ? -value : value }
}

const LONGEST_PAIR = 80
// A bare comma comes last, because it may be a decimal mark.
const PAIR_SEPARATORS = [/,?[;/\s]+/g, /,/g]

/** Parts what a map copies, such as "51.61, -1.33". Null unless there is just one way to. */
export function splitCoordinates(typed: string): Record<Axis, string> | null {
  const text = typed.trim().replace(/^\(|\)$/g, '')
  const reads = (half: string, axis: Axis): boolean => 'value' in readCoordinate(half, axis)
  if (text.length > LONGEST_PAIR || reads(text, 'lat')) return null
  for (const separator of PAIR_SEPARATORS) {
    const [pair, another] = Array.from(text.matchAll(separator), ({ 0: gap, index }) => ({
      lat: text.slice(0, index),
      lon: text.slice(index + gap.length),
    })).filter(({ lat, lon }) => reads(lat, 'lat') && reads(lon, 'lon'))
    if (pair) return another ? null : pair
  }
  return null
}
