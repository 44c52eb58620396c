import { weatherOf } from '@/domain/attachments/weather'
import { liveOfType } from '@/domain/records/record'
import { apiaryIdOf } from '@/domain/work/place'
import { createAccount } from '@test/support/account'
import { aPhoto, comb, download } from '@test/support/photos'
import { noCoverage, startWeatherDouble, temperatureAt } from '@test/support/providers'
import { anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { createHttp } from '../api/http'
import { createSyncApi } from '../api/sync'
import { Logbook } from '../logbook/logbook'
import { createMemoryStorage } from '../storage/memoryStorage'
import type { PhotoFiles } from '../storage/photoFiles'
import { editedRecord } from '../writes/recordWrites'
import { hivePartition } from '../logbook/partitionNames'
import { placesOf } from '../logbook/places'
import { deletedAction, editedAction, newAction } from '../writes/workWrites'
import { exchange } from '../sync/exchange'
import { Uploader } from './uploader'
import { WeatherAttacher } from './weatherAttacher'

const no = () => false
let provider
let server
beforeEach(async () => (provider = await startWeatherDouble()))
afterEach(async () => {
  await server.stop()
  await provider.stop()
})

async function aDevice(records, settings: object = { WEATHER_URL: provider.url }) {
  server = await startTestServer(settings)
  const account = await createAccount(server.url)
  const logbook = await Logbook.open(createMemoryStorage())
  await logbook.save(records)
  const http = createHttp(server.url, account.token)
  const calls = []
  http.interceptors.request.use(config => (calls.push(config.url), config))
  const photoFiles = new Map()
  const files = { formPartOf: async id => photoFiles.get(id) ?? null } as PhotoFiles
  return {
    account,
    logbook,
    photoFiles,
    callsTo: path => calls.filter(url => url === path).length,
    sync: () => exchange(logbook, createSyncApi(http)),
    newAttacher: () => new WeatherAttacher(logbook, http),
    http,
    newUploader: () => new Uploader(logbook, files),
    async weatherOf({ id, data }) {
      const history = await logbook.read([hivePartition(data.hiveId)])
      const inspection = liveOfType(history, 'inspection').find(other => other.id === id)
      const place = apiaryIdOf(placesOf(logbook.state.getState()), data, inspection.data.at)
      return weatherOf(inspection, history, place)?.data
    },
  }
}

describe('weather', () => {
  test('Saturday’s visit entered on Monday gets Saturday’s weather, or none', async () => {
    const { hives, records } = anApiaryWithHives(1)
    const visit = anInspection(hives[0])
    const device = await aDevice([...records, visit])
    const attacher = device.newAttacher()
    await attacher.run(no)
    expect((await device.weatherOf(visit)).tempC).toBe(temperatureAt(visit.data.at))

    const at = daysAgo(2)
    const backDated = editedRecord(visit as never, { at })
    await device.logbook.save([backDated])
    expect(await device.weatherOf(visit)).toBeUndefined()
    await attacher.run(no)
    expect((await device.weatherOf(visit)).tempC).toBe(temperatureAt(at))
    await device.sync()
    expect(await device.account.pull('weather')).toMatchObject([{ id: visit.id }])
    expect(await device.account.pull('inspection')).toEqual([backDated])
  })

  test('a visit has the weather of where its hive stood, also after the move is corrected', async () => {
    const [from, to] = [anApiaryWithHives(1), anApiaryWithHives(0, { lat: 44, lon: 5 })]
    const [hive] = from.hives
    const device = await aDevice([...from.records, to.apiary])
    const { logbook } = device
    const attacher = device.newAttacher()
    const visits = [4, 1].map(days => anInspection(hive, { at: daysAgo(days) }))
    async function placesAfter(write) {
      const history = await logbook.read([hivePartition(hive.id)])
      const story = { ...placesOf(logbook.state.getState()), history }
      await logbook.save(write(story, liveOfType(history, 'action')[0]))
      await attacher.run(no)
      await attacher.run(no)
      return Promise.all(visits.map(async visit => (await device.weatherOf(visit))?.apiaryId))
    }
    const [old, next] = [from.apiary.id, to.apiary.id]
    const move = { hiveId: hive.id, kind: 'moved', at: daysAgo(2), toApiaryId: next } as const
    expect(await placesAfter(story => [...newAction(move, story), ...visits])).toEqual([old, next])
    const earlier = (story, action) => editedAction(action, { at: daysAgo(6) }, story)
    expect(await placesAfter(earlier)).toEqual([next, next])
    expect(await placesAfter((story, action) => deletedAction(action, story))).toEqual([old, old])
    expect(device.callsTo('/weather')).toBe(4)
  })

  test('a round shares one call, and nothing is written while Quick Log is open', async () => {
    const { hives, records } = anApiaryWithHives(30)
    const at = daysAgo(1)
    const device = await aDevice([...records, ...hives.map(hive => anInspection(hive, { at }))])
    const attacher = device.newAttacher()
    await attacher.run(() => true)
    expect(device.callsTo('/weather')).toBe(0)
    await attacher.run(no)
    await attacher.run(no)
    await device.sync()
    expect(await device.account.pull('weather')).toHaveLength(30)
    expect(device.callsTo('/weather')).toBe(1)
  })

  test.each([
    ['a provider', 20, () => ({ WEATHER_URL: provider.url })],
    ['no provider', 1, () => ({})],
    ['a failing provider', 1, () => ({ WEATHER_URL: `${provider.url}/wrong` })],
    ['sample weather', 1, () => ({ STAND_IN: 'true', DATABASE_URL: ':memory:' })],
  ])('with %s, a long history makes %i calls in a minute', async (_name, calls, settings) => {
    const { hives, records } = anApiaryWithHives(5)
    const visits = Array.from({ length: 500 }, (_, n) =>
      anInspection(hives[n % 5], { at: daysAgo(n / 4) }),
    )
    const device = await aDevice([...records, ...visits], settings())
    const attacher = device.newAttacher()
    for (let pass = 0; pass < 5; pass++) await attacher.run(no)
    expect(device.callsTo('/weather')).toBe(calls)
    expect((await device.weatherOf(visits[0])) !== undefined).toBe(calls > 1)
  })

  test('what cannot be had is asked for once at most, also after a restart', async () => {
    provider.answer = noCoverage
    const located = anApiaryWithHives(1)
    const unlocated = anApiaryWithHives(1, { lat: null, lon: null })
    const waiting = anInspection(unlocated.hives[0], { at: daysAgo(9) })
    const visits = [5, 100].map(days => anInspection(located.hives[0], { at: daysAgo(days) }))
    const device = await aDevice([...located.records, ...unlocated.records, ...visits, waiting])
    await device.newAttacher().run(no)
    const restarted = device.newAttacher()
    await restarted.run(no)
    expect(device.callsTo('/weather')).toBe(1)

    provider.answer = provider.usual
    await device.logbook.save([editedRecord(unlocated.apiary as never, { lat: 0, lon: 0 })])
    await restarted.run(no)
    expect((await device.weatherOf(waiting)).tempC).toBe(temperatureAt(waiting.data.at))
  })
})

test('photo files go up after their records, once, and again to a server that lost them', async () => {
  const { hives, records } = anApiaryWithHives(1)
  const visit = anInspection(hives[0])
  const [broken, mine, anotherDevices] = [1, 2, 3].map(() => aPhoto(visit))
  const device = await aDevice([...records, visit, broken, mine, anotherDevices])
  device.photoFiles.set(broken.id, new Blob(['broken']))
  device.photoFiles.set(mine.id, new Blob([new Uint8Array(await (await comb()).toBuffer())]))
  const uploader = device.newUploader()
  const pass = () => uploader.run(device.http, no, () => {})
  await pass()
  expect(device.callsTo('/photos')).toBe(0)

  await device.sync()
  await pass()
  await pass()
  expect(device.callsTo('/photos')).toBe(2)
  const analysisPath = `/photos/${mine.id}/analysis`
  let analysis
  do analysis = (await device.account.call('GET', analysisPath)).body
  while (analysis.state === 'pending')

  await server.db.deleteFrom('pictures').execute()
  await server.db.deleteFrom('analyses').execute()
  await device.logbook.sync.startOver()
  await device.sync()
  await pass()
  expect((await download(server.url, device.account, mine.id)).status).toBe(200)
  expect((await device.account.call('GET', analysisPath)).body).toEqual(analysis)
})
