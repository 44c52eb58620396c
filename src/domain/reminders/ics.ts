import { addDays } from '../time/days'
import type { AllDayEvent } from './calendarDays'

// RFC 5545: lines end in CRLF and hold 75 bytes, of which a continued line's space is one.
const LINE_BYTES = 74

const escaped = (text: string): string =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|[\n\u2028\u2029]/g, '\\n')
    .replace(/\p{Cc}/gu, ' ')

function folded(line: string): string {
  const encoder = new TextEncoder()
  let text = ''
  let used = 0
  for (const character of line) {
    const bytes = encoder.encode(character).length
    if (used + bytes > LINE_BYTES) {
      text += '\r\n '
      used = 0
    }
    text += character
    used += bytes
  }
  return `${text}\r\n`
}

const compact = (iso: string): string => iso.replace(/[-:]|\.\d+/g, '')

export function toIcs(events: readonly AllDayEvent[], now: number): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Beekeeping Log//EN',
    ...events.flatMap(({ reference, day, title, notes }) => [
      'BEGIN:VEVENT',
      `UID:${reference}`,
      `DTSTAMP:${compact(new Date(now).toISOString())}`,
      `DTSTART;VALUE=DATE:${compact(day)}`,
      `DTEND;VALUE=DATE:${compact(addDays(day, 1))}`,
      `SUMMARY:${escaped(title)}`,
      `DESCRIPTION:${escaped(notes)}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
  ]
    .map(folded)
    .join('')
}
