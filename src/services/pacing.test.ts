import { mapInSteps } from '@/domain/lists/steps'
import { between, paced } from './pacing'

const ITEMS = Array.from({ length: 1000 }, (_, n) => n)

let now = 1e12

afterEach(() => jest.restoreAllMocks())

/** Each item takes a millisecond. Gives how many were done between the screen's turns. */
function slowWork() {
  now += 1000
  jest.spyOn(Date, 'now').mockImplementation(() => now)
  const slices = [0]
  const { setTimeout: start } = globalThis
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(turn => slices.push(0) && start(turn))
  function double(n) {
    now++
    slices[slices.length - 1]++
    return 2 * n
  }
  return { slices, double }
}

test('stages that follow each other share the time between turns', async () => {
  const { slices, double } = slowWork()
  for (let stage = 0; stage < 5; stage++) await paced(mapInSteps(ITEMS.slice(0, 30), double, 10))
  expect(slices).toEqual([10, 40, 50, 40, 10])
})

test('a short list waits for no timer', async () => {
  const { slices, double } = slowWork()
  await paced(mapInSteps(ITEMS.slice(0, 100), double))
  expect(slices).toEqual([100])
})

test('progress rises within its stage, and the results are whole and in order', async () => {
  const { double } = slowWork()
  const shares = []
  const onProgress = between(0.5, 1, share => shares.push(share))
  expect(await paced(mapInSteps(ITEMS, double), onProgress)).toEqual(ITEMS.map(n => 2 * n))
  expect(shares).toEqual(shares.toSorted())
  expect([shares[0], shares.at(-1)]).toEqual([0.55, 0.95])
})

test('work stops where its listener throws', async () => {
  const { slices, double } = slowWork()
  const work = paced(mapInSteps(ITEMS, double), share => {
    if (share > 0.1) throw new Error('Overtaken')
  })
  await expect(work).rejects.toThrow('Overtaken')
  expect(slices.reduce((sum, count) => sum + count)).toBe(200)
})
