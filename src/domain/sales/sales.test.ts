import { record } from '@test/support/records'
import { byPeriod, salesNewestFirst, totalsByCurrency } from './periods'
import { saleFormSchema, typedSale } from './saleForm'

const read = changes =>
  saleFormSchema.safeParse({ ...typedSale(undefined, '2025-06-10', ' eur'), qty: '3', ...changes })

test.each([
  ['6,5', 'EUR', 650],
  [' 19.99 ', 'eur', 1999],
  ['1.250,50', 'EUR', 125050],
  ['1 250', 'JPY', 1250],
])('a price typed “%s” in %s is %i minor units', (unitPrice, currency, expected) => {
  expect(read({ unitPrice, currency }).data?.unitPrice).toBe(expected)
})

test.each([
  ['1,250', 'EUR', 'ambiguousNumber'],
  ['1.250', 'EUR', 'ambiguousNumber'],
  ['1.000', 'KWD', 'ambiguousNumber'],
  ['0.125', 'EUR', 'tooManyDecimals'],
  ['12.5', 'JPY', 'tooManyDecimals'],
])('a price typed “%s” in %s names its doubt', (unitPrice, currency, key) => {
  expect(read({ unitPrice, currency }).error?.issues).toMatchObject([
    { path: ['unitPrice'], params: { key } },
  ])
})

test.each([
  ['1,000', 1000],
  ['1.200', 1200],
])('a quantity typed “%s” is %i', (qty, expected) => {
  expect(read({ qty, unitPrice: '5' }).data?.qty).toBe(expected)
})

test.each([
  [{ currency: 'GPB' }, 'currencyCode'],
  [{ at: '2072-06-10' }, 'unlikelyYear'],
])('the slip %j is questioned', (slip, key) => {
  expect(read({ unitPrice: '5', ...slip }).error?.issues).toMatchObject([{ params: { key } }])
})

test('a cost alone has quantity 0, whatever the hidden fields hold', () => {
  expect(read({ kind: 'cost', unitPrice: 'x', cost: '40' }).data).toMatchObject({
    qty: 0,
    unitPrice: 0,
    cost: 4000,
  })
})

test.each(['EUR', 'JPY', 'KWD'])('an unedited entry in %s saves unchanged', currency => {
  const sale = { at: '2025-06-10', qty: 2, unitPrice: 1255, cost: 125_000, currency }
  expect(saleFormSchema.parse(typedSale(sale, '', ''))).toMatchObject(sale)
})

test('profit is totalled by period and currency', () => {
  const sale = (at, currency, qty, cost) =>
    record('sale', { at, currency, qty, unitPrice: 500, cost })
  const sales = salesNewestFirst([
    sale('2025-06-01', 'EUR', 0, 3000),
    sale('2024-12-31', 'EUR', 1, 0),
    sale('2025-07-01', 'GBP', 2, 0),
    sale('2025-06-30', 'EUR', 4, 100),
  ])
  expect(byPeriod(sales, 'month').map(({ key }) => key)).toEqual(['2025-07', '2025-06', '2024-12'])
  expect(totalsByCurrency(byPeriod(sales, 'year')[0].sales)).toEqual([
    { currency: 'GBP', revenue: 1000, cost: 0, profit: 1000 },
    { currency: 'EUR', revenue: 2000, cost: 3100, profit: -1100 },
  ])
})
