import { AxiosError } from 'axios'
import { aPhoto } from '@test/support/photos'
import { anApiaryWithHives, anInspection } from '@test/support/records'
import { createHttp } from '../api/http'
import { Logbook } from '../logbook/logbook'
import { syncStateOf, syncStateOfHive } from '../logbook/logbookState'
import { createMemoryStorage } from '../storage/memoryStorage'
import type { PhotoFiles } from '../storage/photoFiles'
import { Uploader } from './uploader'

const MINUTE = 60_000
const FILE_BYTES = 1_000_000

const { records, hives } = anApiaryWithHives(1)
const [hive] = hives
const visit = anInspection(hive)
const [mine, anotherDevices] = [aPhoto(visit), aPhoto(visit)]
const files = { formPartOf: async id => (id === mine.id ? new Blob(['']) : null) } as PhotoFiles

/** `reported(ms)` is how many bytes the system has taken by then. The reply comes after `takesMs`. */
function slowLink(takesMs, reported = ms => (FILE_BYTES * ms) / takesMs) {
  const http = createHttp('')
  http.defaults.adapter = async config => {
    for (let ms = 1000, last = 0; config.method === 'post' && ms <= takesMs; ms += 1000) {
      await new Promise(resolve => setTimeout(resolve, 1000))
      if (config.signal.aborted || ms > (config.timeout || Infinity)) throw new AxiosError('Ended')
      if (reported(ms) > last) config.onUploadProgress({ loaded: (last = reported(ms)) } as never)
    }
    const data = { ids: [], remoteKey: mine.id }
    return { status: 200, statusText: '', data, headers: {}, config }
  }
  return http
}

let logbook, uploader, outcome

const state = () => logbook.state.getState()

function upload(http) {
  outcome = 'running'
  uploader
    .run(
      http,
      () => false,
      () => (outcome = 'sent'),
    )
    .catch(() => (outcome = 'failed'))
}

beforeEach(async () => {
  jest.useFakeTimers()
  logbook = await Logbook.open(createMemoryStorage())
  await logbook.sync.receive([...records, visit, mine, anotherDevices], '1')
  uploader = new Uploader(logbook, files)
})
afterEach(() => jest.useRealTimers())

test('a photo waits, and its inspection is not "synced", until its file is on the server', async () => {
  const standing = () => [
    [...state().waitingPhotos.keys()],
    syncStateOf(state(), visit),
    syncStateOfHive(state(), hive.id),
  ]
  await jest.advanceTimersByTimeAsync(0)
  expect(standing()).toEqual([[mine.id], 'local', 'local'])
  upload(slowLink(1000))
  await jest.advanceTimersByTimeAsync(1000)
  expect(standing()).toEqual([[], 'synced', 'synced'])
})

test.each([
  ['moves for 20 minutes', slowLink(20 * MINUTE), 'sent'],
  ['is buffered at once and leaves in 5 minutes', slowLink(5 * MINUTE, () => FILE_BYTES), 'sent'],
  ['has stopped moving', slowLink(20 * MINUTE, () => 20_000), 'failed'],
])('an upload that %s', async (_name, http, expected) => {
  upload(http)
  await jest.advanceTimersByTimeAsync(expected === 'sent' ? 20 * MINUTE : 2 * MINUTE)
  expect(outcome).toBe(expected)
})

test('an upload gives way to a save that it holds up, but not to one that gets through', async () => {
  upload(slowLink(5 * MINUTE))
  await jest.advanceTimersByTimeAsync(MINUTE)
  await logbook.save([anInspection(hive)])
  await logbook.sync.acknowledge(new Map(), await logbook.sync.nextChunk(0))
  await jest.advanceTimersByTimeAsync(MINUTE)
  expect(outcome).toBe('running')

  await logbook.save([anInspection(hive)])
  await jest.advanceTimersByTimeAsync(12_000)
  expect([outcome, state().waitingPhotos.size]).toEqual(['failed', 1])
})
