import dayjs from 'dayjs'

const CLOCK = /^(\d{1,2})(?:[:.,h ]?(\d{2})|h)?\s*(?:([ap])\.?\s?m\.?)?$/

/** Reads "14:30", "14.30", "1430", "14h30" and "2:30 pm" as `HH:mm`; null if it is no time. */
export function readClock(typed: string): string | null {
  const [, hours, minutes = '00', half] =
    CLOCK.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? []
  const hour = Number(hours)
  if (!hours || Number(minutes) > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return null
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour
  return `${String(ofDay).padStart(2, '0')}:${minutes}`
}

/** An instant's time of day in the device's zone. */
export function clockOf(instant: string): string {
  return dayjs(instant).format('HH:mm')
}
