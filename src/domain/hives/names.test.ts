import { numberedNames } from './hiveNames'
import { sortByName } from '../lists/naturalOrder'
import { seasonOf } from '../time/seasons'

test('hives are listed 1, 2, 10, whatever their case', () => {
  const hives = ['Hive 10', 'Hive 2', 'hive 1'].map(name => ({ id: name, data: { name } }))
  expect(sortByName(hives).map(({ id }) => id)).toEqual(['hive 1', 'Hive 2', 'Hive 10'])
})

test('numbered hives count on from the typed number, and pass over taken names', () => {
  expect(numberedNames(' Hive ', 2, ['hive 1'])).toEqual(['Hive 2', 'Hive 3'])
  expect(numberedNames('A09', 2, [])).toEqual(['A09', 'A10'])
})

test('a southern season runs from July to June', () => {
  expect(['2027-06-30', '2027-07-01'].map(day => seasonOf(day, 'S'))).toEqual([
    '2026/27',
    '2027/28',
  ])
  expect(seasonOf('2027-06-30', 'N')).toBe('2027')
})
