import { addDays, dayOf } from '../time/days'
import { groupsOf, type Group } from '../lists/grouping'
import type { Reminder } from './reminders'

/** iOS keeps 64 pending notifications, and drops the rest without a word. */
const MOST_PENDING = 50

/** The reminders that one notification carries. */
export interface Bundle {
  id: string
  day: string
  reminders: Group<Reminder>
  /** Stands for all that did not fit, and asks the keeper to open the app. */
  overflow?: boolean
}

/** Eight in the morning, in the device's zone. */
export function notificationTime(day: string): number {
  return new Date(`${day}T08:00:00`).getTime()
}

/** A time in the past cannot be scheduled. */
export function firstSchedulableDay(now: number): string {
  const today = dayOf(now)
  return now < notificationTime(today) ? today : addDays(today, 1)
}

function bundleBy(reminders: readonly Reminder[], idOf: (reminder: Reminder) => string): Bundle[] {
  return groupsOf(reminders, idOf).map(group => ({
    id: idOf(group[0]),
    day: group[0].day,
    reminders: group,
  }))
}

/** One for each apiary and day; if those are too many, one for each day. None is left out. */
export function bundleReminders(soonestFirst: readonly Reminder[]): Bundle[] {
  const byApiary = bundleBy(soonestFirst, ({ day, apiary }) => `${day}/${apiary.id}`)
  if (byApiary.length <= MOST_PENDING) return byApiary
  const byDay = bundleBy(soonestFirst, ({ day }) => day)
  const [last, ...beyond] = byDay.slice(MOST_PENDING - 1)
  if (!last || beyond.length === 0) return byDay
  const reminders: Group<Reminder> = [...last.reminders, ...beyond.flatMap(day => day.reminders)]
  return [...byDay.slice(0, MOST_PENDING - 1), { ...last, reminders, overflow: true }]
}
