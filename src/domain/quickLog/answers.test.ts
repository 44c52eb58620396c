import { inEffect, withAnswer, withSpeech } from './answers'
import { toBring } from './bring'
import { findingsOf } from './entry'
import { afterKey } from './keypad'
import { isFromEarlierVisit } from './staleness'

test.each([
  [{ queen: 'yes' }, 'seen'],
  [{ queen: 'yes', eggsSeen: true }, 'seen'],
  [{ queen: 'no' }, 'not_seen'],
  [{ queen: 'unsure' }, 'not_seen'],
  [{ queen: 'no', eggsSeen: true }, 'eggs_only'],
  [{ eggsSeen: true }, 'eggs_only'],
  [{ queen: 'no', queenless: true }, 'queenless'],
  [{}, null],
])('%j is %s, with the answers kept', (answers, queenStatus) => {
  expect(findingsOf(answers)).toMatchObject({
    queenStatus,
    queenAnswer: answers.queen,
    eggsSeen: answers.eggsSeen,
  })
})

test('speech never overrides a tapped answer, or one that a tap took back', () => {
  const spoken = { queen: 'yes', temperament: 1, strength: 1, work: { fed: {}, split: {} } }
  expect(withSpeech({ queen: 'no', strength: null, work: { fed: null } }, spoken)).toEqual({
    queen: 'no',
    temperament: 1,
    strength: null,
    work: { fed: null, split: {} },
  })
})

test.each([
  [{}, { feed: 'syrup', amount: 2 }],
  [{ feed: 'syrup' }, { feed: 'syrup', amount: 2 }],
  [{ feed: 'fondant' }, { feed: 'fondant', amount: null }],
  [
    { feed: null, amount: null },
    { feed: null, amount: null },
  ],
])('"two litres of syrup" and a tap on the feed %j give %j', (tapped, fed) => {
  const spoken = { work: { fed: { feed: 'syrup', amount: 2 } } }
  expect(withSpeech({ work: { fed: tapped } }, spoken)).toEqual({ work: { fed } })
})

test('queenless covers the queen’s row until it is unticked or a later tap contradicts it', () => {
  const seen = { queen: 'yes', eggsSeen: true }
  const queenless = withAnswer(seen, { queenless: true })
  expect(inEffect(queenless)).toEqual({ queen: 'no', eggsSeen: null, queenless: true })
  for (const tap of [{ queenless: null }, { queen: 'yes' }, { eggsSeen: true }]) {
    expect(inEffect(withAnswer(queenless, tap))).toEqual({ ...seen, queenless: null })
  }
})

test.each([
  [[0], 0],
  [[0, 'erase'], null],
  [[1, 2, 'erase'], 1],
  [[0, 7], 7],
  [[6, 'half'], 6.5],
  [['half'], 0.5],
  [[6, 'half', 3], 6.5],
  [[6, 'half', 'erase'], 6],
])('the keys %j give %s', (keys, count) => {
  expect(keys.reduce(afterKey, null)).toBe(count)
})

test('a visit runs on over midnight, but not overnight', () => {
  const earlier = (from, to) => isFromEarlierVisit(Date.parse(from), Date.parse(to))
  expect(earlier('2027-05-01T07:00', '2027-05-01T22:00')).toBe(false)
  expect(earlier('2027-05-01T23:55', '2027-05-02T00:05')).toBe(false)
  expect(earlier('2027-05-01T21:00', '2027-05-02T07:00')).toBe(true)
})

test('what to bring counts each hive once for each thing', () => {
  const kinds = {
    a: ['super_added', 'super_added', 'fed'],
    b: ['super_added', null],
    elsewhere: ['fed'],
  }
  const summaries = new Map(
    Object.entries(kinds).map(([id, jobs]) => [
      id,
      { work: { jobs: jobs.map(kind => ({ kind })) } },
    ]),
  )
  expect(toBring(['a', 'b', 'new'], summaries)).toEqual([
    { kind: 'super_added', count: 2 },
    { kind: 'fed', count: 1 },
    { kind: 'other', count: 1 },
  ])
})
