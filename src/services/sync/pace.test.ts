import { AxiosError } from 'axios'
import { anApiaryWithHives, anInspection } from '@test/support/records'
import { createHttp } from '../api/http'
import { createSyncApi } from '../api/sync'
import { Logbook } from '../logbook/logbook'
import { countWaiting } from '../logbook/logbookState'
import { createMemoryStorage } from '../storage/memoryStorage'
import { startSyncLoop } from './syncLoop'

const ACCOUNT = {
  head: '1.a',
  plan: { plan: 'free', proSource: null, proExpiresAt: null },
  usage: { month: '2026-05', aiAnalyses: 0 },
}

const { hives } = anApiaryWithHives(20)
// Of about 520 bytes each, as a treatment is.
const visits = (count, notes = 'x'.repeat(200)) =>
  Array.from({ length: count }, (_, n) => anInspection(hives[n % 20], { notes }))

/** A sync loop over a link of `kbits`, in fake time, to a server that holds `stored`. */
function connect(logbook, kbits, stored = []) {
  const link = { kbits, arrived: [], sizes: [], dropAt: -1, stop: null }
  function reply({ data, params }) {
    if (data) {
      const { records } = JSON.parse(data)
      return { results: records.map(({ writeId }) => ({ writeId, status: 'ok' })) }
    }
    const from = Number(params.since ?? 0)
    const records = stored.slice(from, from + (params.limit ?? 1000))
    const next = from + records.length
    return { records, next: String(next), more: next < stored.length }
  }
  const http = createHttp('')
  http.defaults.adapter = async config => {
    const data = JSON.stringify({ ...ACCOUNT, ...reply(config) })
    const pushed = JSON.parse(config.data ?? '{}').records
    if (pushed && link.sizes.push(pushed.length) === link.dropAt) throw new AxiosError('No signal')
    const needed = ((config.data ?? data).length * 8) / link.kbits
    await new Promise(resolve => setTimeout(resolve, Math.min(needed, config.timeout)))
    if (needed > config.timeout) throw new AxiosError('timeout', 'ECONNABORTED')
    link.arrived.push(...(pushed ?? []))
    return { status: 200, statusText: '', data, headers: {}, config }
  }
  link.stop = startSyncLoop(logbook, createSyncApi(http), { onPage() {}, onOutcome() {} }).stop
  return link
}

let storage, logbook
beforeEach(async () => {
  jest.useFakeTimers()
  storage = createMemoryStorage()
  logbook = await Logbook.open(storage)
})
afterEach(() => jest.useRealTimers())

test('at 30 kbit/s, 201 records arrive within 90 s, each once though the signal drops', async () => {
  await logbook.save(visits(200))
  await logbook.save(visits(1))
  const link = connect(logbook, 30)
  link.dropAt = 4
  await jest.advanceTimersByTimeAsync(90_000)
  expect(link.sizes.slice(0, 2)).toEqual([200, 50])
  expect(link.arrived).toHaveLength(201)
  expect(countWaiting(logbook.state.getState())).toBe(0)
})

test('the smaller size outlives the app, and grows again with the signal', async () => {
  await logbook.save(visits(600))
  const weak = connect(logbook, 30)
  await jest.advanceTimersByTimeAsync(20_500)
  weak.stop()
  const strong = connect(await Logbook.open(storage), 10_000)
  await jest.advanceTimersByTimeAsync(1000)
  expect(strong.sizes).toEqual([50, 150, 200, 200])
})

test('a record that alone needs over 20 s gets the time', async () => {
  await logbook.save(visits(1, 'x'.repeat(30_000)))
  const link = connect(logbook, 9)
  await jest.advanceTimersByTimeAsync(30_000)
  expect(link.arrived).toHaveLength(1)
})

test('a page that times out shrinks, and the download then moves steadily', async () => {
  connect(logbook, 50, visits(3000, ''))
  const progress = []
  await jest.advanceTimersByTimeAsync(20_000)
  while (!logbook.state.getState().isComplete && progress.length < 20) {
    await jest.advanceTimersByTimeAsync(20_000)
    progress.push(Number(logbook.sync.checkpoint.cursor))
  }
  expect(progress.at(-1)).toBe(3000)
  expect(progress.every((count, index) => count > (progress[index - 1] ?? 0))).toBe(true)
})
