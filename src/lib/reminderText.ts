import type { TFunction } from 'i18next'
import type { Formats } from '@/domain/display/formats'
import { sortByName } from '@/domain/lists/naturalOrder'
import type { Bundle } from '@/domain/reminders/bundles'
import { referenceOf, type AllDayEvent, type WithdrawalEnd } from '@/domain/reminders/calendarDays'
import type { Group } from '@/domain/lists/grouping'
import { destinationOf, hivesOf, toRows, type Reminder } from '@/domain/reminders/reminders'
import type { ApiaryRecord, HiveRecord } from '@/domain/hives/hiveIndex'
import { workText } from './workText'

const MOST_NAMED_HIVES = 3
const MOST_LINES = 6

export interface Wording {
  t: TFunction
  formats: Formats
}

export function reminderTitle(
  { topic, product, winterDate, job }: Reminder,
  words: Wording,
): string {
  if (topic === 'job') return workText(words).job(job ?? { text: '' })
  const day = winterDate && words.formats.day(winterDate)
  return words.t(`reminders.topic.${topic}`, { replace: { product, day } })
}

/** "Orchard: Hive 1, Hive 2", or "Orchard: 40 hives". */
export function placeText(apiary: ApiaryRecord, hives: HiveRecord[], { t }: Wording): string {
  if (hives.length === 0) return apiary.data.name
  const names =
    hives.length > MOST_NAMED_HIVES
      ? t('apiary.hiveCount', { count: hives.length })
      : sortByName(hives)
          .map(({ data }) => data.name)
          .join(', ')
  return t('common.pair', { name: apiary.data.name, value: names })
}

export function notificationText(
  { reminders, overflow }: Bundle,
  words: Wording,
): { title: string; body: string } {
  const { t } = words
  if (overflow) return { title: t('reminders.title'), body: t('reminders.overflow') }
  const rows = toRows(reminders)
  const lines = rows.slice(0, MOST_LINES).map(row => ({
    title: reminderTitle(row[0], words),
    body: placeText(row[0].apiary, hivesOf(row), words),
  }))
  if (lines[0] && rows.length === 1) return lines[0]
  const { hiveId, apiaryId } = destinationOf(reminders)
  const more = rows.length - lines.length
  return {
    title:
      hiveId || apiaryId
        ? reminders[0].apiary.data.name
        : t('reminders.dueCount', { count: rows.length }),
    body: [
      ...lines.map(({ title, body }) => `${title} (${body})`),
      ...(more > 0 ? [t('reminders.more', { total: more })] : []),
    ].join('\n'),
  }
}

export function withdrawalEvent(ends: Group<WithdrawalEnd>, words: Wording): AllDayEvent {
  const { t, formats } = words
  const [{ day, apiary }] = ends
  const place = placeText(apiary, [...new Set(ends.map(({ hive }) => hive))], words)
  const lines = ends.map(({ hive: { data }, product, heldThrough }) =>
    heldThrough === day
      ? t('common.pair', { name: data.name, value: product })
      : t('calendar.heldLonger', { hive: data.name, product, day: formats.day(heldThrough) }),
  )
  const overlaps = ends.some(({ heldThrough }) => heldThrough !== day)
  return {
    reference: referenceOf(ends[0]),
    day,
    title: t(overlaps ? 'calendar.overlappedEvent' : 'calendar.event', { place }),
    notes: [t('calendar.dayIncluded'), ...lines].join('\n'),
  }
}
