import { comb } from '@test/support/photos'
import { judgeQuality, measure } from './quality'

test.each([
  ['as drawn', image => image, ['clear']],
  ['at half the light', image => image.linear(0.5, 0), ['clear']],
  ['out of focus', image => image.blur(12), ['blurry']],
  ['at a fifth of the light', image => image.linear(0.2, 0), ['dark']],
  ['blown out', image => image.linear(2, 120), ['glare']],
  ['of a single pixel', image => image.resize(1, 1), ['blurry']],
])('comb %s', async (_name, spoil, findings) => {
  const result = judgeQuality(await measure(await spoil(await comb()).toBuffer()))
  expect(result.findings).toEqual(findings)
  expect(result.confidence).toBeGreaterThanOrEqual(0.5)
  expect(result.confidence).toBeLessThanOrEqual(1)
})
