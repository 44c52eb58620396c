import { anApiary, anApiaryWithHives, aSettings } from '@test/support/records'
import { newTask, removedTask, rewordedTask, toggledTask } from '@/services/writes/winterWrites'
import { indexHives } from '@/domain/hives/hiveIndex'
import { destinationOf, upcomingReminders } from '@/domain/reminders/reminders'
import { checklistOf } from '@/domain/winter/checklist'
import { winterCountdown } from '@/domain/winter/countdown'

const countdown = (apiary, today, settings = {}) =>
  winterCountdown(anApiary(apiary), aSettings(settings).data, today)

test('check 8: a southern apiary counts down to 1 May', () => {
  expect(countdown({ lat: -33.9 }, '2027-04-01')).toEqual({
    date: '2027-05-01',
    season: 2027,
    daysLeft: 30,
  })
})

test.each([
  ['2026-10-31', '2026-11-01', 1],
  ['2026-11-01', '2026-11-01', 0],
  ['2027-01-30', '2026-11-01', -90],
  ['2027-01-31', '2027-11-01', 274],
])('in the north on %s, winter is %s', (today, date, daysLeft) => {
  expect(countdown({}, today)).toEqual({ date, daysLeft, season: Number(date.slice(0, 4)) })
})

test('the hemisphere override outranks the latitude, and no latitude means north', () => {
  expect(countdown({}, '2027-04-01', { hemisphere: 'S' }).date).toBe('2027-05-01')
  expect(countdown({ lat: null }, '2027-04-01').date).toBe('2027-11-01')
})

test('the keeper’s own date comes round every year, and keeps the season’s checklist', () => {
  expect(countdown({ winterDate: '2026-10-15' }, '2030-10-01').date).toBe('2030-10-15')
  expect(countdown({ winterDate: '2028-02-29' }, '2029-02-01').date).toBe('2029-02-28')
  expect(countdown({ winterDate: '2028-01-10' }, '2027-10-01')).toMatchObject({
    date: '2028-01-10',
    season: countdown({}, '2027-10-01').season,
  })
})

test('next winter’s date, set in this winter, is counted down to at once', () => {
  expect(countdown({ winterDate: '2027-10-20' }, '2027-01-09')).toEqual({
    date: '2027-10-20',
    season: 2027,
    daysLeft: 284,
  })
})

const place = { apiaryId: 'orchard', season: 2027 }
const list = (records, season = 2027, words = task => task) =>
  checklistOf({ ...place, season }, records, words)

test('two phones that tick one standard task write one record', () => {
  const [task] = list([]).tasks
  expect(toggledTask(task, place).id).toBe(toggledTask(task, place).id)
})

test('next winter keeps the keeper’s tasks and wording, with nothing ticked and no new records', () => {
  const [first, second, third] = list([]).tasks
  const records = [
    toggledTask(first, place),
    rewordedTask(second, place, 'Sugar roll'),
    removedTask(third, place),
    newTask(place, 'Mend the fence'),
  ]
  const now = list(records)
  expect(now.tasks.filter(({ done }) => done).map(({ id }) => id)).toEqual([first.id])
  expect(now.tasks.slice(0, 3).map(({ label }) => label)).toEqual(['supers', 'Sugar roll', 'unite'])
  expect(now.tasks.at(-1).label).toBe('Mend the fence')
  expect(now.removed.map(({ id }) => id)).toEqual([third.id])

  const next = list(records, 2028)
  expect(next.tasks.map(({ label }) => label)).toEqual(now.tasks.map(({ label }) => label))
  expect(next.tasks.some(({ done }) => done)).toBe(false)
  expect(toggledTask(next.tasks[0], { ...place, season: 2028 })).toMatchObject({
    id: first.id,
    data: { done: true, season: 2028 },
  })
})

test('a standard task saved with its words unchanged still follows the language', () => {
  const [task] = list([]).tasks
  const records = [rewordedTask(task, place, task.label)]
  expect(list(records, 2027, () => 'Honigräume').tasks[0].label).toBe('Honigräume')
})

test('a winter reminder opens the checklist, and stops once this winter’s is done', () => {
  const { apiary, records } = anApiaryWithHives(1)
  const overview = { hiveIndex: indexHives(records), summaries: new Map(), settings: {} }
  const reminders = checklists =>
    upcomingReminders({ ...overview, checklists }, '2027-09-01').filter(
      ({ topic }) => topic === 'winter',
    )
  function allTicked(season) {
    const winter = { apiaryId: apiary.id, season }
    return checklistOf(winter, [], String).tasks.map(task => toggledTask(task, winter))
  }
  expect(destinationOf(reminders([]))).toEqual({ apiaryId: apiary.id, winter: true })
  expect(reminders(allTicked(2027).slice(1))).toHaveLength(2)
  expect(reminders(allTicked(2026))).toHaveLength(2)
  expect(reminders(allTicked(2027))).toEqual([])
})
