import {
  beginRound,
  loggedHives,
  markSaved,
  markUndone,
  resumed,
  roundUnderWay,
  skipCurrent,
  walkedOrder,
  walkingOrder,
  withHives,
} from './round'

const NONE = new Map()
const NOW = Date.parse('2027-05-01T12:00')
const start = (summaries = NONE) => beginRound('orchard', ['a', 'b', 'c', 'd'], NOW, summaries)
const save = round => markSaved(round, round.current, NONE)
const inspected = at => ({ inspectedAt: at, lastVisitAt: at })
const thisMorning = inspected('2027-05-01T09:00')

test('a skipped hive keeps its place for next time', () => {
  const round = save(save(skipCurrent(save(start()), NONE)))
  expect(round.current).toBeNull()
  expect(walkedOrder(round)).toEqual(['a', 'b', 'c', 'd'])
})

test('after a jump the round comes back for the hives it passed over', () => {
  const round = save(save({ ...start(), current: 'c' }))
  expect(round.current).toBe('a')
  expect(walkedOrder(save(save(round)))).toEqual(['c', 'd', 'a', 'b'])
})

test('a round of one hive ends with its save, and Undo reopens it', () => {
  const round = save(beginRound('orchard', ['a'], 0, NONE))
  expect(round).toMatchObject({ current: null, done: ['a'] })
  expect(markUndone(round, 'a')).toMatchObject({ current: 'a', done: [] })
})

test('the last walk drops hives that are gone and appends new ones', () => {
  expect(walkingOrder(['a', 'b', 'new'], ['gone', 'b', 'a'])).toEqual(['b', 'a', 'new'])
})

test('a hive archived elsewhere stays while it is on screen, and is gone on resuming', () => {
  const active = ['a', 'c', 'd']
  expect(withHives(save(start()), active).current).toBe('b')
  expect(resumed(save(start()), active, NONE)).toMatchObject({ current: 'c', hiveIds: active })
})

test('today’s records say which hives are logged, and an inspected one is passed over', () => {
  const summaries = new Map([
    ['a', thisMorning],
    ['b', { ...thisMorning, inspectedAt: null }],
    ['c', inspected('2027-04-30T18:00')],
  ])
  expect([...loggedHives(start(), summaries)]).toEqual(['a', 'b'])
  expect(start(summaries).current).toBe('b')
  expect(resumed(start(), start().hiveIds, summaries).current).toBe('b')
})

test('a second round on one day walks every hive again', () => {
  const summaries = new Map(start().hiveIds.map(id => [id, thisMorning]))
  expect(markSaved(start(summaries), 'a', summaries).current).toBe('b')
})

test('yesterday’s round is not resumed', () => {
  const after = hours => roundUnderWay({ orchard: start() }, 'orchard', NOW + hours * 3_600_000)
  expect([after(2), after(20)]).toEqual([start(), null])
})
