import { aHive, anApiary } from '@test/support/records'
import { searchHives } from './hiveSearch'
import { indexHives } from './hiveIndex'

const [pond, moor] = [anApiary({ name: 'Étang Bas' }), anApiary({ name: 'Moor' })]
const hives = [
  aHive(pond, { name: 'Hive 12' }),
  aHive(pond, { name: 'Hive 21' }),
  aHive(moor, { name: 'Hive 1' }),
]

test.each([
  ['', ['Hive 12', 'Hive 21', 'Hive 1']],
  [' ETANG ', ['Hive 12', 'Hive 21']],
  ['hive 1', ['Hive 1', 'Hive 12', 'Hive 21']],
  ['moor 2', []],
])('%j finds %j', (typed, names) => {
  const found = searchHives(indexHives([pond, moor, ...hives]), typed)
  expect(found.map(({ data }) => data.name)).toEqual(names)
})
