import { daysAgo } from '@test/support/records'
import { addDays, dayOf } from '../time/days'
import { clockOf, readClock } from './clock'
import { withSignToggled } from './diseases'
import { inspectionFormSchema, typedInspection, unanswered } from './form'
import { healthScore } from './score'
import { firstStepAsking } from './steps'

const stored = { at: daysAgo(3), queenStatus: 'seen', temperament: 5, strength: 5 }

function submit(changes, from = stored, units = 'metric') {
  const typed = { ...typedInspection(from, units), ...changes }
  const { data, error } = inspectionFormSchema(from, units).safeParse(typed)
  return { ...data?.findings, faults: error?.issues.map(({ path }) => path[0]) }
}

test.each(['2,5', '2.5', ' 2,5 '])('stores typed "%s" are 2.5 kg', storesKg => {
  expect(submit({ storesKg }).storesKg).toBe(2.5)
})

test('stores typed in pounds are kept in kilograms', () => {
  expect(submit({ storesKg: '22' }, stored, 'imperial').storesKg).toBeCloseTo(9.979, 3)
})

test('a mite count of 0 earns its points, and a blank one is left out', () => {
  const weak = { queenStatus: 'not_seen', strength: 1 }
  expect(healthScore(submit({ ...weak, miteCount: '0' }))).toBe(56)
  expect(healthScore(submit({ ...weak, miteCount: '' }))).toBe(36)
  expect(submit({ miteCount: '4', sampleBees: '' }).faults).toEqual(['sampleBees'])
})

test('an unedited time and weight come back exactly', () => {
  const from = { ...stored, at: '2020-10-25T01:30:17.123+00:00', storesKg: 12.3456 }
  expect(submit({ notes: 'Fed' }, from, 'imperial')).toMatchObject({
    at: from.at,
    storesKg: 12.3456,
  })
})

test('an inspection can be back-dated, but not put in the future', () => {
  const { at } = submit({ day: '2020-05-09', time: '2.15pm' })
  expect([dayOf(at), clockOf(at)]).toEqual(['2020-05-09', '14:15'])
  expect(submit({ day: addDays(dayOf(Date.now()), 2) }).faults).toEqual(['day'])
  expect(submit({ day: '' }).faults).toEqual(['day'])
})

test('a record from a phone whose clock is fast can still be edited', () => {
  expect(submit({ notes: 'Fed' }, { ...stored, at: daysAgo(-1) }).faults).toBeUndefined()
})

test('"unsure" is kept until the queen’s status is corrected', () => {
  const from = { ...stored, queenStatus: 'not_seen', queenAnswer: 'unsure' }
  expect(submit({}, from).queenAnswer).toBe('unsure')
  expect(submit({ queenStatus: 'seen' }, from).queenAnswer).toBeNull()
})

test('any one answer makes an inspection, and the rest stays unasked', () => {
  const blank = { at: stored.at }
  expect(submit({}, blank).faults).toEqual(['photoWork'])
  const findings = submit({ eggsSeen: true }, blank)
  expect(findings).toMatchObject({
    queenStatus: null,
    strength: null,
    swarmCells: null,
    sampleBees: null,
  })
  expect(firstStepAsking(unanswered(findings))).toBe('temperament')
})

test('frames take halves, and a mite drop is not scored', () => {
  const findings = submit({ broodFrames: '6,5', framesBees: '8.5', miteDropPerDay: '12,5' })
  expect(findings).toMatchObject({ broodFrames: 6.5, framesBees: 8.5, miteDropPerDay: 12.5 })
  expect(healthScore(findings)).toBe(100)
})

test('a sample cannot hold more mites than bees', () => {
  expect(submit({ miteCount: '300', sampleBees: '12' }).faults).toEqual(['miteCount'])
})

test('a photo that is still being stored holds the save back', () => {
  expect(submit({ photoWork: 'keeping' }).faults).toEqual(['photoWork'])
})

test('unticking the last named sign does not turn "yes" into "no"', () => {
  expect(withSignToggled(['unspecified'], 'sacbrood')).toEqual(['sacbrood'])
  expect(withSignToggled(['sacbrood'], 'sacbrood')).toEqual(['unspecified'])
})

test.each([
  ['14:30', '14:30'],
  [' 9.05 ', '09:05'],
  ['930', '09:30'],
  ['14h30', '14:30'],
  ['１４：３０', '14:30'],
  ['2:30 PM', '14:30'],
  ['12 a.m.', '00:00'],
  ['24:00', null],
  ['9:5', null],
  ['14:30 am', null],
  ['', null],
])('the time "%s" reads as %s', (typed, clock) => {
  expect(readClock(typed)).toBe(clock)
})
