import { labelData } from '@test/support/honey'
import { SHEETS } from '../documents/sheets'
import { labelSchema } from '../records/harvests'
import { labelFormSchema, saysHoney } from './labelForm'
import { layOutLabel } from './layout'
import { labelText } from './wording'

const words = { bestBefore: date => `Best before: ${date}`, origin: name => `Origin: ${name}` }
const textOf = data => labelText(labelData(data) as never, '2025-001', words)
const layoutOf = data => layOutLabel(labelData(data) as never, textOf(data))

test.each([
  [50, 2],
  [51, 3],
  [200, 3],
  [201, 4],
  [1000, 4],
  [1001, 6],
])('%i g needs figures of %i mm in the EU', (netWeight, figureMm) => {
  expect(textOf({ netWeight })).toMatchObject({ weight: `${netWeight} g`, figureMm })
})

test('the market sets the weight’s units and the date’s order', () => {
  const pound = { netWeight: 16, weightUnit: 'oz' }
  expect(textOf(pound).weight).toBe('454 g')
  expect(textOf(pound).details).toEqual(
    expect.arrayContaining(['Best before: 10/06/2027', 'L2025-001']),
  )
  expect(textOf({ ...pound, market: 'us' }).weight).toBe('NET WT 16 OZ (454 g)')
  expect(textOf({ market: 'us' }).weight).toBe('NET WT 12 OZ (340 g)')
})

const designs = labelSchema.shape.template.options.flatMap(template =>
  labelSchema.shape.sheet.options.map(sheet => ({ template, sheet })),
)

test.each(designs)(
  'a usual label fits $template on $sheet, the US weight in its bottom 30%',
  design => {
    expect(layoutOf(design).fits).toBe(true)
    const { fits, lines } = layoutOf({ ...design, market: 'us' })
    const weight = lines.at(-1)!
    expect(fits).toBe(true)
    expect(3 + weight.y - weight.size).toBeGreaterThan(0.7 * SHEETS[design.sheet].height)
  },
)

test('text that does not fit is refused, not shrunk', () => {
  const producerAddress = 'The Old Rectory, Church Lane, '.repeat(7)
  const { fits, lines } = layoutOf({ producerAddress })
  expect(fits).toBe(false)
  expect(Math.min(...lines.map(({ size }) => size)) * 0.51).toBeCloseTo(1.2)

  const schema = labelFormSchema(label => layoutOf(label).fits)
  const faults = data =>
    schema
      .safeParse(labelData({ netWeight: '340', copies: '', ...data }))
      .error?.issues.map(({ path }) => path[0])
  expect(faults({ producerAddress })).toEqual(['sheet'])
  expect(faults({ producerAddress, sheet: 'L7165' })).toBeUndefined()
  expect(faults({ bestBefore: '', country: ' ' })).toEqual(['bestBefore', 'country'])
  expect(faults({ netWeight: '', country: '' })).toEqual(['netWeight', 'country'])
  expect(faults({ bestBefore: '', country: '', market: 'us' })).toBeUndefined()
})

test('a name grows only while its words stay whole', () => {
  const { lines } = layoutOf({ sheet: 'L7165', productName: 'Цветочный мёд' })
  expect(lines.slice(0, 2).map(({ text }) => text)).toEqual(['Цветочный', 'мёд'])
})

test.each([
  ['Wildflower honey', 'Honey', true],
  ['Waldhonig', 'Honig', true],
  ['Çam balı', 'Bal', true],
  ['Honeydew', 'Honey', false],
  ['Miellat', 'Miel', false],
])('the type %s already says %s: %s', (type, honey, says) => {
  expect(saysHoney(type, honey)).toBe(says)
})
