import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { aHive, anAction, anApiary } from '@test/support/records'
import { summarizeHive } from '../hives/summary'
import { indexHives } from '../hives/hiveIndex'
import { hivesOfBatch, soleHoneyType } from './batches'
import { confirmationOf, harvestFormSchema, isTooMoist, typedHarvest } from './harvestForm'
import { isPrivateAddress } from './provenance'
import { listYields, totalYields } from './yields'

const [north, south] = [anApiary(), anApiary({ lat: -41 })]
const [hive, southern] = [aHive(north), aHive(south)]
const batch = aBatch()
const treatment = aSpringTreatment(hive)
const typed = {
  hiveIds: [hive.id],
  at: '2025-06-10',
  weightKg: ' 2,5 ',
  honeyType: '',
  moisturePct: '17,5 %',
  batchId: '',
  confirmed: [],
}

test.each([
  ['2025-04-19', true],
  ['2025-04-20', false],
  ['2025-06-15', false],
  ['2025-06-16', true],
])('a harvest on %s saves unconfirmed: %s', (at, saves) => {
  const schema = harvestFormSchema('metric', [treatment])
  expect(schema.safeParse({ ...typed, at }).success).toBe(saves)
  const confirmed = [confirmationOf(treatment.id, at)]
  expect(schema.parse({ ...typed, at, confirmed })).toMatchObject({
    weightKg: 2.5,
    moisturePct: 17.5,
  })
})

test('each overlapping treatment needs confirming', () => {
  const schema = harvestFormSchema('metric', [treatment, aSpringTreatment(hive)])
  const confirmed = [confirmationOf(treatment.id, typed.at)]
  expect(schema.safeParse({ ...typed, confirmed }).success).toBe(false)
})

test('an unedited weight in pounds is stored as it was', () => {
  const { data } = aHarvest(hive, batch)
  const shown = { ...typed, ...typedHarvest(data, 'imperial', '') }
  expect(harvestFormSchema('imperial', [], data).parse(shown).weightKg).toBe(10)
})

test('moisture warns above 20%, or 23% for heather', () => {
  const warns = (moisture, type) => isTooMoist(moisture, type, 'heather')
  expect([
    warns('20', 'Lime'),
    warns('20,1', 'Lime'),
    warns('23', 'Ling Heather'),
    warns('23.1', 'heather'),
  ]).toEqual([false, true, false, true])
})

test('seasons follow each apiary’s hemisphere', () => {
  const on = (one, at, weightKg) => aHarvest(one, batch, { at, weightKg })
  const summaries = new Map([
    [hive.id, summarizeHive([on(hive, '2025-06-30', 1), on(hive, '2025-07-01', 2)])],
    [
      southern.id,
      summarizeHive([
        on(southern, '2025-06-30', 4),
        on(southern, '2025-12-01', 8),
        on(southern, '2026-02-01', 16),
      ]),
    ],
  ])
  const yields = listYields(summaries, indexHives([north, south, hive, southern]), {})
  expect(totalYields(yields, 'season')).toEqual([
    { key: '2025/26', kg: 24 },
    { key: '2025', kg: 3 },
    { key: '2024/25', kg: 4 },
  ])
  expect(totalYields(yields, 'apiary')).toEqual([
    { key: south.id, kg: 28 },
    { key: north.id, kg: 3 },
  ])
  expect(hivesOfBatch(summaries, batch.id)).toEqual([hive.id, southern.id])
})

test('a moved hive leaves its honey with the apiary that gave it', () => {
  const history = [
    aHarvest(hive, batch, { at: '2025-02-01', weightKg: 7 }),
    anAction(hive, 'moved', {
      at: '2025-03-01T12:00:00Z',
      fromApiaryId: south.id,
      toApiaryId: north.id,
    }),
    aHarvest(hive, batch, { at: '2025-06-01', weightKg: 2 }),
  ]
  const summaries = new Map([[hive.id, summarizeHive(history)]])
  const yields = listYields(summaries, indexHives([north, south, hive]), {})
  expect(totalYields(yields, 'apiary')).toEqual([
    { key: south.id, kg: 7 },
    { key: north.id, kg: 2 },
  ])
  expect(totalYields(yields, 'hive')).toEqual([{ key: hive.id, kg: 9 }])
  expect(yields.map(({ season }) => season)).toEqual(['2024/25', '2025'])
})

test('a blend has no one honey type', () => {
  const typeOf = (...types) =>
    soleHoneyType(types.map(honeyType => aHarvest(hive, batch, { honeyType })))
  expect([typeOf('Lime', 'Lime'), typeOf('Lime', 'Heather')]).toEqual(['Lime', undefined])
})

test('a batch takes the same hive, date and weight only once', () => {
  const first = aHarvest(hive, batch, { weightKg: 2.5 })
  const problemOf = (changes, history = [first], stored = undefined) =>
    harvestFormSchema('metric', history, stored).safeParse({
      ...typed,
      batchId: batch.id,
      ...changes,
    }).error?.issues[0].params.key
  expect(problemOf({})).toBe('harvestTwice')
  expect(problemOf({ hiveIds: [southern.id, hive.id], weightKg: '5' })).toBe('harvestTwice')
  const others = [
    { weightKg: '2.6' },
    { at: '2025-06-11' },
    { batchId: '' },
    { hiveIds: [southern.id] },
  ]
  expect(others.filter(changes => problemOf(changes))).toEqual([])
  // Two devices may each have entered it, and both stay editable.
  expect(problemOf({}, [first, { ...first, id: 'twin' }], first.data)).toBeUndefined()
})

test('an apiary’s weight may be 500 kg for each ticked hive, and only their treatments warn', () => {
  const saves = (hiveIds, weightKg) =>
    harvestFormSchema('metric', [treatment]).safeParse({ ...typed, hiveIds, weightKg }).success
  expect([
    saves(['a', 'b'], '1000'),
    saves(['a'], '501'),
    saves([], '1'),
    saves(['a', hive.id], '1'),
  ]).toEqual([true, false, false, false])
})

test('addresses that a buyer cannot reach are known', () => {
  const hosts =
    'localhost:3000 127.0.0.1 192.168.1.4:80 10.0.0.2 172.20.0.1 [::1]:3000 [fd12::1] pi.local nas'
  const isPrivate = host => isPrivateAddress(`http://${host}`)
  expect(hosts.split(' ').filter(host => !isPrivate(host))).toEqual([])
  expect(['bees.example.org', '10.example.org/bees', '172.32.0.1'].filter(isPrivate)).toEqual([])
})
