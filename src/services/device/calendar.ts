import * as Calendar from 'expo-calendar/legacy'
import { Platform } from 'react-native'
import { colors } from '@/constants/theme'
import { addDays } from '@/domain/time/days'
import type { AllDayEvent } from '@/domain/reminders/calendarDays'
import { i18n } from '@/lib/i18n'
import { accessOf, type DeviceAccess } from './deviceAccess'
import { logged } from '../diagnostics/errorLog'

/** `id` is the one that `put` last gave for this event. */
export interface DeviceCalendar {
  permission(): Promise<DeviceAccess>
  requestPermission(): Promise<DeviceAccess>
  put(event: AllDayEvent, id?: string): Promise<string>
  remove(event: AllDayEvent, id: string): Promise<void>
}

/** Android counts an all-day event in UTC, to the next midnight. iOS counts it in local time. */
function wholeDay(day: string): Partial<Calendar.Event> {
  return Platform.OS === 'android'
    ? {
        startDate: new Date(day),
        endDate: new Date(addDays(day, 1)),
        timeZone: 'UTC',
        endTimeZone: 'UTC',
      }
    : { startDate: new Date(`${day}T00:00:00`), endDate: new Date(`${day}T23:59:59`) }
}

async function writableCalendars(): Promise<Calendar.Calendar[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)
  return calendars.filter(calendar => calendar.allowsModifications && calendar.isVisible !== false)
}

/** Android has no default calendar, and a phone without an account has none at all. */
async function chooseCalendar(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id
  const calendars = await writableCalendars()
  const chosen = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0]
  if (chosen) return chosen.id
  const name = i18n.t('appName')
  return Calendar.createCalendarAsync({
    name,
    title: name,
    color: colors.primary,
    ownerAccount: name,
    source: { isLocalAccount: true, name, type: Calendar.SourceType.LOCAL },
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  })
}

/**
 * An id is trusted only if its event carries the reference: after a restore to a new phone it may
 * be someone's dentist. The search finds what another device or an interrupted run put there.
 */
async function findEvents({ reference, day }: AllDayEvent, id?: string): Promise<string[]> {
  const calendarIds = (await writableCalendars()).map(calendar => calendar.id)
  const [from, to] = [new Date(addDays(day, -1)), new Date(addDays(day, 2))]
  const known = id
    ? await Calendar.getEventAsync(id).catch(logged('finding a calendar event', null))
    : null
  const nearby = calendarIds.length > 0 ? await Calendar.getEventsAsync(calendarIds, from, to) : []
  const ours = [known, ...nearby].flatMap(event =>
    event?.notes?.includes(reference) ? event.id : [],
  )
  return [...new Set(ours)]
}

export const deviceCalendar: DeviceCalendar | null = {
  permission: async () => accessOf(await Calendar.getCalendarPermissionsAsync()),

  requestPermission: async () => accessOf(await Calendar.requestCalendarPermissionsAsync()),

  async put(event, id) {
    const details = {
      title: event.title,
      notes: `${event.notes}\n\n${event.reference}`,
      allDay: true,
      ...wholeDay(event.day),
    }
    const [existing, ...doubles] = await findEvents(event, id)
    for (const double of doubles) await Calendar.deleteEventAsync(double)
    if (!existing) return Calendar.createEventAsync(await chooseCalendar(), details)
    await Calendar.updateEventAsync(existing, details)
    return existing
  },

  async remove(event, id) {
    for (const found of await findEvents(event, id)) await Calendar.deleteEventAsync(found)
  },
}
