import {
  beginRound,
  isResumable,
  markSaved,
  markUndone,
  missedHives,
  skipCurrent,
  walkedOrder,
  walkingOrder,
  withHives,
} from './round'

const start = () => beginRound('yard', ['a', 'b', 'c', 'd'], 0)
const save = round => markSaved(round, round.current)

test('a skipped hive is missed, and keeps its place for next time', () => {
  const round = save(save(skipCurrent(save(start()))))
  expect(round.current).toBeNull()
  expect(missedHives(round)).toEqual(['b'])
  expect(walkedOrder(round)).toEqual(['a', 'b', 'c', 'd'])
})

test('after a jump the round comes back for the hives it passed over', () => {
  const round = save(save({ ...start(), current: 'c' }))
  expect(round.current).toBe('a')
  expect(walkedOrder(save(save(round)))).toEqual(['c', 'd', 'a', 'b'])
})

test('a round of one hive ends with its save, and Undo reopens it', () => {
  const round = save(beginRound('yard', ['a'], 0))
  expect(round).toMatchObject({ current: null, done: ['a'] })
  expect(markUndone(round, 'a')).toMatchObject({ current: 'a', done: [] })
})

test('the last walk drops hives that are gone and appends new ones', () => {
  expect(walkingOrder(['a', 'b', 'new'], ['gone', 'b', 'a'])).toEqual(['b', 'a', 'new'])
})

test('a hive archived on another phone in mid-round is passed over', () => {
  expect(withHives(save(start()), ['a', 'c', 'd'])).toMatchObject({
    current: 'c',
    hiveIds: ['a', 'c', 'd'],
  })
})

test('yesterday’s round is not resumed', () => {
  expect([2, 20].map(hours => isResumable(start(), 'yard', hours * 3_600_000))).toEqual([
    true,
    false,
  ])
})
