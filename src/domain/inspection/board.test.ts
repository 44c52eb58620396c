import { anInspection, anApiaryWithHives, daysAgo, record } from '@test/support/records'
import { dayOf } from '../time/days'
import { summarizeHive } from '../hives/summary'
import { healthBoard } from './board'
import { timelineOf } from './timeline'
import { trendPeriods, trendsOf } from './trends'

const { hives } = anApiaryWithHives(4)
const [unscored, mity, weak, fine] = hives
const perfect = { temperament: 5, strength: 5 }

test('a hive with mites needs attention even when a later visit scores 100', () => {
  const histories = [
    [anInspection(mity, perfect), anInspection(mity, { at: daysAgo(7), miteCount: 9 })],
    [anInspection(weak, { queenStatus: 'not_seen', temperament: 5, strength: 1 })],
    [anInspection(fine, { miteCount: 8 })],
  ]
  const summaries = new Map(histories.map(all => [all[0].data.hiveId, summarizeHive(all)]))
  const board = healthBoard(hives, { summaries, today: dayOf(Date.now()) })
  expect(board.ranked).toEqual([weak, fine, mity, unscored])
  expect(board.attention).toEqual([weak, mity])
  expect(board.mites.map(({ hive }) => hive)).toEqual([mity, fine])
  expect(board.miteAlerts).toBe(1)
})

describe('trends', () => {
  const seen = (day, data) => anInspection(fine, { at: `${day}T12:00:00Z`, ...data })
  const history = [
    seen('2025-06-30', { miteCount: 30, broodFrames: 12.5 }),
    seen('2025-07-01', { miteCount: 0 }),
    seen('2026-05-01'),
    record('treatment', { product: 'Strips', startAt: '2025-12-20', endAt: '2026-01-10' }),
    record('treatment', { product: 'Planned', startAt: '2026-08-01', endAt: '2026-08-09' }),
  ]

  test('offer the last twelve months if they hold anything, and each season of the hemisphere', () => {
    const seasons = (...rest) => trendPeriods(history, ...rest).map(({ season }) => season)
    expect(seasons('2026-06-01', 'N')).toEqual([undefined, '2026', '2025'])
    expect(trendPeriods(history, '2030-01-01', 'S')).toEqual([
      { season: '2025/26', from: '2025-07-01', to: '2026-06-30' },
      { season: '2024/25', from: '2024-07-01', to: '2025-06-30' },
    ])
  })

  test('run oldest first, skip what was not counted, and cut a treatment to the season', () => {
    const [, thisYear, lastYear] = trendPeriods(history, '2026-06-01', 'N')
    const [score, , frames, mites] = trendsOf(history, lastYear)
    expect(score.points).toHaveLength(2)
    expect(frames).toMatchObject({ points: [{ value: 12.5 }], high: 14 })
    expect(mites).toMatchObject({ points: [{ value: 10 }, { value: 0 }], high: 10, alertAt: 3 })
    expect(mites.treatments.map(({ start, end }) => [start, end].map(dayOf))).toEqual([
      ['2025-12-20', '2025-12-31'],
    ])
    expect([score.start, score.end].map(dayOf)).toEqual(['2025-06-30', '2025-12-31'])
    expect(trendsOf(history, thisYear)[3].treatments).toMatchObject([{ product: 'Strips' }])
  })
})

test('the timeline mixes its three kinds by date, without the deleted', () => {
  const entries = [
    anInspection(fine, { at: daysAgo(1) }),
    record('harvest', { at: dayOf(daysAgo(3)) }),
    record('treatment', { startAt: dayOf(daysAgo(5)) }),
    anInspection(fine, { at: daysAgo(5) }),
  ]
  const deleted = { ...anInspection(fine), deletedAt: daysAgo(0) }
  expect(timelineOf([deleted, ...entries].reverse()).map(entry => entry.record)).toEqual(entries)
})
