import { aJuneTreatment } from '@test/support/treatments'
import { findProduct, suggestProducts } from './products'
import { purchaseFormSchema, typedPurchase } from './purchaseForm'
import { phaseOn, summarizeTreatments, withheldThrough } from './summary'
import { previewWithdrawalEnd, treatmentFormSchema, typedTreatment } from './treatmentForm'
import { withdrawalEndsAt } from './withdrawal'

const hive = { id: 'hive' }
const june = (data, envelope) => aJuneTreatment(hive, 2024, data, envelope)
const faults = result => result.error?.issues.map(({ path }) => path.join('.')) ?? []

test('check 5: ending 1 June with 14 days, withdrawal ends on 15 June, that day included', () => {
  const { data } = june()
  expect(withdrawalEndsAt(data)).toBe('2024-06-15')
  const days = ['04-30', '05-01', '06-01', '06-02', '06-15', '06-16']
  expect(days.map(day => phaseOn(data, `2024-${day}`))).toEqual([
    'planned',
    'treating',
    'treating',
    'withdrawal',
    'withdrawal',
    'over',
  ])
})

describe('the summary', () => {
  const tenSeasons = Array.from({ length: 30 }, (_, n) => {
    const day = `${2014 + Math.floor(n / 3)}-${['03', '08', '12'][n % 3]}-01`
    return june({ startAt: day, endAt: day }, { updatedAt: `${day}T12:00:00Z` })
  })

  test('stays small over ten seasons', () => {
    expect(summarizeTreatments(tenSeasons).map(({ endAt }) => endAt)).toEqual([
      '2023-12-01',
      '2023-08-01',
    ])
  })

  test('keeps a running window behind any number of planned ones', () => {
    const planned = [7, 8, 9].map(month =>
      june({ startAt: `2024-0${month}-01`, endAt: `2024-0${month}-01` }),
    )
    const windows = summarizeTreatments([...tenSeasons, june(), ...planned])
    expect(withheldThrough(windows, '2024-06-10')).toBe('2024-06-15')
  })

  test('keeps an old treatment with a long withdrawal', () => {
    const long = aJuneTreatment(hive, 2022, { withdrawalDays: 730 })
    expect(withheldThrough(summarizeTreatments([long, ...tenSeasons]), '2024-05-01')).toBe(
      '2024-05-31',
    )
  })

  test('keeps a running window beside a record from a clock years fast', () => {
    const windows = summarizeTreatments([june(), aJuneTreatment(hive, 2040)])
    expect(withheldThrough(windows, '2024-06-10')).toBe('2024-06-15')
  })

  test('joins windows that touch, and leaves out deleted ones', () => {
    const next = { startAt: '2024-06-16', endAt: '2024-06-20', withdrawalDays: 0 }
    const through = second => withheldThrough(summarizeTreatments([june(), second]), '2024-06-10')
    expect(through(june(next))).toBe('2024-06-20')
    expect(through(june(next, { deletedAt: '2024-05-02T00:00:00Z' }))).toBe('2024-06-15')
  })
})

describe('the form', () => {
  const blank = typedTreatment(['hive'], '2024-05-01')
  const filled = { ...blank, product: ' Apivar ', endAt: '2024-06-01', withdrawalDays: ' 14 ' }

  test('guesses neither the end nor the withdrawal days', () => {
    expect(faults(treatmentFormSchema.safeParse({ ...blank, product: 'Apivar' }))).toEqual([
      'endAt',
      'withdrawalDays',
    ])
    expect(previewWithdrawalEnd({ ...filled, withdrawalDays: ' ' })).toBeNull()
    expect(previewWithdrawalEnd({ ...filled, withdrawalDays: '0' })).toBe('2024-06-01')
    expect(treatmentFormSchema.parse(filled)).toMatchObject({
      product: 'Apivar',
      withdrawalDays: 14,
    })
  })

  test.each([
    [{ withdrawalDays: '1,5' }, 'withdrawalDays'],
    [{ withdrawalDays: '-1' }, 'withdrawalDays'],
    [{ withdrawalDays: '2 weeks' }, 'withdrawalDays'],
    [{ endAt: '2024-04-30' }, 'endAt'],
    [{ startAt: '0024-05-01' }, 'startAt'],
    [{ applications: [{ at: '2024-06-02', quantity: '' }] }, 'applications.0.at'],
    [{ hiveIds: [] }, 'hiveIds'],
  ])('rejects %j', (change, path) => {
    expect(faults(treatmentFormSchema.safeParse({ ...filled, ...change }))).toEqual([path])
  })
})

test('a disposal is checked and saved only when ticked', () => {
  const typed = {
    ...typedPurchase('2024-05-01'),
    product: 'Apivar',
    disposal: { at: '2024-04-01', quantity: '2 strips', how: 'Vet' },
  }
  expect(purchaseFormSchema.parse(typed).disposal).toBeNull()
  expect(faults(purchaseFormSchema.safeParse({ ...typed, disposed: true }))).toEqual([
    'disposal.at',
  ])
})

test('products are found however they are typed', () => {
  expect(findProduct(' api bioxal ')).toEqual({ name: 'Api-Bioxal', ingredient: 'oxalicAcid' })
  expect(suggestProducts('APIV').map(({ name }) => name)).toEqual(['Apivar'])
})
