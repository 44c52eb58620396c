import { labelData } from '@test/support/honey'
import { SHEETS } from '../documents/sheets'
import { labelSchema } from '../records/harvests'
import { keeperFacts, productNameOf, saysHoney, withoutCopiedName, withoutFacts } from './facts'
import { labelFormSchema, typedLabel, weightInOtherUnit } from './labelForm'
import { layOutLabel } from './layout'
import { widthOf } from './lettering'
import { labelText } from './wording'

const words = { bestBefore: date => `Best before: ${date}`, origin: name => `Origin: ${name}` }
const honeyWords = { honey: 'Honey', honeyOfType: type => `${type} honey` }
const factsOf = (type, keeper) => ({
  productName: productNameOf(type, honeyWords),
  ...keeperFacts(keeper),
})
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
  expect(textOf({ netWeight }).weight).toMatchObject({ phrases: [`${netWeight} g`], figureMm })
})

test('the market sets the weight’s units and the date’s order', () => {
  const { weight, details } = textOf({ netWeight: 16, weightUnit: 'oz' })
  expect(weight.phrases).toEqual(['454 g'])
  expect(details.at(-1)).toEqual(['Best before: 10/06/2027', 'L2025-001'])
  expect(textOf({ market: 'us' }).details.at(-1)[0]).toBe('Best before: 06/10/2027')
})

test.each([
  [340, 'g', 'NET WT 12 OZ (340 g)', 1 / 8],
  [454, 'g', 'NET WT 16 OZ (1 LB) 454 g', 1 / 8],
  [500, 'g', 'NET WT 17.6 OZ (1 LB 1.6 OZ) 500 g', 1 / 8],
  [24, 'oz', 'NET WT 24 OZ (1 LB 8 OZ) 680 g', 1 / 8],
  [48, 'oz', 'NET WT 48 OZ (3 LB) 1361 g', 3 / 16],
  [80, 'oz', 'NET WT 5 LB (2268 g)', 3 / 16],
])('%s %s is stated in the US as %s, and fits', (netWeight, weightUnit, statement, inches) => {
  const label = { netWeight, weightUnit, market: 'us', sheet: '5163', template: 'classic' }
  const { phrases, figureMm } = textOf(label).weight
  expect([phrases.join(' '), figureMm]).toEqual([statement, inches * 25.4])
  expect(layoutOf(label).fits).toBe(true)
})

test.each([
  ['340', 'g', '12'],
  ['16', 'oz', '454'],
  ['500', 'g', '17.64'],
  ['17,64', 'oz', '500'],
  ['', 'g', ''],
])('%j %s becomes %j when the unit is switched', (netWeight, weightUnit, converted) => {
  expect(weightInOtherUnit(labelData({ netWeight, weightUnit }))).toBe(converted)
})

test('corrected facts reach this label and the next, unless the keeper worded the field', () => {
  const before = factsOf('Lime', { keeperName: 'Ann', keeperAddress: '4 Mil Lane' })
  const stored = withoutFacts(labelData({ ...before, producerName: 'Ann’s Bees' }), before)
  const facts = factsOf('Acacia', { keeperName: 'Anne', keeperAddress: '4 Mill\nLane' })
  const expected = {
    productName: 'Acacia honey',
    producerName: 'Ann’s Bees',
    producerAddress: '4 Mill, Lane',
  }
  expect(labelSchema.parse(stored)).toEqual(stored)
  expect(typedLabel({ own: stored, facts })).toMatchObject(expected)
  expect(typedLabel({ last: stored, facts })).toMatchObject(expected)
})

test.each([
  [{ productName: 'Lime honey' }, null],
  [{ productName: 'June gold' }, 'June gold'],
  [{ productName: 'Lime honey', published: labelData() }, 'Lime honey'],
])('on a batch that the first release called Lime, %j is worded %j', (data, worded) => {
  expect(withoutCopiedName(labelData(data), 'Lime', honeyWords).productName).toBe(worded)
})

test.each([
  [12, '5163', true],
  [16, '5163', true],
  [24, '5163', true],
  [32, '5163', true],
  [17.6, '5163', true],
  [48, 'L7165', true],
  [48, '5163', false],
  [17.6, 'L7163', false],
])('%s oz on %s stand where 21 CFR 101.7(f) puts them: %s', (netWeight, sheet, isInPlace) => {
  for (const template of labelSchema.shape.template.options) {
    const layout = layoutOf({ market: 'us', weightUnit: 'oz', netWeight, sheet, template })
    expect([template, layout.weightIsInPlace]).toEqual([template, isInPlace])
  }
})

const designs = labelSchema.shape.template.options.flatMap(template =>
  labelSchema.shape.sheet.options.map(sheet => ({ template, sheet })),
)

test.each(designs)(
  'a usual label fits $template on $sheet, the US weight in its bottom 30%',
  design => {
    expect(layoutOf(design).fits).toBe(true)
    const { fits, lines } = layoutOf({ ...design, market: 'us', netWeight: 454 })
    const first = lines.findIndex(({ text }) => text.startsWith('NET WT'))
    const top = lines[first].y - 0.73 * lines[first].size
    expect(fits).toBe(true)
    expect(3 + top).toBeGreaterThan(0.7 * SHEETS[design.sheet].height)
    expect(top - lines[first - 1].y).toBeGreaterThan(25.4 / 8)
  },
)

test.each(designs)('$template on $sheet keeps its margins, and its text off the code', design => {
  const { lines, qr, width, height } = layoutOf(design)
  for (const [row, line] of lines.entries()) {
    const left = line.x - (line.anchor === 'middle' ? widthOf(line.text, line) / 2 : 0)
    const besideCode = line.y > qr.y && line.y - line.size < qr.y + qr.side
    expect(left).toBeGreaterThanOrEqual(2.5)
    expect(left + widthOf(line.text, line)).toBeLessThanOrEqual(besideCode ? qr.x : width - 2.5)
    expect(line.y - line.size * 0.8).toBeGreaterThan(lines[row - 1]?.y ?? 0)
    expect(line.y).toBeLessThan(height - 1)
  }
})

test('text that does not fit is rejected, not shrunk', () => {
  const producerAddress = 'The Old Rectory, Church Lane, '.repeat(7)
  const { fits, lines } = layoutOf({ producerAddress })
  expect(fits).toBe(false)
  expect(Math.min(...lines.map(({ size }) => size)) * 0.51).toBeCloseTo(1.2)

  const schema = labelFormSchema(label => layoutOf(label).fits, '2025-06-10')
  const faults = data =>
    schema
      .safeParse(labelData({ netWeight: '340', copies: '', ...data }))
      .error?.issues.map(({ path }) => path[0])
  expect(faults({ producerAddress })).toEqual(['sheet'])
  expect(faults({ producerAddress, sheet: 'L7165' })).toBeUndefined()
  expect(faults({ bestBefore: '', country: ' ' })).toEqual(['bestBefore', 'country'])
  expect(faults({ bestBefore: '2025-06-09' })).toEqual(['bestBefore'])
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
