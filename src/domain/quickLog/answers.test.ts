import { toInspection, withAnswer, withSpeech } from './answers'
import { afterKey } from './keypad'

const visit = { hiveId: 'hive', at: '2027-05-01T10:00:00.000Z' }
const saved = answers => toInspection({ temperament: 4, strength: 3, ...answers }, visit)

test.each([
  [{ queen: 'yes' }, 'seen'],
  [{ queen: 'no' }, 'not_seen'],
  [{ queen: 'unsure' }, 'not_seen'],
  [{ queen: 'no', eggsSeen: true }, 'eggs_only'],
  [{ eggsSeen: true }, 'eggs_only'],
  [{ queen: 'no', queenless: true }, 'queenless'],
])('%j is %s, with the answer kept', (answers, queenStatus) => {
  expect(saved(answers).inspection).toMatchObject({ queenStatus, queenAnswer: answers.queen })
})

test('names every missing answer, and notes past the limit', () => {
  expect(toInspection({}, visit)).toEqual({ problems: ['queen', 'temperament', 'strength'] })
  expect(saved({ queen: 'yes', notes: 'x'.repeat(4001) })).toEqual({ problems: ['notes'] })
  expect(
    saved({ queen: 'yes', notes: `${'x'.repeat(4000)}\uFFFC ` }).inspection.notes,
  ).toHaveLength(4000)
})

test('speech never overrides a tapped answer', () => {
  const spoken = { queen: 'yes', temperament: 1, strength: 1 }
  expect(withSpeech({ queen: 'no', strength: 5 }, spoken)).toEqual({
    queen: 'no',
    temperament: 1,
    strength: 5,
  })
})

test('of queenless and a seen queen, the later tap wins', () => {
  const queenless = withAnswer({ queen: 'yes', eggsSeen: true }, { queenless: true })
  expect(queenless).toEqual({ queen: 'no', queenless: true })
  expect(withAnswer(queenless, { queen: 'yes' })).toEqual({ queen: 'yes' })
})

test('the keypad tells 0 from blank', () => {
  const type = (...keys) => keys.reduce(afterKey, undefined)
  expect([type(0), type(0, 'erase'), type(1, 2, 'erase'), type(0, 7), type(1, 2, 3, 4)]).toEqual([
    0,
    undefined,
    1,
    7,
    123,
  ])
})
