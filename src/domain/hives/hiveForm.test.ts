import { aHive, anApiary } from '@test/support/records'
import { rejectionReason } from '../records/validate'
import { nameGiver } from './hiveNames'
import { hiveEditSchema, typedHive } from './hiveForm'
import { indexHives } from './hiveIndex'

test('a hive cannot be moved or reactivated into a name that is in use', () => {
  const [home, away] = [anApiary(), anApiary()]
  const hive = aHive(home)
  const schema = hiveEditSchema(
    indexHives([home, away, hive, aHive(away, { name: 'hive 1' })]),
    hive.id,
  )
  const accepts = changes => schema.safeParse({ ...typedHive(hive.data), ...changes }).success
  expect(accepts({})).toBe(true)
  expect(accepts({ apiaryId: away.id })).toBe(false)
  expect(accepts({ apiaryId: away.id, status: 'dead' })).toBe(true)
  expect(accepts({ apiaryId: 'gone' })).toBe(false)
})

test('a name that is taken gets a number, within the limit', () => {
  expect(nameGiver(['Hive 2'])('Hive 1')).toBe('Hive 1')
  expect(nameGiver(['hive 1', 'Hive 1 (2)'])('Hive 1')).toBe('Hive 1 (3)')
  expect(nameGiver(['x'.repeat(40)])('x'.repeat(40))).toBe(`${'x'.repeat(36)} (2)`)
})

test('a queen of 2099 is rejected when typed, and still valid where she is stored', () => {
  const apiary = anApiary()
  const hive = aHive(apiary, { queenYear: 2099 })
  const { error } = hiveEditSchema(indexHives([apiary, hive]), hive.id).safeParse(
    typedHive(hive.data),
  )
  expect(error.issues).toMatchObject([{ path: ['queenYear'], params: { key: 'future' } }])
  expect(rejectionReason(hive)).toBeFalsy()
})
