import { aBatch, aLabel, labelData } from '@test/support/honey'
import { daysAgo } from '@test/support/records'
import { awaitsPublishing, publicWords, shownToBuyers } from '@/domain/labels/published'
import { mergeRecords } from '@/domain/records/merge'
import { Logbook } from '../logbook/logbook'
import { createMemoryStorage } from '../storage/memoryStorage'
import { labelsWithoutCopies, publishedLabel, savedLabel } from './labelWrites'
import { editedRecord } from './recordWrites'

const batch = aBatch()
const { productName, producerName, producerAddress } = labelData()
const facts = { productName, producerName, producerAddress }
const saved = (changes, stored = undefined) =>
  savedLabel(labelData(changes), {
    batchId: batch.id,
    stored,
    facts,
    touched: Object.keys(changes),
  })
const seen = ({ data }, keeperName = producerName) =>
  publicWords(shownToBuyers(data), keeperName).filter(Boolean)
const PRINTED = [producerName, 'Oxfordshire', 'United Kingdom']

test('a saved label shows buyers nothing until it is published, and then follows the keeper', () => {
  const label = saved({})
  expect(seen(label)).toEqual([])
  expect(awaitsPublishing(label.data, producerName)).toBe(true)
  expect(seen(publishedLabel(label))).toEqual(PRINTED)
  expect(seen(publishedLabel(label), 'Anne')[0]).toBe('Anne')
})

describe.each([
  ['published', publishedLabel(saved({}))],
  ['of the first release', aLabel(batch)],
])('a reprint of a label %s', (_, stored) => {
  test('asks nothing if buyers would read the same', () => {
    const label = saved({ netWeight: 500, productName: 'June gold' }, stored)
    expect(awaitsPublishing(label.data, producerName)).toBe(false)
    expect(seen(label, 'Anne')).toEqual(['Anne', ...PRINTED.slice(1)])
  })

  test('keeps new wording, and leaves the page of the jars already sold', () => {
    const label = saved({ region: 'Kent', producerName: 'Ann’s Bees' }, stored)
    expect(label.data).toMatchObject({ region: 'Kent', producerName: 'Ann’s Bees' })
    expect(seen(label)).toEqual(PRINTED)
    expect(seen(publishedLabel(label))).toEqual(['Ann’s Bees', 'Kent', 'United Kingdom'])
  })
})

test('a print that is cancelled on one device leaves what another published', () => {
  const there = publishedLabel(saved({}))
  expect(seen(mergeRecords(there, saved({ region: 'Kent' })))).toEqual(PRINTED)
})

test('the first release’s copies of the name and address are dropped, and own wording kept', async () => {
  const [copied, worded] = [{}, { producerName: 'Ann’s Bees' }].map((data, age) => ({
    ...aLabel(aBatch(), data),
    updatedAt: daysAgo(9 + age),
  }))
  const logbook = await Logbook.open(createMemoryStorage())
  await logbook.save([copied, worded])
  const settings = { keeperName: producerName, keeperAddress: '4 Mill Lane\nWantage OX12 8AB' }
  const labels = await labelsWithoutCopies(logbook, settings)
  const [first, second] = [copied, worded].map(({ id }) => labels.find(label => label.id === id))
  expect(first.data).toMatchObject({ productName, producerName: null, producerAddress: null })
  expect(second.data).toMatchObject({ producerName: 'Ann’s Bees', producerAddress: null })

  const rewordedElsewhere = editedRecord(copied, { producerName: 'Mill Farm' })
  expect(mergeRecords(first, rewordedElsewhere).data.producerName).toBe('Mill Farm')
  await logbook.save(labels)
  expect(await labelsWithoutCopies(logbook, settings)).toEqual([])
})
