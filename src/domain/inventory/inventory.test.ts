import { record } from '@test/support/records'
import { itemFormSchema, typedItem } from './itemForm'
import { stockForListing } from './stock'

const item = (name, qty, lowAt) => ({ name, category: '', qty, unit: '', lowAt })

test('low stock comes first, and a blank threshold is not 0', () => {
  const records = [
    item('Box 10', 0, null),
    item('Box 2', 6, 5),
    item('Jars', 5, 5),
    item('Veils', 0, 0),
  ].map(data => record('inventoryItem', data))
  expect(stockForListing(records).map(({ data }) => data.name)).toEqual([
    'Jars',
    'Veils',
    'Box 2',
    'Box 10',
  ])
})

test('quantities are read as typed, and a doubt is rejected', () => {
  const read = qty => itemFormSchema.safeParse({ ...typedItem(), name: 'Sugar', qty }).data?.qty
  expect([' 2,5 ', '2.5', '1 250', '0'].map(read)).toEqual([2.5, 2.5, 1250, 0])
  expect(['1,250', '', '-1', 'lots'].map(read)).toEqual(Array(4).fill(undefined))
})

test('an item saved again unedited is unchanged', () => {
  const stored = item('Wax', 1.125, 0.125)
  expect(itemFormSchema.parse(typedItem(stored))).toEqual(stored)
})
