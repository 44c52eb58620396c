import { readNumber, type NumberReading } from './numbers'

const LETTERS = { lat: 'NS', lon: 'EW' }

export type Axis = keyof typeof LETTERS

/** Reads "-33.9", "33,9° S" and 33°54'12"S, as maps and GPS units show them. */
export function readCoordinate(typed: string, axis: Axis): NumberReading {
  const text = typed.trim().toUpperCase()
  const letter = new RegExp(`^[${LETTERS[axis]}]|[${LETTERS[axis]}]$`).exec(text)?.[0] ?? ''
  const unlettered = text.replace(letter, '').trim()
  const signed = /^[-−–]/.test(unlettered)
  const parts = unlettered.split(/[°º'′’"″”]+/).filter(part => part.trim())
  if ((letter && signed) || parts.length === 0 || parts.length > 3) return { doubt: 'notANumber' }

  let degrees = 0
  for (const [place, part] of parts.entries()) {
    const reading = readNumber(part, 180)
    if ('doubt' in reading) return reading
    if (place > 0 && (reading.value < 0 || reading.value >= 60)) return { doubt: 'notANumber' }
    degrees += Math.abs(reading.value) / 60 ** place
  }
  return { value: signed || letter === LETTERS[axis][1] ? -degrees : degrees }
}
