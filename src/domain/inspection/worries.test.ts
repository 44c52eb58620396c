import { typedInspection } from './form'
import { STEPS } from './steps'
import { worryAt } from './worries'

const blank = typedInspection({ at: '2026-06-01T10:00:00Z' }, 'metric')
const worries = (answers, units = 'metric') =>
  STEPS.flatMap(step => worryAt(step, { ...blank, ...answers }, units) ?? [])

test.each([
  ['queenUnseen', { queenStatus: 'not_seen' }, { queenStatus: 'not_seen', eggsSeen: true }],
  ['noLaying', { queenStatus: 'queenless' }, { queenStatus: 'seen' }],
  ['noLaying', { eggsSeen: false }, {}],
  ['swarmCells', { swarmCells: true, queenStatus: 'not_seen' }, { swarmCells: false }],
  ['spottyBrood', { broodPattern: 2 }, { broodPattern: 3 }],
  ['temper', { temperament: 2 }, { temperament: 3 }],
  ['weak', { strength: 2 }, { strength: 3 }],
  ['lowStores', { storesKg: '4,5' }, { storesKg: '5' }],
  ['mites', { miteCount: '9' }, { miteCount: '8' }],
  ['disease', { diseaseSigns: ['chalkbrood'] }, { diseaseSigns: ['foulbrood'] }],
])('%s follows %j and not %j', (worry, worrying, other) => {
  expect([worries(worrying), worries(other)]).toEqual([[worry], []])
})

test('stores are judged in the keeper’s units', () => {
  expect(['11', '12'].map(storesKg => worries({ storesKg }, 'imperial'))).toEqual([
    ['lowStores'],
    [],
  ])
})
