import fc from 'fast-check'
import { simulate } from './simulation'

// About 20 s of CPU, which a busy machine stretches past the usual limit.
const TIME_LIMIT_MS = 600_000

test(
  'three phones converge under faults, and every confirmed value stands',
  async () => {
    const outcome = await simulate({ seed: 1, numRuns: 40, includeErrorInReport: true })
    expect(fc.defaultReportMessage(outcome)).toBeUndefined()
    expect(outcome.numRuns).toBe(40)
  },
  TIME_LIMIT_MS,
)
