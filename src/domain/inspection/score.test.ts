import { healthScore, mitesPer100, scoreDirection } from './score'

const scoreOf = (queenStatus, broodPattern, strength, temperament, per100) =>
  healthScore({
    queenStatus,
    broodPattern,
    strength,
    temperament,
    miteCount: per100 === null ? null : per100 * 2,
    sampleBees: 200,
  })

test('check 4: queen seen, three fives and 0.5 mites per 100 score 100', () => {
  expect(scoreOf('seen', 5, 5, 5, 0.5)).toBe(100)
})

test.each([
  ['seen', 5, 5, 5, 2, 88],
  ['seen', 5, 5, 5, 6, 75],
  ['seen', 3, 3, 3, 2, 63],
  ['seen', null, 3, 3, null, 73],
  ['eggs_only', 5, 5, 5, 1, 95],
  ['not_seen', null, 1, 5, null, 36],
  ['queenless', 1, 1, 1, 6, 0],
])('%s, brood %s, strength %s, temperament %s, mites %s scores %s', (...row) => {
  expect(scoreOf(...row)).toBe(row[5])
})

test('a mite count of 0 earns its 25 points, and a blank one is left out', () => {
  expect(scoreOf('queenless', null, 1, 1, 0)).toBe(31)
  expect(scoreOf('queenless', null, 1, 1, null)).toBe(0)
})

test('a sample is 300 bees unless it says otherwise', () => {
  expect(mitesPer100({ miteCount: 9 })).toBe(3)
})

test.each([
  [51, false, 'up'],
  [50, false, 'neutral'],
  [49, false, 'down'],
  [51, true, null],
  [50, true, null],
  [49, true, 'down'],
])('from 50 to %s, weakening %s, the direction is %s', (to, isWeakening, direction) => {
  expect(scoreDirection(50, to, isWeakening)).toBe(direction)
})
