import pLimit from 'p-limit'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { deviceCalendar } from '@/services/device/calendar'
import type { DeviceAccess } from '@/services/device/deviceAccess'
import { notifier } from '@/services/device/notifier'
import type { Logbook } from '@/services/logbook/logbook'
import { useSessionStore, type Session } from '@/stores/sessionStore'
import { CHECKLISTS, onOverviewChange } from '@/services/logbook/overview'
import { logged } from '@/services/diagnostics/errorLog'
import {
  keepCalendarChoice,
  mirrorCalendar,
  readCalendarChoice,
  type CalendarChoice,
} from './mirrorCalendar'
import { scheduleNotifications } from './scheduleNotifications'

const QUIET_MS = 1500

/** Each choice is null until it has been read. */
interface ReminderState {
  notifications: DeviceAccess | null
  calendar: CalendarChoice | null
  notificationsFailed: boolean
  calendarFailed: boolean
}

export const useReminderStore = create<ReminderState>(() => ({
  notifications: null,
  calendar: null,
  notificationsFailed: false,
  calendarFailed: false,
}))

// Two runs at once would each add the same event.
const serially = pLimit(1)

const isOpen = (logbook: Logbook): boolean =>
  useSessionStore.getState().session?.logbook === logbook

const fails = (work: Promise<void>): Promise<boolean> =>
  work.then(() => false, logged('placing reminders', true))

async function refreshNotifications(logbook: Logbook): Promise<void> {
  const notifications = await notifier.permission()
  useReminderStore.setState({ notifications })
  if (notifications === 'granted') await scheduleNotifications(logbook)
}

async function refreshCalendar(logbook: Logbook): Promise<void> {
  if (!deviceCalendar) return
  const calendar = await readCalendarChoice(logbook, deviceCalendar)
  useReminderStore.setState({ calendar })
  await mirrorCalendar(logbook, deviceCalendar, calendar)
}

/** Never rejects: a failure is shown, and tried again at the next change or return to the app. */
export function refreshReminders(logbook: Logbook): Promise<void> {
  return serially(async () => {
    if (logbook.readOnly || !isOpen(logbook)) return
    const notificationsFailed = await fails(refreshNotifications(logbook))
    const calendarFailed = await fails(refreshCalendar(logbook))
    useReminderStore.setState({ notificationsFailed, calendarFailed })
  })
}

/** The system asks the keeper only if it still may. Never rejects. */
export async function askForNotifications(logbook: Logbook): Promise<void> {
  await notifier.requestPermission().catch(logged('asking for notifications'))
  await refreshReminders(logbook)
}

export async function chooseCalendarSync(logbook: Logbook, wanted: boolean): Promise<void> {
  const granted = wanted && (await deviceCalendar?.requestPermission()) === 'granted'
  const calendar = granted ? 'on' : wanted ? 'denied' : 'off'
  await serially(() => keepCalendarChoice(logbook, calendar))
  useReminderStore.setState({ calendar })
  await refreshReminders(logbook)
}

/** Keeps notifications and the calendar in step with the records. Gives the way to stop. */
export function followReminders({
  logbook,
  quickLog,
}: Pick<Session, 'logbook' | 'quickLog'>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  function refreshSoon(): void {
    clearTimeout(timer)
    // Quick Log gets the whole thread. Closing it, or putting the phone away, catches up.
    if (!quickLog.state.getState().screen) timer = setTimeout(refreshReminders, QUIET_MS, logbook)
  }
  const stopChecklists = logbook.watch([CHECKLISTS])
  const stopRecords = onOverviewChange(logbook, refreshSoon)
  const stopQuickLog = quickLog.state.subscribe(({ screen }, before) => {
    if (screen !== before.screen) refreshSoon()
  })
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') void refreshReminders(logbook)
    else refreshSoon()
  })
  refreshSoon()

  return () => {
    clearTimeout(timer)
    stopChecklists()
    stopRecords()
    stopQuickLog()
    appState.remove()
    // Android also unmounts the app when it is merely closed, and reminders must outlive that.
    if (isOpen(logbook)) return
    void serially(async () => {
      useReminderStore.setState(useReminderStore.getInitialState())
      await notifier.clear().catch(logged('clearing notifications'))
    })
  }
}
