import { anInspection, anApiaryWithHives, daysAgo, record } from '@test/support/records'
import { dayOf } from '../time/days'
import { summarizeHive } from '../hives/summary'
import { healthBoard } from './board'
import { timelineOf } from './timeline'
import { trendsOf } from './trends'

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

test('trends run oldest first, skip what was not counted and keep the latest 50', () => {
  const history = Array.from({ length: 60 }, (_, age) =>
    anInspection(fine, { at: daysAgo(age), miteCount: { 2: 0, 59: 30 }[age] }),
  )
  const [score, , mites] = trendsOf(history)
  expect(score.points).toHaveLength(50)
  expect(score.points.at(-1).time).toBe(Date.parse(history[0].data.at))
  expect(mites).toMatchObject({ points: [{ value: 10 }, { value: 0 }], high: 10, alertAt: 3 })
})

test('the timeline mixes its three kinds by date, without the deleted', () => {
  const entries = [
    anInspection(fine, { at: daysAgo(1) }),
    record('harvest', { at: dayOf(daysAgo(3)) }),
    record('treatment', { startAt: dayOf(daysAgo(5)) }),
    anInspection(fine, { at: daysAgo(5) }),
  ]
  const deleted = { ...anInspection(fine), deletedAt: daysAgo(0) }
  expect(timelineOf([deleted, ...entries].reverse())).toEqual(entries)
})
