import { dayOf } from '@/domain/time/days'
import { bundleReminders, firstSchedulableDay, notificationTime } from '@/domain/reminders/bundles'
import { destinationOf, isSwarmAlert, upcomingReminders } from '@/domain/reminders/reminders'
import { lastAlerts, type SwarmAlertLog } from '@/domain/reminders/swarm'
import { notificationText } from '@/lib/reminderText'
import { notifier } from '@/services/device/notifier'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { CHECKLISTS, overviewOf } from '@/services/logbook/overview'
import { wordingFor } from './wording'

const ALERT_LOG_KEY = 'swarm-alerts'

/** Brings the device's pending notifications into line with the records, touching only changes. */
export async function scheduleNotifications(logbook: Logbook): Promise<void> {
  const { state, deviceOnly } = logbook
  const alertLog = await readJson<SwarmAlertLog>(deviceOnly, ALERT_LOG_KEY)
  const pending = await notifier.pending()
  // Read here, because no screen has read them when this runs in the background.
  const checklists = await logbook.read([CHECKLISTS])
  const overview = { ...overviewOf(state.getState()), checklists }
  const now = Date.now()
  const from = firstSchedulableDay(now)
  const alerted = alertLog ? lastAlerts(alertLog, from) : {}
  const bundles = bundleReminders(upcomingReminders(overview, from, alerted))

  const scheduled: SwarmAlertLog['scheduled'] = {}
  for (const { reminders } of bundles.filter(({ overflow }) => !overflow)) {
    for (const { hive, day } of reminders.filter(isSwarmAlert)) if (hive) scheduled[hive.id] = day
  }
  // Written first, so that no kill lets an alert fire unrecorded.
  await writeJson(deviceOnly, ALERT_LOG_KEY, { alerted, scheduled })

  for (const { id, dueAt } of pending) {
    // Android delivers late, so this morning's may still be on its way.
    const late = typeof dueAt === 'number' && dueAt <= now && dayOf(dueAt) === dayOf(now)
    if (!late && !bundles.some(bundle => bundle.id === id)) await notifier.cancel(id)
  }
  const words = wordingFor(overview)
  for (const bundle of bundles) {
    const { title, body } = notificationText(bundle, words)
    const dueAt = notificationTime(bundle.day)
    const before = pending.find(({ id }) => id === bundle.id)
    if (before?.dueAt === dueAt && before.title === title && before.body === body) continue
    const destination = bundle.overflow ? {} : destinationOf(bundle.reminders)
    await notifier.schedule({ id: bundle.id, dueAt, title, body, destination })
  }
}
