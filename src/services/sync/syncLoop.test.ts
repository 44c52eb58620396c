import { apiOver, portalPage, errorReply } from '@test/faults/network'
import { anApiary } from '@test/support/records'
import { Logbook } from '../logbook/logbook'
import { countWaiting } from '../logbook/logbookState'
import { createMemoryStorage } from '../storage/memoryStorage'
import { startSyncLoop } from './syncLoop'

const EMPTY_PAGE = {
  records: [],
  next: '1',
  more: false,
  plan: { plan: 'free', proSource: null, proExpiresAt: null },
  usage: { month: '2026-05', aiAnalyses: 0 },
}

function accept({ payload }) {
  const results = JSON.parse(payload ?? '{"records":[]}').records.map(({ writeId }) => ({
    writeId,
    status: 'ok',
  }))
  return { status: 200, body: JSON.stringify({ ...EMPTY_PAGE, results, head: '1.a' }) }
}

/** A loop with one save waiting. Set `answer` to change what the network does. */
async function start(answer) {
  const logbook = await Logbook.open(createMemoryStorage())
  await logbook.save([anApiary()])
  const run = { logbook, answer, times: [], outcomes: [] }
  const api = apiOver(async request => run.times.push(Date.now()) && run.answer(request))
  run.loop = startSyncLoop(logbook, api, { onPage() {}, onOutcome: it => run.outcomes.push(it) })
  run.waiting = () => countWaiting(logbook.state.getState())
  return run
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  ['no signal', () => Promise.reject(new Error('No signal')), 'unreachable'],
  ['a captive portal', () => portalPage(), 'unreachable'],
  ['a portal’s own 401', () => portalPage(401), 'unreachable'],
  ['a proxy’s own 400', () => portalPage(400), 'unreachable'],
  ['408', () => errorReply(408, 'invalid_request'), 'failed'],
  ['429', () => errorReply(429, 'rate_limited'), 'failed'],
  ['500', () => errorReply(500, 'server_error'), 'failed'],
])('%s is retried with a jittered backoff of at most 15 s', async (_name, answer, outcome) => {
  const run = await start(answer)
  await jest.advanceTimersByTimeAsync(200_000)
  const gaps = run.times.slice(1).map((time, index) => time - run.times[index])
  expect(gaps[0]).toBeLessThanOrEqual(2000)
  expect(Math.min(...gaps.slice(4))).toBeGreaterThanOrEqual(7499)
  expect(Math.max(...gaps)).toBeLessThanOrEqual(15_000)
  expect(new Set(gaps.slice(4)).size).toBeGreaterThan(1)
  expect([...new Set(run.outcomes)]).toEqual([outcome])
  expect([run.waiting(), run.logbook.state.getState().rejections.size]).toEqual([1, 0])

  run.answer = accept
  await jest.advanceTimersByTimeAsync(15_000)
  expect([run.waiting(), run.outcomes.at(-1)]).toEqual([0, 'synced'])
})

test('a 401 stops the sending, and keeps the queue and the logging', async () => {
  const run = await start(() => errorReply(401, 'signed_out'))
  await jest.advanceTimersByTimeAsync(1000)
  await run.logbook.save([anApiary()])
  await jest.advanceTimersByTimeAsync(60_000)
  expect([run.times.length, run.outcomes, run.waiting()]).toEqual([1, ['signedOut'], 2])
})

test('a save is sent within 2 s, and nothing is after a stop', async () => {
  const run = await start(accept)
  await jest.advanceTimersByTimeAsync(100)
  await run.logbook.save([anApiary()])
  await jest.advanceTimersByTimeAsync(2000)
  expect(run.waiting()).toBe(0)

  run.loop.stop()
  await run.logbook.save([anApiary()])
  await jest.advanceTimersByTimeAsync(60_000)
  expect(run.waiting()).toBe(1)
})
