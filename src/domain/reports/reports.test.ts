import Papa from 'papaparse'
import {
  aJob,
  anAction,
  anApiary,
  anInspection,
  anApiaryWithHives,
  record,
} from '@test/support/records'
import { finished } from '@/domain/lists/steps'
import { printableHtml } from '../documents/printable'
import { formatsFor } from '../display/formats'
import { indexHives } from '../hives/hiveIndex'
import { inspectionSchema } from '../records/inspection'
import { actionSchema } from '../records/work'
import { toCsv } from './csv'
import { toPrintable } from './files'
import { REPORTS } from './kinds'
import { registerGaps } from './register'

const { hives, records: core } = anApiaryWithHives(1)
const [hive] = hives
const heath = anApiary({ name: 'Heath' })
const context = {
  from: '2026-06-01',
  to: '2026-06-30',
  units: 'imperial',
  words: key => key,
  hiveIndex: indexHives([...core, heath]),
  summaries: new Map(),
}
const csvOf = (kind, records) => toCsv(finished(REPORTS[kind].table(records, context)), key => key)
const rowsOf = (kind, records) =>
  Papa.parse(csvOf(kind, records), { header: true, skipEmptyLines: true }).data

const aTreatment = data =>
  record('treatment', {
    hiveId: hive.id,
    product: 'Apivar',
    activeIngredient: 'amitraz',
    dose: '2 strips',
    method: '',
    batchOfProduct: '',
    startAt: '2026-05-18',
    endAt: '2026-06-01',
    withdrawalDays: 14,
    ...data,
  })

test('the register has each treatment that overlaps the range, also of a hive that is gone', () => {
  const treatments = [
    aTreatment({ endAt: '2026-05-31' }),
    aTreatment({ startAt: '2026-07-01', endAt: '2026-07-01' }),
    { ...aTreatment(), deletedAt: '2026-06-02T00:00:00Z' },
    aTreatment({
      hiveId: 'gone',
      hiveName: 'Old Blue',
      startAt: '2026-06-30',
      endAt: '2026-07-05',
      withdrawalDays: 0,
    }),
    aTreatment(),
  ]
  expect(rowsOf('register', treatments)).toMatchObject([
    {
      hive: 'Hive 1',
      duration: '15',
      applications: '2026-05-18: 2 strips',
      withdrawalEnds: '2026-06-15',
    },
    { hive: 'Old Blue', withdrawalDays: '0', withdrawalEnds: '2026-07-05' },
  ])
})

test('a pack bought before the range is listed with the treatments that used it, and its gaps named', () => {
  const pack = record('medicinePurchase', {
    product: 'Apivar',
    batchOfProduct: 'L77',
    at: '2025-09-01',
    quantity: '10 strips',
    supplierName: 'Farm shop',
    supplierAddress: '',
    receipt: 'R1',
  })
  const records = [pack, aTreatment({ purchaseId: pack.id })]
  expect(rowsOf('register', records)).toMatchObject([
    { productBatch: 'L77', supplier: 'Farm shop' },
  ])
  expect(rowsOf('medicines', records)).toMatchObject([{ purchased: '2025-09-01' }])
  expect(finished(registerGaps(records, context, formatsFor('en-US', 'metric')))).toEqual([
    { column: 'supplierAddress', records: ['Sep 1, 2025 Apivar'] },
  ])
})

test('notes stay text in a CSV and in a PDF', () => {
  const notes = ['Warré, "calm"\nsecond line', '=1+1\n<img src=x>', '- supers on']
  const records = notes.map((text, n) =>
    anInspection(hive, {
      at: `2026-06-1${n}T12:00:00Z`,
      notes: text,
      miteCount: n ? undefined : 0,
    }),
  )
  expect(csvOf('inspections', records)).toMatch(/^\uFEFFdate,/)
  expect(rowsOf('inspections', records)).toMatchObject([
    { notes: notes[0], miteCount: '0' },
    { notes: `\u200B${notes[1]}`, miteCount: '' },
    { notes: `\u200B${notes[2]}` },
  ])
  const sections = [{ title: '', table: finished(REPORTS.inspections.table(records, context)) }]
  const html = printableHtml(
    finished(
      toPrintable({
        title: '',
        language: 'en',
        intro: [],
        sections,
        header: String,
        formats: formatsFor('en', 'metric'),
      }),
    ),
  )
  expect(html).toContain('&lt;img src=x&gt;')
})

test('harvests are in the keeper’s units, and name any withdrawal period that they fall in', () => {
  const harvests = ['2026-06-15', '2026-06-16'].map(at =>
    record('harvest', { hiveId: hive.id, at, weightKg: 10, honeyType: '', batchId: 'b' }),
  )
  expect(rowsOf('harvests', [...harvests, aTreatment()])).toMatchObject([
    { weight: '22.05', inWithdrawal: 'Apivar: 2026-05-18 – 2026-06-15' },
    { inWithdrawal: '' },
  ])
})

test('money is written in whole units of its currency, and a loss stays a number', () => {
  const sale = data =>
    record('sale', {
      at: '2026-06-02',
      qty: 3,
      unitPrice: 650,
      cost: 400,
      currency: 'EUR',
      ...data,
    })
  expect(rowsOf('sales', [sale(), sale({ currency: 'JPY', qty: 0 })])).toMatchObject([
    { unitPrice: '6.5', revenue: '19.5', profit: '15.5' },
    { cost: '400', profit: '-400' },
  ])
})

test('a PDF writes dates the keeper’s way, and money with all its decimals', () => {
  const sale = { at: '2026-06-02', qty: 3, unitPrice: 650, cost: 0, currency: 'EUR' }
  const table = finished(
    REPORTS.sales.table([record('sale', { ...sale, customer: '2026-01-31' })], context),
  )
  const formats = formatsFor('de', 'metric')
  const pages = { title: '', language: 'de', intro: [], header: String, formats }
  const html = printableHtml(finished(toPrintable({ ...pages, sections: [{ title: '', table }] })))
  const cells = [...html.matchAll(/<td[^>]*>([^<]+)/g)].map(([, text]) => text)
  expect(cells).toEqual([
    ...['02.06.2026', '2026-01-31', '3', 'EUR', '6,50', '19,50', '0,00', '19,50'],
    ...['reports.total', 'EUR', '19,50', '0,00', '19,50'],
  ])
})

const at = '2026-06-10T12:00:00Z'

test.each([
  {
    report: 'inspections',
    schema: inspectionSchema.omit({ hiveId: true, apiaryId: true, imported: true }),
    make: data => anInspection(hive, { at, miteCount: 3, ...data }),
    changes: {
      mode: 'full',
      queenStatus: null,
      queenAnswer: 'yes',
      eggsSeen: false,
      broodPattern: 2,
      temperament: null,
      strength: null,
      framesBees: 8.5,
      broodFrames: 6.5,
      storesKg: 4,
      miteDropPerDay: 1.5,
      swarmCells: false,
      diseaseSigns: [],
      checkNextVisit: true,
    },
  },
  {
    report: 'work',
    schema: actionSchema.omit({ hiveId: true }),
    make: data => anAction(hive, 'fed', { at, ...data }),
    changes: {
      kind: 'split',
      amount: 2,
      feed: 'pollen',
      otherHiveId: hive.id,
      archivedHiveId: hive.id,
      queenYear: 2026,
      queenSource: 'Own',
      fromApiaryId: heath.id,
      toApiaryId: heath.id,
      cause: 'Wasps',
    },
  },
])('the $report CSV shows every field of the schema', ({ report, schema, make, changes }) => {
  const all = { at: '2026-06-10T13:00:00Z', miteCount: 4, sampleBees: 200, notes: 'x', ...changes }
  expect(Object.keys(all).sort()).toEqual(Object.keys(schema.shape).sort())
  // The score and the rate are derived, and must not stand in for a missing column.
  const cells = data => ({ ...rowsOf(report, [make(data)])[0], score: 0, mitesPer100: 0 })
  for (const [field, value] of Object.entries(all)) {
    expect([field, cells({ [field]: value })]).not.toEqual([field, cells({})])
  }
})

test('an unsure queen reads as such, and what was not said stays blank', () => {
  const unsure = anInspection(hive, { at, queenStatus: 'not_seen', queenAnswer: 'unsure' })
  const blank = anInspection(hive, { at, queenStatus: null, temperament: null, strength: null })
  expect(rowsOf('inspections', [unsure, blank])).toMatchObject([
    { queen: 'queenStatus.unsure' },
    { queen: '', score: '', eggs: '', sampleBees: '' },
  ])
})

test('the work report gives amounts in the keeper’s units, and the day that a job was done', () => {
  const records = [
    aJob(hive, { kind: 'fed', createdAt: '2026-06-03T12:00:00Z', dueOn: '2026-06-09' }),
    anAction(hive, 'fed', { at, feed: 'syrup', amount: 2 }),
    anAction(hive, 'weighed', { at: '2026-07-10T12:00:00Z', amount: 40 }),
  ]
  expect(rowsOf('work', records)).toMatchObject([
    { date: '2026-06-03', dueOn: '2026-06-09', 'job.done': '2026-06-10' },
    { apiary: 'Orchard', 'work.what': 'work.kind.fed', quantity: '2.11', unit: 'US qt' },
  ])
})
