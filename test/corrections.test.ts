import Papa from 'papaparse'
import { aHarvest, aSpringTreatment } from '@test/support/honey'
import { aHive, anAction, anApiary, anInspection, daysAgo, record } from '@test/support/records'
import { finished } from '@/domain/lists/steps'
import { formatsFor } from '@/domain/display/formats'
import { patchRecord } from '@/domain/records/merge'
import { toCsv } from '@/domain/reports/csv'
import { REPORTS } from '@/domain/reports/kinds'
import { registerGaps } from '@/domain/reports/register'
import { summarizeTreatments } from '@/domain/treatments/summary'
import { Logbook } from '@/services/logbook/logbook'
import { placesOf } from '@/services/logbook/places'
import { collectRecords } from '@/services/reports/collectRecords'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { editedPurchase } from '@/services/writes/purchaseWrites'
import { deletedRecord, editedRecord } from '@/services/writes/recordWrites'
import { newAction } from '@/services/writes/workWrites'

const OF_HIVES = ['inspections', 'work', 'register', 'harvests']
const at = '2025-05-10T12:00:00Z'

const [orchard, heath] = [anApiary({ name: 'Orchad' }), anApiary({ name: 'Heath' })]
const [hive, neighbour] = [aHive(orchard), aHive(heath)]
const pack = record('medicinePurchase', {
  product: 'Apivar',
  batchOfProduct: 'L-77',
  at: '2025-04-01',
  quantity: '',
  supplierName: 'Farm shop',
  supplierAddress: '',
  receipt: '',
})

async function aSeason(batchOfProduct = '') {
  const logbook = await Logbook.open(createMemoryStorage())
  const ofHive = one => [
    anInspection(one, { at, notes: 'ok;=3+3;x' }),
    anAction(one, 'fed', { at }),
    aHarvest(one, { id: 'batch' }),
    aSpringTreatment(one, one === hive ? { purchaseId: pack.id, batchOfProduct } : {}),
  ]
  const records = [orchard, heath, hive, neighbour, pack, ...[hive, neighbour].flatMap(ofHive)]
  await logbook.save(records.map(one => ({ ...one, updatedAt: daysAgo(400) })))
  const places = () => placesOf(logbook.state.getState())

  async function report(kind, scope = { hiveId: hive.id }) {
    const request = { kind, from: '2025-01-01', to: '2025-12-31', ...scope }
    const context = { ...request, ...places(), units: 'metric', words: String }
    const read = await collectRecords(logbook, request, () => {})
    const csv = toCsv(finished(REPORTS[kind].table(read, context)), String)
    const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data
    return { csv, rows, gaps: finished(registerGaps(read, context, formatsFor('en', 'metric'))) }
  }
  return { logbook, places, report }
}

test.each([
  ['takes it from the pack', ''],
  ['holds a copy, as the first release stored it', 'L-77'],
])('a pack’s corrected batch number reaches a treatment that %s', async (_, stored) => {
  const { logbook, report } = await aSeason(stored)
  await logbook.save([editedRecord(pack, { batchOfProduct: 'L-99' })])
  expect((await report('register')).rows).toMatchObject([{ productBatch: 'L-99' }])
})

test('a pack’s corrected name reaches the register for a treatment that syncs in later', async () => {
  const { logbook, report } = await aSeason()
  await logbook.save(await editedPurchase(logbook, pack, { product: 'Apiguard' }, String))
  const late = (product, day) =>
    aSpringTreatment(hive, { product, purchaseId: pack.id, startAt: `2025-05-0${day}` })
  await logbook.save([late('Apivar', 1), late('MAQS', 2)])
  expect((await report('register')).rows).toMatchObject([
    { product: 'Apiguard' },
    { product: 'Apiguard', activeIngredient: 'treatment.ingredient.thymol' },
    { product: 'MAQS' },
  ])
})

test('a deleted pack leaves the reports, but for its batch number', async () => {
  const { logbook, report } = await aSeason()
  await logbook.save([deletedRecord(pack)])
  const { rows, gaps } = await report('register')
  expect(rows).toMatchObject([{ productBatch: 'L-77', supplier: '' }])
  expect(gaps.map(({ column }) => column)).toEqual(['purchase'])
  expect((await report('medicines', {})).rows).toEqual([])
})

test.each(OF_HIVES)(
  '%s: a renamed apiary has one name, and a moved hive its old one',
  async kind => {
    const { logbook, places, report } = await aSeason()
    const move = { hiveId: hive.id, kind: 'moved', at: daysAgo(1), toApiaryId: heath.id }
    await logbook.save([
      editedRecord(orchard, { name: 'Orchard' }),
      ...newAction(move, { ...places(), history: [] }),
    ])
    expect(places().hiveIndex.hiveById.get(hive.id).data.name).toBe('Hive 1 (2)')
    const old = { apiary: 'Orchard', hive: 'Hive 1' }
    expect((await report(kind)).rows).toMatchObject([old])
    expect((await report(kind, { apiaryId: orchard.id })).rows).toMatchObject([old])
    expect((await report(kind, { apiaryId: heath.id })).rows).toMatchObject([{ apiary: 'Heath' }])
  },
)

test.each(OF_HIVES)('%s: a deleted hive’s rows are listed, and marked', async kind => {
  const { logbook, report } = await aSeason()
  await logbook.save([deletedRecord(hive)])
  const { rows } = await report(kind, {})
  expect(rows.map(row => row.hive)).toEqual(['Hive 1', 'Hive 1 (reports.deleted)'])
})

test('an apiary’s report lists only the packs that were used there', async () => {
  const { report } = await aSeason()
  expect((await report('medicines', { apiaryId: orchard.id })).rows).toHaveLength(1)
  expect((await report('medicines', { apiaryId: heath.id })).rows).toEqual([])
})

test('text with a semicolon is quoted in a CSV', async () => {
  const { report } = await aSeason()
  expect((await report('inspections')).csv).toContain(',"ok;\u200B=3+3;x"')
})

test('a planned treatment that is edited on its start day is still reminded of', () => {
  const planned = { ...aSpringTreatment(hive), updatedAt: '2025-04-15T12:00:00Z' }
  const onTheDay = { updatedAt: '2025-04-20T12:00:00Z', writeId: 'edit' }
  const edited = patchRecord(planned, { changes: { method: 'Trays' } }, onTheDay)
  expect(summarizeTreatments([edited])[0].applyOn).toEqual(['2025-04-20'])
  expect(summarizeTreatments([{ ...planned, ...onTheDay }])[0].applyOn).toEqual([])
})
