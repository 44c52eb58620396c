import { runInThisContext } from 'node:vm'

// Stand-ins for the native halves of expo-calendar and expo-notifications, written from their
// Swift and Kotlin sources. The libraries' own JavaScript runs above them.

const answer = status => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
})

export const phone = {}

export function resetPhone() {
  Object.assign(phone, {
    calendarAccess: 'undetermined',
    notificationAccess: 'undetermined',
    /** What the keeper taps when the system asks. */
    reply: 'granted',
    calendars: [
      { id: 'holidays', allowsModifications: false },
      { id: 'own', allowsModifications: true, isPrimary: true },
    ],
    events: new Map(),
    pending: new Map(),
    lastId: 0,
    /** The notification that was tapped to start the app. */
    tapped: null,
  })
}

resetPhone()

export const calendarModule = {
  getCalendarPermissionsAsync: async () => answer(phone.calendarAccess),
  requestCalendarPermissionsAsync: async () => answer((phone.calendarAccess = phone.reply)),
  getDefaultCalendarAsync: async () => ({ id: 'own' }),
  async getCalendarsAsync(type) {
    if (type !== 'event') throw new Error('Needs the permission for reminders')
    return phone.calendars
  },
  async saveCalendarAsync() {
    phone.calendars.push({ id: 'made', allowsModifications: true })
    return 'made'
  },
  getEventsAsync: async (from, to) =>
    [...phone.events.values()].filter(
      ({ startDate, endDate }) => startDate >= from && endDate <= to,
    ),
  async getEventByIdAsync(id) {
    if (!phone.events.has(id)) throw new Error('No such event')
    return phone.events.get(id)
  },
  async saveEventAsync(event) {
    const id = event.id ?? String(++phone.lastId)
    phone.events.set(id, { ...phone.events.get(id), ...event, id })
    return id
  },
  async deleteEventAsync({ id }) {
    if (!phone.events.delete(id)) throw new Error('No such event')
  },
}

export const schedulerModule = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (trigger.timestamp <= Date.now()) throw new Error('The date is in the past')
    phone.pending.set(identifier, { identifier, content, trigger })
    return identifier
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async id => void phone.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.pending.clear(),
}

export const permissionsModule = {
  getPermissionsAsync: async () => answer(phone.notificationAccess),
  requestPermissionsAsync: async () => answer((phone.notificationAccess = phone.reply)),
}

export const emitterModule = {
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getLastNotificationResponse: () => phone.tapped && { notification: { request: phone.tapped } },
  clearLastNotificationResponse: () => void (phone.tapped = null),
}

// Jest gives tests a copy of the environment, and only the real one sets the zone.
const { env } = runInThisContext('process')
const homeZone = env.TZ

export function travelTo(zone = homeZone) {
  if (zone) env.TZ = zone
  else delete env.TZ
}
