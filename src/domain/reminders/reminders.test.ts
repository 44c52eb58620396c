import { aHive, anApiary, anInspection, anApiaryWithHives } from '@test/support/records'
import { aJuneTreatment } from '@test/support/treatments'
import { addDays } from '../time/days'
import { summarizeHive } from '../hives/summary'
import { indexHives } from '../hives/hiveIndex'
import { bundleReminders } from './bundles'
import { withdrawalDays } from './calendarDays'
import { groupsOf } from '../lists/grouping'
import { toIcs } from './ics'
import {
  destinationOf,
  dueReminders,
  listedReminders,
  isSwarmAlert,
  standingSwarmAlerts,
  treatmentReminders,
  upcomingReminders,
} from './reminders'
import { lastAlerts } from './swarm'

const noon = day => new Date(`${day}T12:00:00`).toISOString()
const createdAt = noon('2023-01-01')

function overviewOf(core, history = [], settings = {}) {
  const histories = groupsOf(history, ({ data }) => data.hiveId)
  const summaries = new Map(histories.map(own => [own[0].data.hiveId, summarizeHive(own)]))
  return { hiveIndex: indexHives(core), summaries, settings }
}

const steps = reminders => reminders.map(({ day, topic }) => `${day} ${topic}`)

describe('swarm alerts', () => {
  function apiaryWith({ lat = 51, visit = null, hive: hiveData = {}, settings = {} }) {
    const apiary = anApiary({ lat })
    const hive = aHive(apiary, { createdAt, ...hiveData })
    return {
      hive,
      overview: overviewOf([apiary, hive], visit ? [anInspection(hive, visit)] : [], settings),
    }
  }
  const alerts = (setUp, day) =>
    standingSwarmAlerts(apiaryWith(setUp).overview, day).map(({ topic }) => topic)

  test.each(['00:01', '23:59'])('day 9 is quiet and day 10 alerts, after a visit at %s', time => {
    const visit = { at: new Date(`2024-05-01T${time}`).toISOString() }
    expect(alerts({ visit }, '2024-05-10')).toEqual([])
    expect(alerts({ visit }, '2024-05-11')).toEqual(['swarmCheck'])
  })

  test('a hive that was never inspected counts from its creation', () => {
    const hive = { createdAt: noon('2024-05-01') }
    expect(alerts({ hive }, '2024-05-10')).toEqual([])
    expect(alerts({ hive }, '2024-05-11')).toEqual(['swarmCheck'])
  })

  test.each([
    [51, '03-31', 0],
    [51, '04-01', 1],
    [51, '06-30', 1],
    [51, '07-01', 0],
    [51, '11-15', 0],
    [-37, '09-30', 0],
    [-37, '10-01', 1],
    [-37, '12-31', 1],
    [-37, '01-01', 0],
    [-37, '05-15', 0],
  ])('at latitude %s on %s there are %s', (lat, day, count) => {
    expect(alerts({ lat }, `2024-${day}`)).toHaveLength(count)
  })

  test('the keeper’s hemisphere outranks the latitude', () => {
    expect(alerts({ settings: { hemisphere: 'S' } }, '2024-10-01')).toHaveLength(1)
  })

  test('swarm cells alert at once, in peak season only, for active hives only', () => {
    const visit = { at: noon('2024-06-30'), swarmCells: true }
    expect(alerts({ visit }, '2024-06-30')).toEqual(['swarmCells'])
    expect(alerts({ visit }, '2024-07-01')).toEqual([])
    expect(alerts({ visit, hive: { status: 'dead' } }, '2024-06-30')).toEqual([])
  })

  test('a gap that opens after the season waits for the next', () => {
    const { overview } = apiaryWith({ lat: -37, visit: { at: noon('2024-12-22') } })
    expect(steps(upcomingReminders(overview, '2024-12-23').filter(isSwarmAlert))).toEqual([
      '2025-10-01 swarmCheck',
    ])
  })

  test('rescheduled every day, a hive is notified once in 7 days', () => {
    const { hive, overview } = apiaryWith({ visit: { at: noon('2024-05-01'), swarmCells: true } })
    let alertLog = { alerted: {}, scheduled: {} }
    const fired = []
    for (let day = '2024-05-02'; day <= '2024-05-22'; day = addDays(day, 1)) {
      const alerted = lastAlerts(alertLog, day)
      const next = upcomingReminders(overview, day, alerted).find(isSwarmAlert)
      alertLog = { alerted, scheduled: { [hive.id]: next.day } }
      if (next.day === day) fired.push(day)
    }
    expect(fired).toEqual(['2024-05-02', '2024-05-09', '2024-05-16'])
  })
})

describe('treatment and winter reminders', () => {
  const apiary = anApiary()
  const hive = aHive(apiary, { createdAt })
  const treated = (...data) =>
    overviewOf(
      [apiary, hive],
      data.map(own => aJuneTreatment(hive, 2024, own)),
    )

  test('cover each repeat, the end and the last day of withdrawal', () => {
    const overview = treated({ applications: [{ at: '2024-05-08', quantity: '' }] })
    expect(steps(treatmentReminders(overview, '2024-05-01'))).toEqual([
      '2024-05-08 application',
      '2024-06-01 treatmentEnd',
      '2024-06-15 withdrawal',
    ])
  })

  test('cover the first application only if it was planned ahead', () => {
    expect(steps(treatmentReminders(treated({ startAt: '2024-05-20' }), '2024-05-01'))[0]).toBe(
      '2024-05-20 application',
    )
  })

  test('announce no end while another withdrawal runs on, and the calendar knows', () => {
    const overview = treated({}, { product: 'MAQS', withdrawalDays: 28 })
    expect(steps(treatmentReminders(overview, '2024-06-02'))).toEqual(['2024-06-29 withdrawal'])
    expect(withdrawalDays(overview).flat()).toMatchObject([
      { day: '2024-06-29', heldThrough: '2024-06-29' },
      { day: '2024-06-15', heldThrough: '2024-06-29' },
    ])
  })

  test('stay due in the app for three days', () => {
    const due = day => dueReminders(treated({}), day).some(({ topic }) => topic === 'withdrawal')
    expect(['14', '15', '17', '18'].map(day => due(`2024-06-${day}`))).toEqual([
      false,
      true,
      true,
      false,
    ])
  })

  test('the end of a treatment stays due until a visit, for two weeks at most', () => {
    const { hives, records } = anApiaryWithHives(1)
    function due(day, ...visits) {
      const history = visits.map(visit => anInspection(hives[0], { at: noon(visit) }))
      const overview = overviewOf(records, [aJuneTreatment(hives[0], 2024), ...history])
      return dueReminders(overview, day).some(({ topic }) => topic === 'treatmentEnd')
    }
    expect(due('2024-06-15', '2024-05-31')).toBe(true)
    expect(due('2024-06-15', '2024-06-01')).toBe(false)
    expect(due('2024-06-16')).toBe(false)
  })

  test('go with a deleted hive', () => {
    const gone = overviewOf(
      [apiary, { ...hive, deletedAt: createdAt }],
      [aJuneTreatment(hive, 2024)],
    )
    expect([...upcomingReminders(gone, '2024-05-01'), ...withdrawalDays(gone)]).toEqual([])
  })

  test('winter is announced 30 and 7 days ahead', () => {
    const winter = upcomingReminders(treated(), '2024-07-01').filter(
      ({ topic }) => topic === 'winter',
    )
    expect(steps(winter)).toEqual(['2024-10-02 winter', '2024-10-25 winter'])
  })

  test.each([
    ['2024-09-01', '2024-10-02 winter'],
    ['2024-10-10', '2024-10-25 winter'],
  ])('on %s the list plans only the next winter notice', (today, next) => {
    expect(steps(listedReminders(treated(), today))).toEqual([next])
  })
})

describe.each([
  ['one apiary', 1, 1, false],
  ['30 apiaries', 30, 20, false],
  ['30 apiaries and 200 different end dates', 30, 200, true],
])('600 hives in %s', (_, apiaryCount, endDates, overflows) => {
  test('stay under the 64 notifications that iOS keeps, with none left out', () => {
    const apiaries = Array.from({ length: apiaryCount }, () => anApiary())
    const hives = Array.from({ length: 600 }, (_, n) =>
      aHive(apiaries[n % apiaryCount], { createdAt }),
    )
    const history = hives.flatMap((hive, n) => [
      anInspection(hive, { at: noon(addDays('2024-04-22', n % 9)) }),
      aJuneTreatment(hive, 2024, { withdrawalDays: n % endDates }),
    ])
    const reminders = upcomingReminders(overviewOf([...apiaries, ...hives], history), '2024-05-02')
    const bundles = bundleReminders(reminders)

    expect(reminders).toHaveLength(600 * 3 + apiaryCount * 2)
    expect(bundles.length).toBeLessThanOrEqual(50)
    expect(new Set(bundles.map(({ id }) => id)).size).toBe(bundles.length)
    expect(new Set(bundles.flatMap(bundle => bundle.reminders)).size).toBe(reminders.length)
    const exact = bundles.filter(({ overflow }) => !overflow)
    expect(exact.length).toBe(bundles.length - Number(overflows))
    expect(exact.every(bundle => bundle.reminders.every(({ day }) => day === bundle.day))).toBe(
      true,
    )
  })
})

test('a tap leads to the hive, else the apiary, else the list', () => {
  const [apiary, other] = [anApiary(), anApiary()]
  const [one, two] = [aHive(apiary), aHive(apiary)]
  expect(
    destinationOf([
      { apiary, hive: one },
      { apiary, hive: one },
    ]),
  ).toEqual({ hiveId: one.id })
  expect(
    destinationOf([
      { apiary, hive: one },
      { apiary, hive: two },
    ]),
  ).toEqual({ apiaryId: apiary.id })
  expect(destinationOf([{ apiary, hive: one }, { apiary: other }])).toEqual({})
})

test('an .ics file keeps users’ text as text, in lines of 75 bytes', () => {
  const title = `A, b; c\\d\r\nEND:VEVENT ${'é🐝'.repeat(30)}`
  const file = toIcs([{ reference: 'r', day: '2024-12-31', title, notes: '' }], 0)
  expect(Math.max(...file.split('\r\n').map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(
    75,
  )
  const lines = file.replaceAll('\r\n ', '').split('\r\n')
  expect(lines.filter(line => line.startsWith('END:VEVENT'))).toHaveLength(1)
  expect(lines).toEqual(
    expect.arrayContaining([
      `SUMMARY:A\\, b\\; c\\\\d\\nEND:VEVENT ${'é🐝'.repeat(30)}`,
      'DTSTAMP:19700101T000000Z',
      'DTSTART;VALUE=DATE:20241231',
      'DTEND;VALUE=DATE:20250101',
    ]),
  )
})
