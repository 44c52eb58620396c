import fc from 'fast-check'
import { simulate } from './simulation'

test('three phones converge under faults, and every confirmed value stands', async () => {
  const outcome = await simulate({ seed: 1, numRuns: 40, includeErrorInReport: true })
  expect(fc.defaultReportMessage(outcome)).toBeUndefined()
  expect(outcome.numRuns).toBe(40)
})
