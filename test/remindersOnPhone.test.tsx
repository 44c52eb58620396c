import { Platform } from 'react-native'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { deletedRecord, editedRecord } from '@/services/writes/recordWrites'
import {
  askForNotifications,
  chooseCalendarSync,
  followReminders,
  refreshReminders,
  useReminderStore,
} from '@/background/reminders/followReminders'
import { deleteAccount, openSession, useSessionStore } from '@/stores/sessionStore'
import { phone, resetPhone, travelTo } from './support/nativeReminders'
import { anInspection, anApiaryWithHives } from './support/records'
import { aJuneTreatment } from './support/treatments'

jest.mock('../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
  __esModule: true,
  default: jest.requireActual('./support/nativeReminders').calendarModule,
}))

beforeEach(() => {
  resetPhone()
  jest.useFakeTimers({ now: Date.parse('2024-05-02T12:00:00Z') })
})
afterEach(() => {
  jest.useRealTimers()
  travelTo()
})

async function signedIn(records) {
  const session = await openSession('keeper', createMemoryStorage(), null)
  await session.logbook.sync.receive(records, '1')
  useSessionStore.setState({ session })
  return session
}

async function treated(count = 1) {
  const { hives, records } = anApiaryWithHives(count)
  const treatments = hives.map(hive => aJuneTreatment(hive, 2024))
  const all = [...records, ...treatments]
  const session = await signedIn(all)
  async function save(...changed) {
    await session.logbook.save(changed)
    await refreshReminders(session.logbook)
  }
  return { ...session, hives, treatments, all, save }
}

const events = () => [...phone.events.values()]
const pending = () =>
  [...phone.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)
const titled = start => pending().filter(({ content }) => content.title.startsWith(start))

test.each([
  ['Pacific/Auckland', '2024-06-14T12:00:00.000Z', '2024-06-15T11:59:59.000Z', '2024-06-14T20:00Z'],
  ['Europe/Berlin', '2024-06-14T22:00:00.000Z', '2024-06-15T21:59:59.000Z', '2024-06-15T06:00Z'],
  [
    'America/Los_Angeles',
    '2024-06-15T07:00:00.000Z',
    '2024-06-16T06:59:59.000Z',
    '2024-06-15T15:00Z',
  ],
])(
  'check 5: in %s the event and the notification fall on 15 June',
  async (zone, opens, closes, eight) => {
    travelTo(zone)
    const { logbook, hives } = await treated()
    await chooseCalendarSync(logbook, true)
    await askForNotifications(logbook)

    const span = Platform.select({
      ios: { startDate: opens, endDate: closes },
      android: {
        startDate: '2024-06-15T00:00:00.000Z',
        endDate: '2024-06-16T00:00:00.000Z',
        timeZone: 'UTC',
      },
    })
    expect(events()).toMatchObject([
      {
        calendarId: 'own',
        allDay: true,
        title: 'Last day of withdrawal (Orchard: Hive 1)',
        ...span,
      },
    ])
    expect(events()[0].timeZone).toBe(span.timeZone)
    expect(titled('Last day of withdrawal after Apivar')).toMatchObject([
      {
        content: { body: 'Orchard: Hive 1', data: { hiveId: hives[0].id } },
        trigger: { timestamp: Date.parse(eight) },
      },
    ])
  },
)

test('the event and the notification follow an edit and a delete', async () => {
  travelTo('UTC')
  const {
    logbook,
    treatments: [first, second],
    save,
  } = await treated(2)
  await Promise.all([
    chooseCalendarSync(logbook, true),
    refreshReminders(logbook),
    askForNotifications(logbook),
  ])
  const shown = () => events().map(({ startDate, title }) => `${startDate.slice(5, 10)} ${title}`)
  expect(shown()).toEqual(['06-15 Last day of withdrawal (Orchard: Hive 1, Hive 2)'])

  const longer = editedRecord(first, { withdrawalDays: 21 })
  await save(longer)
  expect(shown()).toEqual([
    '06-15 Last day of withdrawal (Orchard: Hive 2)',
    '06-22 Last day of withdrawal (Orchard: Hive 1)',
  ])
  expect(titled('Last day')).toHaveLength(2)

  await save(deletedRecord(longer), deletedRecord(second))
  expect([...events(), ...titled('Last day')]).toEqual([])
  expect(useReminderStore.getState()).toMatchObject({
    calendarFailed: false,
    notificationsFailed: false,
  })
})

test('a second device on the same calendar doubles nothing, and turning it off clears up', async () => {
  const { logbook, all } = await treated()
  await chooseCalendarSync(logbook, true)
  const tablet = await signedIn(all)
  await chooseCalendarSync(tablet.logbook, true)
  expect(events()).toHaveLength(1)
  await chooseCalendarSync(tablet.logbook, false)
  expect(events()).toEqual([])
})

test('deleting the account takes its events out of the calendar', async () => {
  const session = await treated()
  await chooseCalendarSync(session.logbook, true)
  expect(events()).toHaveLength(1)
  const http = { request: async () => ({ status: 204 }) }
  await deleteAccount({ ...session, http }, 'password', () =>
    chooseCalendarSync(session.logbook, false),
  )
  expect(events()).toEqual([])
})

test('an id that now belongs to another event is left alone', async () => {
  const { logbook, treatments, save } = await treated()
  await chooseCalendarSync(logbook, true)
  const dentist = { ...events()[0], title: 'Dentist', notes: '' }
  phone.events.set(dentist.id, dentist)
  await save(deletedRecord(treatments[0]))
  expect(events()).toEqual([dentist])
})

test('an Android phone with no calendar gets one', async () => {
  phone.calendars = []
  await chooseCalendarSync((await treated()).logbook, true)
  expect(events()).toMatchObject([{ calendarId: Platform.OS === 'android' ? 'made' : 'own' }])
})

test('a denied or withdrawn permission turns the toggle off and writes nothing', async () => {
  const { logbook } = await treated()
  phone.reply = 'denied'
  await chooseCalendarSync(logbook, true)
  await askForNotifications(logbook)
  expect(useReminderStore.getState()).toMatchObject({
    calendar: 'denied',
    notifications: 'blocked',
  })
  expect([...events(), ...pending()]).toEqual([])

  phone.reply = 'granted'
  await chooseCalendarSync(logbook, true)
  expect(useReminderStore.getState().calendar).toBe('on')
  phone.calendarAccess = 'denied'
  await refreshReminders(logbook)
  expect(useReminderStore.getState().calendar).toBe('denied')
})

test('a swarm alert that fired with the app closed is not repeated for 7 days', async () => {
  travelTo('UTC')
  const { logbook, hives, save } = await treated()
  phone.notificationAccess = 'granted'
  await save(anInspection(hives[0], { swarmCells: true }))
  const times = () =>
    titled('Swarm').map(({ trigger }) => new Date(trigger.timestamp).toISOString())
  expect(times()).toEqual(['2024-05-03T08:00:00.000Z'])
  jest.setSystemTime(Date.parse('2024-05-05T12:00:00Z'))
  await refreshReminders(logbook)
  expect(times()).toEqual(['2024-05-10T08:00:00.000Z'])
})

test('600 hives treated together make a handful of notifications and one event', async () => {
  const { logbook } = await treated(600)
  await askForNotifications(logbook)
  await chooseCalendarSync(logbook, true)
  expect(pending()).toHaveLength(5)
  expect(titled('Last day')).toMatchObject([{ content: { body: 'Orchard: 600 hives' } }])
  expect(events()).toHaveLength(1)
})

test('a sync reschedules, but not during Quick Log; closing keeps reminders and signing out cancels them', async () => {
  const { hives, records } = anApiaryWithHives(1)
  const session = await signedIn(records)
  const pause = () => jest.advanceTimersByTimeAsync(2000)
  phone.notificationAccess = 'granted'
  const close = followReminders(session)
  await pause()
  expect(titled('Prepare for winter')).toHaveLength(2)

  await session.quickLog.change({ screen: { hiveId: hives[0].id } })
  await session.logbook.sync.receive([aJuneTreatment(hives[0], 2024)], '2')
  await pause()
  expect(titled('Last day')).toHaveLength(0)
  await session.quickLog.change({ screen: null })
  await pause()
  close()
  await pause()
  expect(titled('Last day')).toHaveLength(1)

  const stop = followReminders(session)
  useSessionStore.setState({ session: null })
  stop()
  await pause()
  expect(pending()).toEqual([])
})
