import { randomUUID } from 'node:crypto'
import { createAccount } from '@test/support/account'
import { errorReply } from '@test/support/caller'
import { aPhoto, comb, upload } from '@test/support/photos'
import { anApiary, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { startTestServer, storedBytes } from '@test/support/server'
import { deletedRecord, editedRecord, restoredRecord } from '@/services/writes/recordWrites'
import { dropOldHeads } from '../sync/heads'

let server
beforeAll(async () => (server = await startTestServer({ STORAGE_LIMIT_MB: '1' })))
afterAll(() => server.stop())
afterEach(() => jest.restoreAllMocks())

const FULL = errorReply(507, 'storage_full')
const large = () => anApiary({ extra: 'x'.repeat(30_000) })
const send = (account, ...records) => account.call('POST', '/sync', { records })
const isFull = async account => (await account.call('GET', '/sync?limit=1')).body.isStorageFull

async function fill(account) {
  while (!(await isFull(account))) await account.push([large()])
}

async function expectTrueCount({ userId }) {
  const { counted, held } = await storedBytes(server.db, userId)
  expect(counted).toBe(held)
}

test('rewriting one record keeps only its newest versions', async () => {
  const first = large()
  const account = await createAccount(server.url)
  const writes = Array.from({ length: 200 }, (_, count) => ({
    ...first,
    updatedAt: daysAgo(200 - count),
    writeId: randomUUID(),
  }))
  for (const write of writes) await account.push([write])
  const { records, olderVersions } = (await account.call('GET', '/account/data')).body
  expect(records).toEqual(writes.slice(-1))
  const ids = versions => versions.map(({ writeId }) => writeId).sort()
  expect(ids(olderVersions)).toEqual(ids(writes.slice(-17, -1)))
  await expectTrueCount(account)
})

test('a full account takes nothing that adds to it, but still reads and deletes', async () => {
  const { hives, records } = anApiaryWithHives(2)
  const visit = anInspection(hives[0])
  const photo = aPhoto(visit)
  const account = await createAccount(server.url, [...records, visit, photo])
  await fill(account)

  expect(await send(account, anInspection(hives[0]))).toEqual(FULL)
  expect(await send(account, editedRecord(visit, { notes: 'More' }))).toEqual(FULL)
  expect(await upload(server.url, account, photo.id, await (await comb()).toBuffer())).toEqual(FULL)
  // A tombstone is no way to store more.
  expect(await send(account, { ...large(), deletedAt: daysAgo(0) })).toEqual(FULL)
  expect(await send(account, { ...large(), type: 'unknown', deletedAt: daysAgo(0) })).toEqual(FULL)
  // As after a lost reply.
  await account.push([visit])

  const deleted = deletedRecord(visit)
  await account.push([deleted, deletedRecord(editedRecord(hives[1], { name: 'Last edit' }))])
  expect(await account.pull('inspection')).toEqual([])
  expect(await send(account, restoredRecord(deleted))).toEqual(FULL)
  await expectTrueCount(account)
  await createAccount(server.url, [large()])
})

test('deleting a photo makes room, once Undo is past', async () => {
  const { hives, records } = anApiaryWithHives(1)
  const photos = [1, 2].map(() => aPhoto(anInspection(hives[0])))
  const account = await createAccount(server.url, [...records, ...photos])
  const file = await (await comb(600, 600)).toBuffer()
  for (const { id } of photos) await upload(server.url, account, id, file)
  await fill(account)
  await account.push([deletedRecord(photos[0])])
  expect(await isFull(account)).toBe(true)

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60_000)
  await account.push([large()])
  expect((await account.call('GET', '/photos/missing')).body.ids).toEqual([])
  await expectTrueCount(account)
})

test('a device whose head was dropped is told to start over', async () => {
  const account = await createAccount(server.url)
  const heads = []
  while (heads.length < 3) heads.push((await send(account, anApiary())).body.head)
  await dropOldHeads(server.db, account.userId, 2)
  const replies = await Promise.all(heads.map(head => account.call('GET', `/sync?seen=${head}`)))
  expect(replies.map(({ status }) => status)).toEqual([409, 200, 200])
})
