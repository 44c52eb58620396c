import { aSpringTreatment } from '@test/support/honey'
import { aHive, anAction, anApiary, anApiaryWithHives, daysAgo } from '@test/support/records'
import { indexHives } from '../hives/hiveIndex'
import { summarizeHive } from '../hives/summary'
import { courseDifferences, hivesTreatedBeside, sharedFields, siblingsOf } from './siblings'

const { apiary, hives } = anApiaryWithHives(2)
const [first, second] = hives
const treatment = aSpringTreatment(first, { groupId: 'spring' }).data

test('a hive that has since been moved or deleted is still looked at, and a newcomer is not', () => {
  const moor = anApiary({ name: 'Moor' })
  const [left, arrived] = [aHive(moor), aHive(apiary)]
  const deleted = { ...aHive(apiary), deletedAt: daysAgo(1) }
  const moved = (hive, from, to) => [
    hive.id,
    summarizeHive([anAction(hive, 'moved', { fromApiaryId: from.id, toApiaryId: to.id })]),
  ]
  const places = {
    hiveIndex: indexHives([apiary, moor, ...hives, left, arrived, deleted, aHive(moor)]),
    summaries: new Map([moved(left, apiary, moor), moved(arrived, moor, apiary)]),
  }
  expect(hivesTreatedBeside(treatment, places)).toEqual([second.id, left.id, deleted.id])
})

test('siblings stay siblings when they differ', () => {
  const siblings = [
    aSpringTreatment(second, { dose: '1 strip', applications: [] }),
    aSpringTreatment(second, { withdrawalDays: 28 }),
    aSpringTreatment(second, { groupId: 'spring', product: 'Apiguard', startAt: '2025-04-21' }),
  ]
  const others = [
    aSpringTreatment(second, { product: 'Apiguard' }),
    aSpringTreatment(second, { startAt: '2025-04-21' }),
    { ...aSpringTreatment(second), deletedAt: daysAgo(1) },
  ]
  const places = { hiveIndex: indexHives([apiary, ...hives]), summaries: new Map() }
  expect(siblingsOf(treatment, [...siblings, ...others], places)).toEqual(siblings)
  expect(siblings.map(({ data }) => courseDifferences(data, treatment))).toEqual([
    [],
    ['withdrawalDays'],
    ['product', 'startAt'],
  ])
})

test.each([
  ['withdrawalDays', ['withdrawalDays']],
  ['endAt', ['startAt', 'endAt']],
  ['product', ['product', 'activeIngredient', 'batchOfProduct']],
])('a change of %s passes on %j', (field, fields) => {
  expect(Object.keys(sharedFields(treatment, [field]))).toEqual(fields)
})
