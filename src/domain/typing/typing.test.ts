import { z } from 'zod'
import { harvestFormSchema, typedHarvest } from '../harvests/harvestForm'
import { inspectionFormSchema } from '../inspection/form'
import { labelFormSchema } from '../labels/labelForm'
import { saleFormSchema } from '../sales/saleForm'
import { treatmentFormSchema } from '../treatments/treatmentForm'
import { winterDateFormSchema } from '../winter/forms'
import { readCoordinate } from './coordinates'
import { optionalWeight, typedWeight } from './measures'
import { readNumber, typedNumber } from './numbers'

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 2,5 ', 2.5],
  [',5', 0.5],
  ['0,250', 0.25],
  ['−3', -3],
  ['１２', 12],
  ['1 250', 1250],
  ['1\u202F250,5', 1250.5],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ["1'250", 1250],
  ['1,000', 1000],
  ['12.000', 12000],
  ['1.250.000', 1250000],
])('%j reads as %s', (typed, value) => {
  expect(readNumber(typed)).toEqual({ value })
})

test.each(['1,250', '1.250'])('%j is a doubt, unless the number must be whole', typed => {
  expect(readNumber(typed)).toEqual({ doubt: 'ambiguousNumber' })
  expect(readNumber(typed, true)).toEqual({ value: 1250 })
})

test('a harvest of “1,200” lb is questioned, although 1,200 is more than a hive gives', () => {
  const typed = {
    ...typedHarvest(undefined, 'imperial', '2025-06-10'),
    hiveIds: ['hive-1'],
    confirmed: [],
  }
  const { error } = harvestFormSchema('imperial', []).safeParse({ ...typed, weightKg: '1,200' })
  expect(error.issues).toMatchObject([{ path: ['weightKg'], params: { key: 'ambiguousNumber' } }])
})

test.each([1.125, 17.125, 1000, 0.125])('a stored %s is read back unchanged', value => {
  expect(readNumber(typedNumber(value))).toEqual({ value })
})

test.each(['two', '2 5', '1,2,3', '1e3', '0x10', '-', '2²', '1½'])('%j is not a number', typed => {
  expect(readNumber(typed)).toEqual({ doubt: 'notANumber' })
})

test.each([
  ['52.520', 'lat', 52.52],
  ['-33,9', 'lat', -33.9],
  ['33.9° s', 'lat', -33.9],
  ['W 1.5', 'lon', -1.5],
  ['33°54\'36"S', 'lat', -33.91],
  ['33 54 36 S', 'lat', -33.91],
  ["S 33° 54.600'", 'lat', -33.91],
  ['52.000', 'lat', 52],
  ['-0.5', 'lon', -0.5],
])('%j as %s is %s', (typed, axis, value) => {
  expect(readCoordinate(typed, axis).value).toBeCloseTo(value)
})

test.each(['51.5, -1.2', '-33 S', '12 E', "33°75'"])('%j is no latitude', typed => {
  expect(readCoordinate(typed, 'lat')).toEqual({ doubt: 'notANumber' })
})

test('an unedited weight is not written back from its rounded display', () => {
  const weight = optionalWeight(z.number().min(0).max(300), 'imperial', 10)
  expect(weight.parse(typedWeight(10, 'imperial'))).toBe(10)
  expect(weight.parse('22')).toBeCloseTo(9.979, 3)
  expect(weight.parse(' ')).toBeNull()
})

test.each([
  ['at', harvestFormSchema('metric', [])],
  ['at', saleFormSchema],
  ['startAt', treatmentFormSchema],
  ['day', inspectionFormSchema({ at: '2027-06-10T10:00:00Z' }, 'metric')],
  ['bestBefore', labelFormSchema(() => true)],
  ['winterDate', winterDateFormSchema],
])('the years 0027 and 2072 are questioned in the field %s', (name, schema) => {
  const keysFor = day =>
    schema
      .safeParse({ kind: 'sale', [name]: day })
      .error?.issues.filter(({ path }) => path[0] === name)
      .map(issue => issue.params?.key) ?? []
  expect(keysFor('0027-06-10')).toEqual(['unlikelyYear'])
  expect(keysFor('2072-06-10')).toEqual(['unlikelyYear'])
  expect(keysFor('2025-06-10')).toEqual([])
})
