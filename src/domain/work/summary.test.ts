import {
  aJob,
  anAction,
  anApiaryWithHives,
  anInspection,
  daysAgo,
  record,
} from '@test/support/records'
import { indexHives } from '../hives/hiveIndex'
import { summarizeHive } from '../hives/summary'
import { timelineOf } from '../inspection/timeline'
import { trendsOf } from '../inspection/trends'
import { rejectionReason } from '../records/validate'
import { ACTION_KINDS } from '../records/work'
import { dueReminders, listedReminders, toRows, upcomingReminders } from '../reminders/reminders'
import { seasonFeed } from './feed'
import { queenColour, queenYearOf } from './queen'

const { hives, records: core } = anApiaryWithHives(2)
const [hive] = hives
const did = (kind, age, data = {}) => anAction(hive, kind, { at: daysAgo(age), ...data })
const blank = { queenStatus: null, temperament: null, strength: null }

test('an action needs only its kind, and none but a death changes the score', () => {
  const visit = anInspection(hive, { at: daysAgo(9) })
  const actions = ACTION_KINDS.map(kind => did(kind, 1))
  expect([...actions, aJob(hive)].map(rejectionReason).filter(Boolean)).toEqual([])
  const work = actions.filter(({ data }) => data.kind !== 'died')
  expect(summarizeHive([visit, ...work]).latest).toEqual(summarizeHive([visit]).latest)
})

test('the score is that of the latest inspection with a scored part', () => {
  const eggs = anInspection(hive, { ...blank, at: daysAgo(9), eggsSeen: true })
  const frames = anInspection(hive, { ...blank, broodFrames: 6.5, miteDropPerDay: 20 })
  expect(summarizeHive([eggs, frames])).toMatchObject({
    latest: { at: eggs.data.at, score: 80 },
    inspectedAt: frames.data.at,
    flags: [],
  })
})

test('a mite count with no inspection raises and clears the flag, and is charted', () => {
  const high = [
    anInspection(hive, { at: daysAgo(9), miteCount: 3 }),
    did('mite_count', 5, { miteCount: 12 }),
  ]
  expect(summarizeHive([...high, did('mite_count', 4)]).flags).toEqual(['mites'])
  const low = [...high, did('mite_count', 1, { miteCount: 0 })]
  expect(summarizeHive(low).flags).toEqual([])
  expect(
    trendsOf(low, { from: '2000-01-01', to: '2100-01-01' })[3].points.map(({ value }) => value),
  ).toEqual([1, 4, 0])
})

test('removing cells leaves their flag, and a second look that day leaves "check next visit"', () => {
  const first = anInspection(hive, {
    at: '2026-05-02T10:00',
    swarmCells: true,
    checkNextVisit: true,
  })
  const sameDay = [first, did('cells_removed', 0), anInspection(hive, { at: '2026-05-02T23:00' })]
  expect(summarizeHive(sameDay).flags).toEqual(['swarmCells', 'checkNextVisit'])
  const nextDay = anInspection(hive, { at: '2026-05-03T01:00' })
  expect(summarizeHive([...sameDay, nextDay]).flags).toEqual(['swarmCells'])
})

test('the last note has its own date, and a note’s photo is uploaded', () => {
  const note = did('note', 90, { notes: 'Roof leaks' })
  const photo = record('photo', { hiveId: hive.id, actionId: note.id, width: 4, height: 3 })
  const { lastNote, attachments } = summarizeHive([note, photo, anInspection(hive)])
  expect(lastNote).toEqual({ at: note.data.at, text: 'Roof leaks' })
  expect(attachments.photos).not.toBeNull()
})

test('supers never go under 0', () => {
  const history = [
    did('super_removed', 9, { amount: 2 }),
    did('super_added', 5),
    did('super_added', 1),
  ]
  expect(summarizeHive(history).work.supers).toBe(2)
})

test('the queen’s year follows the story, and has its colour', () => {
  const yearAfter = (...history) =>
    queenYearOf({ ...hive.data, queenYear: 2023 }, summarizeHive(history).work)
  expect(yearAfter(did('queen_marked', 1))).toBe(2023)
  expect(yearAfter(did('requeened', 1))).toBeNull()
  expect(yearAfter(did('requeened', 9), did('queen_marked', 1, { queenYear: 2026 }))).toBe(2026)
  expect([2021, 2026, 2027, 2028, 2029, 2030].map(queenColour).join()).toBe(
    'white,white,yellow,red,green,blue',
  )
})

test('the season’s feed follows the hemisphere, and last time’s amounts are kept', () => {
  const fed = (day, feed, amount) => anAction(hive, 'fed', { at: `${day}T12:00:00Z`, feed, amount })
  const { feed } = summarizeHive([
    fed('2025-03-01', 'pollen', 1),
    fed('2025-09-01', 'syrup', 8),
    fed('2026-02-01', 'fondant', 2.5),
    fed('2026-03-01', 'syrup', 2),
    fed('2026-03-09', 'syrup', null),
  ]).work
  expect(seasonFeed(feed, '2026-04-01', 'N')).toEqual({ times: 3, syrup: 2, fondant: 2.5 })
  expect(seasonFeed(feed, '2026-04-01', 'S')).toEqual({ times: 4, syrup: 10, fondant: 2.5 })
  expect(seasonFeed(feed, '2026-07-01', 'S')).toBeNull()
  expect(feed.last.map(Object.values).join(' ')).toBe('syrup,2 fondant,2.5 pollen,1')
})

test('a job stands until it is ticked, or work of its kind is done after it', () => {
  const at = daysAgo(5)
  const job = aJob(hive, { kind: 'fed', createdAt: at })
  const standing = (...history) => summarizeHive(history).work.jobs?.length ?? 0
  expect(standing(job, did('fed', 6), did('fed', 5, { at }), did('split', 1))).toBe(1)
  expect(standing(job, did('fed', 1))).toBe(0)
  expect(standing(job, { ...did('fed', 1), deletedAt: at })).toBe(1)
  expect(standing(aJob(hive, { text: 'Roof', doneAt: at }))).toBe(0)
  expect(timelineOf([job])).toEqual([])
  expect(timelineOf([job, did('fed', 1)]).map(({ record }) => record.type)).toEqual([
    'action',
    'job',
  ])
})

test('a dated job is a reminder, is notified once, and stays due until it is done', () => {
  const summaries = new Map(
    hives.map(one => [
      one.id,
      summarizeHive([aJob(one, { kind: 'fed', dueOn: '2027-02-10' }), aJob(one, { text: 'Roof' })]),
    ]),
  )
  const overview = { hiveIndex: indexHives(core), summaries, settings: core[0].data }
  const jobs = (list, day) => list(overview, day).filter(({ topic }) => topic === 'job')
  expect(toRows(jobs(listedReminders, '2027-02-03')).map(row => row.length)).toEqual([2])
  expect(jobs(dueReminders, '2027-02-09')).toEqual([])
  expect(jobs(upcomingReminders, '2027-02-10')).toHaveLength(2)
  expect(jobs(upcomingReminders, '2027-02-11')).toEqual([])
  expect(jobs(dueReminders, '2027-03-20')).toHaveLength(2)
})

test('a new colony inherits nothing from the one that died, unless the death is deleted', () => {
  const death = did('died', 30)
  const before = [
    anInspection(hive, { at: daysAgo(60), queenStatus: 'not_seen', strength: 5 }),
    anInspection(hive, { at: death.data.at, queenStatus: 'queenless', strength: 1, miteCount: 30 }),
    did('super_added', 90),
    did('requeened', 90, { queenYear: 2025 }),
    aJob(hive, { kind: 'fed', createdAt: daysAgo(60) }),
    aJob(hive, { text: 'Scorch the box', createdAt: death.data.at }),
  ]
  const { latest, flags, signs, lastMites, work, inspectionCount } = summarizeHive([
    ...before,
    death,
  ])
  expect({ latest, flags, signs, lastMites, supers: work.supers, queen: work.queen }).toEqual({
    latest: null,
    flags: [],
    lastMites: null,
  })
  expect([inspectionCount, work.jobs]).toMatchObject([2, [{ text: 'Scorch the box' }]])
  expect(summarizeHive([...before, death, did('super_added', 1)]).work.supers).toBe(1)
  expect(summarizeHive([...before, { ...death, deletedAt: daysAgo(0) }])).toMatchObject({
    flags: ['queenless', 'mites'],
    signs: [{ kind: 'weakening' }, { kind: 'noQueen' }],
    work: { supers: 1, queen: { year: 2025 } },
  })
})
