import { createStore } from 'zustand/vanilla'
import { faultyStorage } from '@test/faults/faultyStorage'
import { anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { Logbook } from '@/services/logbook/logbook'
import { searchNotes } from '@/services/search/searchNotes'
import { keepNotesIndexed } from './keepNotesIndexed'

const { hives, records } = anApiaryWithHives(40)
const visits = hives.map((hive, n) => anInspection(hive, { at: daysAgo(n), notes: `Calm #${n}.` }))

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())
const aWhile = () => jest.advanceTimersByTimeAsync(60_000)

/** One run of the app. `used` has the keys that it has read or written. */
async function start(values = new Map()) {
  const used = []
  const storage = faultyStorage(values, (access, key) => void used.push(`${access} ${key}`))
  const logbook = await Logbook.open(storage)
  const quickLog = { state: createStore(() => ({ screen: null })) }
  const stop = keepNotesIndexed({ logbook, quickLog })
  const count = pattern => used.filter(access => pattern.test(access)).length
  async function search(word) {
    let found
    const before = count(/^read hive/)
    const { signal } = new AbortController()
    await searchNotes(logbook, { words: [word], limit: 50 }, signal, ({ notes }) => (found = notes))
    return { found: found.map(({ text }) => text), hivesRead: count(/^read hive/) - before }
  }
  const restart = () => (stop(), start(values))
  return { logbook, quickLog, count, search, restart }
}

async function downloaded() {
  const app = await start()
  await app.logbook.sync.receive([...records, ...visits], 'end')
  return app
}

test('a download is indexed as it arrives, and the index is stored without reading a history', async () => {
  const app = await downloaded()
  expect(await app.search('#39.')).toEqual({ found: ['Calm #39.'], hivesRead: 1 })
  await aWhile()
  expect(app.count(/^read hive/)).toBe(1)

  const next = await app.restart()
  await aWhile()
  expect(next.count(/^read hive|^write.*note-words/)).toBe(0)
  expect(await next.search('#39.')).toEqual({ found: ['Calm #39.'], hivesRead: 1 })
})

test('a device with no index gets one, but not at start-up', async () => {
  const app = await (await downloaded()).restart()
  await jest.advanceTimersByTimeAsync(3000)
  expect(app.count(/^read hive|note-words/)).toBe(0)
  await aWhile()
  const next = await app.restart()
  expect(await next.search('#39.')).toEqual({ found: ['Calm #39.'], hivesRead: 1 })
})

test('notes saved in a round are stored in the index after it, beside those already there', async () => {
  const first = await downloaded()
  await aWhile()
  const app = await first.restart()
  app.quickLog.state.setState({ screen: 'round' })
  await app.logbook.save(hives.slice(0, 30).map(hive => anInspection(hive, { notes: 'Wasps' })))
  await aWhile()
  expect(app.count(/note-words/)).toBe(0)
  app.quickLog.state.setState({ screen: null })
  await aWhile()

  const next = await app.restart()
  expect(await next.search('#39.')).toEqual({ found: ['Calm #39.'], hivesRead: 1 })
  expect((await next.search('wasps')).found).toHaveLength(30)
})

test('a note saved just before a kill is found, though the stored index lacks it', async () => {
  const app = await downloaded()
  await aWhile()
  await app.logbook.save([anInspection(hives[39], { notes: 'Wasps' })])
  const next = await app.restart()
  expect(await next.search('wasps')).toEqual({ found: ['Wasps'], hivesRead: 1 })
})
