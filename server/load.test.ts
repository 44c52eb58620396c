import { createAccount } from '@test/support/account'
import { hardestJpeg, peakMegabytes, postParts, postPhoto, stall } from '@test/support/load'
import { aPhoto, comb } from '@test/support/photos'
import { anApiary, anApiaryWithHives, anInspection } from '@test/support/records'
import { createTestStore } from '@test/support/server'
import { buildCommand } from '@test/support/serverCommand'

// Each test has a server process of its own, with default settings.
let command, store, server
beforeAll(async () => (command = await buildCommand()))
beforeEach(async () => {
  store = await createTestStore()
  server = await command.serve(store.settings)
})
afterEach(async () => {
  await command.stopServers()
  await store.remove()
})
afterAll(() => command.remove())

const OK = { status: 200 }
const BUSY = { status: 503, code: 'busy', retryAfter: '5' }
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)))
const pushText = (account, text) =>
  postParts(`${server.url}/sync`, account, 'application/json', text)

const largestPush = () =>
  Buffer.from(
    JSON.stringify({
      records: Array.from({ length: 200 }, () => anApiary({ extra: 'x'.repeat(32_000) })),
    }),
  )

const largestFile = async () => Buffer.concat([await (await comb()).toBuffer()], 12_000_000)

async function photographer() {
  const { hives, records } = anApiaryWithHives(1)
  const photo = aPhoto(anInspection(hives[0]))
  const account = await createAccount(server.url, [...records, photo])
  return { ...account, send: file => postPhoto(server.url, account, photo.id, file) }
}

function expectPeakUnder(megabytes) {
  if (process.platform === 'linux') expect(peakMegabytes(server.pid)).toBeLessThan(megabytes)
}

function expectTakenOrBusy(replies) {
  expect(replies).toContainEqual(OK)
  for (const reply of replies) expect([OK, BUSY]).toContainEqual(reply)
}

test('ten bodies of 6 MB of brackets at once are rejected in little memory', async () => {
  const accounts = await times(10, () => createAccount(server.url))
  const brackets = Buffer.from('['.repeat(3_000_000) + ']'.repeat(3_000_000))
  const codes = (await times(10, n => pushText(accounts[n], brackets))).map(({ code }) => code)
  expect(new Set([...codes, 'busy'])).toEqual(new Set(['invalid_request', 'busy']))
  expectPeakUnder(350)
})

test('100 uploads of 12 MB at once are taken or told to retry', async () => {
  const [accounts, file] = await Promise.all([times(10, photographer), largestFile()])
  expectTakenOrBusy(await times(100, n => accounts[n % 10].send(file)))
  expect(await accounts[0].send(file)).toEqual(OK)
  expectPeakUnder(600)
})

test('50 of the largest pushes at once are taken or told to retry', async () => {
  const accounts = await times(10, () => createAccount(server.url))
  const text = largestPush()
  expectTakenOrBusy(await times(50, n => pushText(accounts[n % 10], text)))
  expectPeakUnder(600)
})

test('six progressive JPEGs of 52 megapixels take turns', async () => {
  const [account, file] = await Promise.all([photographer(), hardestJpeg()])
  expect(await times(6, () => account.send(file))).toEqual(Array(6).fill(OK))
  expectPeakUnder(600)
})

test('such files of 12 MB each, from six accounts, are taken or told to retry', async () => {
  const file = Buffer.concat([await hardestJpeg()], 12_000_000)
  const accounts = []
  while (accounts.length < 6) accounts.push(await photographer())
  expectTakenOrBusy(await times(6, n => accounts[n].send(file)))
  expectPeakUnder(600)
})

test.each(['/sync', '/photos'])(
  'stalled requests to %s hold up no other account, and free their room when they end',
  async path => {
    const [ann, bob] = await times(2, photographer)
    const body = path === '/sync' ? largestPush() : await largestFile()
    const send = account => (path === '/sync' ? pushText(account, body) : account.send(body))
    const stalled = await times(8, () => stall(server.url, ann, path, body.length))
    expect(await send(bob)).toEqual(OK)
    expect(await send(ann)).toEqual(BUSY)
    await ann.push([anApiary()])
    stalled.forEach(sending => sending.destroy())
    expect(await send(bob)).toEqual(OK)
    expect(await send(ann)).toEqual(OK)
  },
)

test('SIGTERM ends the server although a push has stalled', async () => {
  await stall(server.url, await createAccount(server.url), '/sync', 1000)
  // At its deadline of 25 s the server would exit with 1.
  expect((await server.stop()).status).toBe(0)
})
