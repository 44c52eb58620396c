import { anInspection, anApiaryWithHives, daysAgo, record } from '@test/support/records'
import { summarizeHive } from '../hives/summary'
import { indexHives } from '../hives/hiveIndex'
import { badgeStandings } from './badges'

const {
  hives: [hive],
  records: core,
} = anApiaryWithHives(1)
const visits = count => Array.from({ length: count }, () => anInspection(hive))
const perfect = { broodPattern: 5, strength: 5, temperament: 5 }
const day = '2027-06-01'

function earned(history, { hives = core, kept = [] } = {}) {
  const summaries = new Map([[hive.id, summarizeHive(history)]])
  return badgeStandings(indexHives(hives), summaries, kept)
    .filter(badge => badge.earned)
    .map(({ code }) => code)
}

test.each([
  ['nothing', [], []],
  ['24 visits', visits(24), ['firstInspection']],
  ['250 visits', visits(250), ['firstInspection', 'regular', 'seasoned']],
  ['a perfect hive', [anInspection(hive, perfect)], ['firstInspection', 'thriving']],
  [
    'a perfect visit after a high mite count',
    [anInspection(hive, { at: daysAgo(7), miteCount: 18 }), anInspection(hive, perfect)],
    ['firstInspection', 'miteCount'],
  ],
  [
    'a treatment',
    [record('treatment', { hiveId: hive.id, startAt: day, endAt: day, withdrawalDays: 0 })],
    ['firstTreatment'],
  ],
  [
    'a harvest',
    [record('harvest', { hiveId: hive.id, at: day, weightKg: 10, batchId: 'batch' })],
    ['firstHarvest'],
  ],
])('badges for %s', (_, history, codes) => {
  expect(earned(history)).toEqual(codes)
})

test('a badge with a record outlasts what earned it', () => {
  expect(earned([], { hives: anApiaryWithHives(3).records })).toEqual(['growing'])
  const kept = [record('badge', { code: 'growing', earnedAt: daysAgo(30) })]
  expect(earned([], { kept })).toEqual(['growing'])
})
