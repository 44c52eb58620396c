import { paginate } from './paginate'
import { fittingSize, lineHeightOf, wrap } from './textFit'

test('a long note runs over pages that it fits, and loses no letter', () => {
  const text = `${'Gave them a test frame 🐝 from the blue hive. '.repeat(80)}\n${'ж'.repeat(300)}`
  const pages = paginate([{ text, size: 20 }], 344, 400)
  const heightOf = page =>
    page.flatMap(block => wrap(block.text, 20, 344)).length * lineHeightOf(20)
  const letters = words => words.replace(/\s/g, '')
  expect(Math.max(...pages.map(heightOf))).toBe(400)
  expect(
    letters(
      pages
        .flat()
        .map(block => block.text)
        .join(''),
    ),
  ).toBe(letters(text))
})

test('a heading is not left at the foot of a page', () => {
  const heading = { text: '1 May', size: 22, heading: true }
  expect(paginate([{ node: null, height: 350 }, heading], 344, 400)[1]).toEqual([heading])
})

test('a label shrinks only when a word of it would break', () => {
  const room = { width: 100, lines: 2 }
  expect(fittingSize('Super removed', 16, room)).toBe(16)
  expect(fittingSize('Schwarmzellen entfernt', 16, room)).toBeLessThan(14)
})
