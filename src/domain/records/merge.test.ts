import fc from 'fast-check'
import { dataFor } from '@test/support/arbitraryData'
import { aHive, anApiary, record } from '@test/support/records'
import { includesVersion, mergeRecords, patchRecord } from './merge'
import { recordSchemas } from './registry'
import { rejectionReason } from './validate'

const at = (second, writeId = `write-${second}`) => ({
  updatedAt: new Date(second * 1000).toISOString(),
  writeId,
})

/** The valid versions that devices could make of one record, each from any of those before it. */
function versionsOf(type, first, steps) {
  const versions = [record(type, first, { id: 'one', ...at(0) })]
  for (const [index, { act, from, other, delay, salt, data, fields }] of steps.entries()) {
    const [previous, second] = [from, other].map(pick => versions[pick % versions.length])
    const version = at(Date.parse(previous.updatedAt) / 1000 + delay, `${salt}-${index}`)
    const changes = Object.fromEntries(Object.entries(data).filter(([it]) => fields.includes(it)))
    const next = {
      edit: () => patchRecord(previous, { changes }, version),
      delete: () => patchRecord(previous, { deleted: true }, version),
      restore: () => patchRecord(previous, { deleted: false }, version),
      replace: () => record(type, data, { id: 'one', ...version }),
      merge: () => mergeRecords(previous, second),
    }[act]()
    if (!rejectionReason(next)) versions.push(next)
  }
  return versions
}

test.each(Object.entries(recordSchemas))(
  'merging %s records is commutative, associative and idempotent, and keeps them valid',
  (type, schema) => {
    const step = fc.record({
      act: fc.constantFrom('edit', 'edit', 'edit', 'edit', 'delete', 'restore', 'replace', 'merge'),
      from: fc.nat(9),
      other: fc.nat(9),
      delay: fc.integer({ min: 1, max: 3 }),
      salt: fc.nat(9),
      data: dataFor(schema),
      fields: fc.subarray(Object.keys(schema.shape)),
    })
    const steps = fc.array(step, { minLength: 3, maxLength: 8 })
    const laws = fc.property(dataFor(schema), steps, (first, taken) => {
      const [a, b = a, c = b] = versionsOf(type, first, taken).reverse()
      const merged = mergeRecords(a, b)
      expect(mergeRecords(b, a)).toEqual(merged)
      expect(mergeRecords(merged, c)).toEqual(mergeRecords(a, mergeRecords(b, c)))
      for (const again of [a, b, merged]) expect(mergeRecords(again, merged)).toEqual(merged)
      expect([a, b].every(part => includesVersion(merged, part))).toBe(true)
      expect(rejectionReason(merged)).toBeNull()
    })
    fc.assert(laws, { seed: 1, numRuns: 200 })
  },
)

function afterBoth(first, earlier, later) {
  const original = { ...first, ...at(0) }
  return mergeRecords(patchRecord(original, earlier, at(1)), patchRecord(original, later, at(2)))
}

test.each([
  ['apiary', { lat: 1, lon: 1 }, { lat: 2 }, { lon: 3 }],
  ['inspection', { miteCount: 1, sampleBees: 300 }, { miteCount: 15 }, { sampleBees: 100 }],
  ['inspection', { queenStatus: 'not_seen' }, { queenStatus: 'queenless' }, { eggsSeen: true }],
  ['action', { kind: 'fed', feed: 'syrup', amount: 2 }, { amount: 10 }, { feed: 'fondant' }],
  ['job', { kind: 'fed', text: 'Feed' }, { kind: null }, { text: '' }],
  ['treatment', { startAt: '04-01', endAt: '06-01' }, { startAt: '05-20' }, { endAt: '05-01' }],
  ['sale', { unitPrice: 650, currency: 'GBP' }, { unitPrice: 700 }, { currency: 'JPY' }],
  ['label', { netWeight: 12, weightUnit: 'g' }, { netWeight: 340 }, { weightUnit: 'oz' }],
  ['inventoryItem', { qty: 2, unit: 'kg' }, { qty: 5 }, { unit: 'bags' }],
  ['checklistItem', { done: true, season: 2025 }, { done: false }, { season: 2026 }],
])('%s fields %j merge as one', (type, data, earlier, later) => {
  const merged = afterBoth(record(type, data), { changes: earlier }, { changes: later })
  expect(merged.data).toEqual({ ...data, ...later })
})

test('a cleared field, and one that only a newer app knows, merge like any other', () => {
  const hive = aHive(anApiary(), { queenYear: 2024 })
  const changes = { queenYear: null, colour: 'blue' }
  const merged = afterBoth(hive, { changes }, { changes: { type: 'Dadant' } })
  expect(merged.data).toEqual({ ...hive.data, ...changes, type: 'Dadant' })
})

test('an edit does not undo a deletion, and Restore does', () => {
  const deleted = afterBoth(anApiary(), { deleted: true }, { changes: { notes: 'Gate' } })
  expect(deleted).toMatchObject({ deletedAt: at(1).updatedAt, data: { notes: 'Gate' } })
  const restored = patchRecord(deleted, { deleted: false }, at(3))
  expect(mergeRecords(deleted, restored)).toMatchObject({
    deletedAt: null,
    data: { notes: 'Gate' },
  })
})

test('a version without stamps counts as a write of every field', () => {
  const apiary = { ...anApiary(), ...at(0) }
  const edited = patchRecord(apiary, { changes: { notes: 'Gate' }, deleted: true }, at(2))
  const whole = second => ({ ...apiary, ...at(second), data: { ...apiary.data, name: 'Moor' } })
  expect(mergeRecords(edited, whole(3))).toEqual(whole(3))
  expect(mergeRecords(edited, whole(1)).data).toMatchObject({ name: 'Moor', notes: 'Gate' })
})

test('a stamp later than its record is rejected', () => {
  const edited = patchRecord({ ...anApiary(), ...at(0) }, { changes: { notes: 'Gate' } }, at(2))
  expect(rejectionReason({ ...edited, ...at(1) })).toBe('invalid_record')
})
