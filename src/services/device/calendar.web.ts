import type { DeviceCalendar } from './calendar'

/** A browser has no calendar to write to, so screens offer an .ics file. */
export const deviceCalendar: DeviceCalendar | null = null
