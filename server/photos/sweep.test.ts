import { randomUUID } from 'node:crypto'
import { setTimeout as delay } from 'node:timers/promises'
import { createAccount } from '@test/support/account'
import { aPhoto, comb, download, upload } from '@test/support/photos'
import { anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { sweepDeletedPhotos } from './sweep'

let jpeg, server, ann, apiary, hive, photo
beforeAll(async () => (jpeg = await (await comb(160, 120)).toBuffer()))
beforeEach(async () => {
  server = await startTestServer()
  const made = anApiaryWithHives(1)
  apiary = made.apiary
  hive = made.hives[0]
  photo = { ...aPhoto(anInspection(hive)), updatedAt: daysAgo(400) }
  ann = await createAccount(server.url, [...made.records, photo])
  await upload(server.url, ann, photo.id, jpeg)
})
afterEach(() => server.stop())

const rewritten = (of, age) => ({ ...of, updatedAt: daysAgo(age), writeId: randomUUID() })
const deleted = (of, age = -1) => ({ ...rewritten(of, age), deletedAt: daysAgo(age) })
const sweep = () => sweepDeletedPhotos(server.db, new AbortController().signal)
const stored = () => server.db.selectFrom('pictures').select(['user_id', 'photo_id']).execute()

const passDays = days =>
  server.db
    .updateTable('records')
    .set(eb => ({ stamp: eb('stamp', '-', days * 86_400e6) }))
    .execute()

test('a photo file goes 30 days after the server hears of its deletion, whatever the phone’s clock', async () => {
  const bob = await createAccount(server.url, [photo])
  await upload(server.url, bob, photo.id, jpeg)
  await ann.push([deleted(photo, 365)])
  await passDays(29)
  await sweep()
  expect(await stored()).toHaveLength(2)
  await passDays(2)
  await sweep()
  expect(await stored()).toEqual([{ user_id: bob.userId, photo_id: photo.id }])
})

test('a photo that comes back in time keeps its photo file', async () => {
  await ann.push([deleted(photo)])
  await passDays(29)
  await ann.push([rewritten(photo, -2)])
  await passDays(100)
  await sweep()
  expect((await download(server.url, ann, photo.id)).status).toBe(200)
})

test('a deleted hive and apiary keep their photo files, since they can be restored', async () => {
  await ann.push([deleted(hive), deleted(apiary)])
  await passDays(400)
  await sweep()
  expect((await download(server.url, ann, photo.id)).status).toBe(200)
})

test('a photo that comes back after the sweep is asked for again', async () => {
  await ann.push([deleted(photo)])
  await passDays(31)
  await sweep()
  expect((await ann.call('GET', '/photos/missing')).body.ids).toEqual([])
  await ann.push([rewritten(photo, -2)])
  expect((await ann.call('GET', '/photos/missing')).body.ids).toEqual([photo.id])
  await upload(server.url, ann, photo.id, jpeg)
  expect((await download(server.url, ann, photo.id)).status).toBe(200)
})

test('a server sweeps when it starts, through more than one page', async () => {
  const photos = Array.from({ length: 520 }, () => aPhoto(anInspection(hive)))
  const bytes = { picture: jpeg, thumbnail: jpeg }
  await ann.push(photos)
  await server.db
    .insertInto('pictures')
    .values(photos.map(({ id }) => ({ user_id: ann.userId, photo_id: id, ...bytes })))
    .execute()
  const last = await server.db
    .selectFrom('pictures')
    .select('photo_id')
    .orderBy('photo_id', 'desc')
    .executeTakeFirst()
  await ann.push([deleted({ ...photo, id: last.photo_id })])
  await passDays(31)

  const { DATA_DIR, DATABASE_URL } = server.config
  const second = await startTestServer({ DATA_DIR, DATABASE_URL })
  while ((await stored()).length > photos.length) await delay(25)
  await second.stop()
  expect((await stored()).map(({ photo_id }) => photo_id)).not.toContain(last.photo_id)
})
