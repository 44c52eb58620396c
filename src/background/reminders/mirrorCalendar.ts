import { withdrawalDays, type AllDayEvent } from '@/domain/reminders/calendarDays'
import { withdrawalEvent } from '@/lib/reminderText'
import type { DeviceCalendar } from '@/services/device/calendar'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { overviewOf } from '@/services/logbook/overview'
import { wordingFor } from './wording'

const CHOICE_KEY = 'calendar-choice'
const EVENTS_KEY = 'calendar-events'

/** "denied" is off, with a note that says why. */
export type CalendarChoice = 'on' | 'off' | 'denied'

interface PlacedEvent extends AllDayEvent {
  id: string
}

export function keepCalendarChoice({ deviceOnly }: Logbook, choice: CalendarChoice): Promise<void> {
  return writeJson(deviceOnly, CHOICE_KEY, choice)
}

/** A permission taken away in the device's settings turns the choice off. */
export async function readCalendarChoice(
  logbook: Logbook,
  calendar: DeviceCalendar,
): Promise<CalendarChoice> {
  const choice = (await readJson<CalendarChoice>(logbook.deviceOnly, CHOICE_KEY)) ?? 'off'
  if (choice !== 'on' || (await calendar.permission()) === 'granted') return choice
  await keepCalendarChoice(logbook, 'denied')
  return 'denied'
}

function wantedEvents({ state }: Logbook): AllDayEvent[] {
  const overview = overviewOf(state.getState())
  const words = wordingFor(overview)
  return withdrawalDays(overview).map(ends => withdrawalEvent(ends, words))
}

/** Turning the choice off removes the events: left behind, they would miss the next correction. */
export async function mirrorCalendar(
  logbook: Logbook,
  calendar: DeviceCalendar,
  choice: CalendarChoice,
): Promise<void> {
  const before = (await readJson<PlacedEvent[]>(logbook.deviceOnly, EVENTS_KEY)) ?? []
  const wanted = choice === 'on' ? wantedEvents(logbook) : []
  if (before.length + wanted.length === 0 || (await calendar.permission()) !== 'granted') return

  const placed = new Map(before.map(event => [event.reference, event]))
  const references = new Set(wanted.map(({ reference }) => reference))
  const stale = before.filter(({ reference }) => !references.has(reference))
  const changed = wanted.filter(({ reference, title, notes }) => {
    const old = placed.get(reference)
    return old?.title !== title || old.notes !== notes
  })
  if (stale.length + changed.length === 0) return
  try {
    for (const event of stale) {
      await calendar.remove(event, event.id)
      placed.delete(event.reference)
    }
    for (const event of changed) {
      const id = await calendar.put(event, placed.get(event.reference)?.id)
      placed.set(event.reference, { ...event, id })
    }
  } finally {
    await writeJson(logbook.deviceOnly, EVENTS_KEY, [...placed.values()])
  }
}
