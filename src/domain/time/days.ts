const MINUTE_MS = 60_000
const DAY_MS = 86_400_000

/** `YYYY-MM-DDTHH:mm` in the device's zone. */
export function localTimeOf(instant: string | number | Date): string {
  // Not dayjs's format, which is too slow to run for every hive.
  const date = new Date(instant)
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16)
}

/** The calendar day, `YYYY-MM-DD`, on which an instant falls in the device's zone. */
export function dayOf(instant: string | number | Date): string {
  return localTimeOf(instant).slice(0, 10)
}

// A bare date parses as UTC midnight, so no zone or clock change can shift these two.
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
}
