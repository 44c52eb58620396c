import { setTimeout as delay } from 'node:timers/promises'
import sharp from 'sharp'
import { rejectionReason } from '@/domain/records/validate'
import { createAccount } from '@test/support/account'
import { aPhoto, comb, download, upload } from '@test/support/photos'
import { completion, neverAnswers, startVisionDouble } from '@test/support/providers'
import { anInspection, aSettings, anApiaryWithHives } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { startChore } from '../chores'
import { withStandIn } from '../standIn/environment'
import { chooseAnalyser } from './chooseAnalyser'
import { analysisWorker } from './worker'

let jpeg
let vision
let servers
beforeAll(async () => (jpeg = await (await comb(640, 480)).toBuffer()))
beforeEach(async () => {
  vision = await startVisionDouble()
  servers = []
})
afterEach(async () => {
  for (const server of servers.reverse()) await server.stop()
  await vision.stop()
})

async function start(environment = {}) {
  const server = await startTestServer(environment)
  servers.push(server)
  return server
}

/** Another server on the same database. */
const startBeside = ({ config }, environment = {}) =>
  start({ DATA_DIR: config.DATA_DIR, DATABASE_URL: config.DATABASE_URL, ...environment })

async function keeperWithPhotos({ url }, count = 1, locale = 'en') {
  const { apiary, hives } = anApiaryWithHives(1)
  const inspection = anInspection(hives[0])
  const photos = Array.from({ length: count }, () => aPhoto(inspection))
  const records = [aSettings({ locale }), apiary, ...hives, inspection, ...photos]
  return { account: await createAccount(url, records), photos, id: photos[0].id }
}

async function until(read, isReady) {
  for (;;) {
    const value = await read()
    if (isReady(value)) return value
    await delay(25)
  }
}

const outcomeOf = (account, id) =>
  until(
    async () => (await account.call('GET', `/photos/${id}/analysis`)).body,
    ({ state }) => state !== 'pending',
  )
const usedBy = async account => (await account.call('GET', '/sync')).body.usage.aiAnalyses

test('a repeated upload is stored once, upright and without tags, and analysed once', async () => {
  const server = await start()
  const { account, id, photos } = await keeperWithPhotos(server)
  const tagged = await (
    await comb(3000, 2000)
  )
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer()
  expect((await account.call('GET', '/photos/missing')).body.ids).toEqual([id])

  const replies = await Promise.all([1, 2, 3].map(() => upload(server.url, account, id, tagged)))
  expect(replies).toEqual(Array(3).fill({ status: 200, body: { remoteKey: id } }))
  expect(await outcomeOf(account, id)).toMatchObject({ state: 'done', findings: ['clear'] })
  await upload(server.url, account, id, jpeg)
  expect((await account.call('POST', `/photos/${id}/analysis`)).body.state).toBe('done')
  expect(await usedBy(account)).toBe(1)
  expect((await account.call('GET', '/photos/missing')).body.ids).toEqual([])

  const metadata = async path => sharp((await download(server.url, account, path)).bytes).metadata()
  const { width, height, exif } = await metadata(id)
  expect({ width, height, exif }).toEqual({ width: 1365, height: 2048, exif: undefined })
  expect((await metadata(`${id}?size=thumbnail`)).width).toBe(256)
  const [analysis] = await account.pull('analysis')
  expect(analysis).toMatchObject({ id, data: { hiveId: photos[0].data.hiveId, state: 'done' } })
  expect(rejectionReason(analysis)).toBeNull()
  expect(await account.pull('photo')).toEqual(photos)
})

test('only its owner reaches a photo, and only until it is deleted', async () => {
  const server = await start()
  const { account, id, photos } = await keeperWithPhotos(server)
  const stranger = await createAccount(server.url)
  await upload(server.url, account, id, jpeg)
  expect((await download(server.url, { token: 'none' }, id)).status).toBe(401)
  expect((await download(server.url, stranger, id)).status).toBe(404)
  expect((await stranger.call('GET', `/photos/${id}/analysis`)).status).toBe(404)
  expect((await upload(server.url, stranger, id, jpeg)).status).toBe(404)
  await stranger.push(photos)
  expect((await download(server.url, stranger, id)).status).toBe(404)

  const now = new Date().toISOString()
  await account.push([{ ...photos[0], updatedAt: now, deletedAt: now, writeId: 'deletion' }])
  expect((await download(server.url, account, id)).status).toBe(404)
})

test('what is not a whole photo file of bounded size is rejected', async () => {
  const server = await start()
  const { account, id } = await keeperWithPhotos(server)
  const vast = { width: 8000, height: 7000, channels: 3 as const, background: 'white' }
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('not a photo file'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    jpeg.subarray(0, jpeg.length / 2),
    await sharp({ create: vast }).jpeg().toBuffer(),
  ]) {
    expect((await upload(server.url, account, id, bytes)).body.code).toBe('not_a_picture')
  }
  expect((await upload(server.url, account, id, Buffer.alloc(13 << 20))).status).toBe(413)
  expect((await account.call('POST', '/photos', { id, file: 'text' })).status).toBe(400)
  expect((await outcomeOf(account, id)).state).toBe('refused')
  await upload(server.url, account, id, jpeg)
  expect((await outcomeOf(account, id)).state).toBe('done')
})

test('four workers give a free account ten analyses between them, and store the rest', async () => {
  // Held back until every upload is queued, so that the cap must hold when they finish.
  let release
  const released = new Promise(resolve => (release = resolve))
  vision.answer = request => released.then(() => vision.usual(request))
  const first = await start({ VISION_URL: vision.url })
  const { log } = first.app
  const others = [1, 2, 3].map(() =>
    startChore(analysisWorker(first.db, chooseAnalyser(first.environment), log), log),
  )
  const { account, photos } = await keeperWithPhotos(first, 17)
  const late = photos.pop()
  await Promise.all(photos.map(({ id }) => upload(first.url, account, id, jpeg)))
  others.forEach(worker => worker.wake())
  await until(
    () => vision.requests.length,
    count => count === 4,
  )
  release()

  const outcomes = await Promise.all(photos.map(({ id }) => outcomeOf(account, id)))
  await Promise.all(others.map(worker => worker.stop()))
  expect(outcomes.map(({ state }) => state).sort()).toEqual([
    ...Array(10).fill('done'),
    ...Array(6).fill('limited'),
  ])
  expect(await usedBy(account)).toBe(10)

  await upload(first.url, account, late.id, jpeg)
  expect((await download(first.url, account, late.id)).status).toBe(200)
  expect((await account.call('POST', `/photos/${late.id}/analysis`)).body.state).toBe('limited')
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  await account.call('POST', `/photos/${late.id}/analysis`)
  expect((await outcomeOf(account, late.id)).state).toBe('done')
  expect(await usedBy(account)).toBe(11)

  await first.db.updateTable('analyses').set({ counted_in: '2020-01' }).execute()
  expect(await usedBy(account)).toBe(0)
})

test('a photo deleted while it waits is not shown to the model, and not counted', async () => {
  let release
  const released = new Promise(resolve => (release = resolve))
  vision.answer = request => released.then(() => vision.usual(request))
  const server = await start({ VISION_URL: vision.url })
  const { account, photos } = await keeperWithPhotos(server, 3)
  for (const { id } of photos) await upload(server.url, account, id, jpeg)
  const now = new Date().toISOString()
  await account.push([{ ...photos[1], updatedAt: now, deletedAt: now, writeId: 'deletion' }])
  release()

  expect((await outcomeOf(account, photos[2].id)).state).toBe('done')
  expect(vision.requests).toHaveLength(2)
  expect(await usedBy(account)).toBe(2)
})

test('a vision model adds suggestions in the keeper’s language', async () => {
  vision.answer = () => completion('```json\n{"observations": [" Verdeckelte Brut. ", ""]}\n```')
  const settings = { VISION_URL: `${vision.url}/v1/`, VISION_MODEL: 'gemma3', VISION_KEY: 'key' }
  const server = await start(settings)
  const { account, id } = await keeperWithPhotos(server, 1, 'de')
  await upload(server.url, account, id, jpeg)
  expect(await outcomeOf(account, id)).toMatchObject({
    findings: ['clear'],
    suggestions: ['Verdeckelte Brut.'],
  })
  const [{ path, headers, body }] = vision.requests
  expect([path, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer key'])
  expect(body.model).toBe('gemma3')
  expect(body.response_format.json_schema.schema.required).toEqual(['observations'])
  expect(body.messages[0].content).toMatchObject([
    { text: expect.stringContaining('in German') },
    { image_url: { url: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) } },
  ])
})

test.each([
  ['an error', () => [503, { error: { code: 503, message: 'Loading model' } }]],
  ['prose', () => completion('I see bees.')],
  ['the wrong shape', () => completion('{"observations": [{"score": 5}]}')],
  ['nothing in time', neverAnswers],
])(
  'a model that gives %s leaves the quality findings, uncounted, for a retry',
  async (_name, answer) => {
    vision.answer = answer
    const server = await start({ VISION_URL: vision.url, VISION_TIMEOUT_MS: '3000' })
    const { account, id } = await keeperWithPhotos(server)
    await upload(server.url, account, id, jpeg)
    expect(await outcomeOf(account, id)).toMatchObject({ state: 'failed', findings: ['clear'] })
    expect(await usedBy(account)).toBe(0)
    vision.answer = vision.usual
    await account.call('POST', `/photos/${id}/analysis`)
    expect((await outcomeOf(account, id)).suggestions).toEqual(['Capped brood fills the centre.'])
  },
)

test('an analysis cut short by a shutdown is finished after the restart', async () => {
  vision.answer = neverAnswers
  const first = await start({ VISION_URL: vision.url })
  const { account, id } = await keeperWithPhotos(first)
  await upload(first.url, account, id, jpeg)
  await until(() => vision.requests.length, Boolean)
  await first.app.close()
  const second = await startBeside(first)
  const state = await until(
    async () =>
      JSON.parse(`${(await download(second.url, account, `${id}/analysis`)).bytes}`).state,
    state => state !== 'pending',
  )
  expect(state).toBe('done')
})

test.each([
  [1, 'done'],
  [3, 'failed'],
])('after %i crashes, an analysis whose lease has run out is %s', async (attempts, state) => {
  vision.answer = () => [500, {}]
  const server = await start({ VISION_URL: vision.url })
  const { account, id } = await keeperWithPhotos(server)
  await upload(server.url, account, id, jpeg)
  await outcomeOf(account, id)
  vision.answer = vision.usual
  await server.db.updateTable('analyses').set({ state: 'pending', attempts }).execute()
  await until(
    () => server.db.selectFrom('analyses').select('state').executeTakeFirst(),
    row => row.state !== 'pending',
  )
  expect((await outcomeOf(account, id)).state).toBe(state)
})

test('the stand-in marks its findings and week as samples, and dates no weather', async () => {
  const server = await start(withStandIn({ VISION_URL: vision.url }))
  const { account, id, photos } = await keeperWithPhotos(server)
  await upload(server.url, account, id, jpeg)
  expect(await outcomeOf(account, id)).toMatchObject({ state: 'done', sample: true })
  expect(vision.requests).toEqual([])
  const { body: week } = await account.call('GET', '/weather?lat=51&lon=0')
  expect([week.source, week.days.length]).toEqual(['sample', 7])
  const { body } = await account.call('GET', `/weather?lat=51&lon=0&at=${photos[0].updatedAt}`)
  expect(body.weather).toBeNull()
})
