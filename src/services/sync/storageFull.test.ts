import { Device } from '@test/faults/device'
import { createAccount } from '@test/support/account'
import { anInspection, anApiaryWithHives } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { countWaiting } from '../logbook/logbookState'
import { deletedRecord, editedRecord, restoredRecord } from '../writes/recordWrites'

let server
beforeEach(async () => (server = await startTestServer()))
afterEach(() => server.stop())

const ids = records => records.map(({ id }) => id).sort()

test('in a full account saves wait, deletions pass them, and all goes up when there is room', async () => {
  const { hives, records } = anApiaryWithHives(1)
  const [deleted, undone, enlarged, elsewhere, added, fleeting] = Array.from({ length: 6 }, () =>
    anInspection(hives[0]),
  )
  const account = await createAccount(server.url, [
    ...records,
    deleted,
    undone,
    enlarged,
    elsewhere,
  ])
  const onServer = async () => ids(await account.pull('inspection'))
  const phone = new Device(server, account.token, 0)
  await phone.restart()
  await phone.sync()
  const state = () => phone.logbook.state.getState()

  server.config.STORAGE_LIMIT_MB = 0.001
  await account.push([deletedRecord(elsewhere)])
  const beforeUndo = deletedRecord(undone)
  const longer = editedRecord(enlarged, { notes: 'é'.repeat(2000) })
  for (const write of [
    ...[added, fleeting, deletedRecord(fleeting), longer, deletedRecord(longer)],
    ...[beforeUndo, restoredRecord(beforeUndo), deletedRecord(deleted)],
  ]) {
    await phone.logbook.save([write])
  }
  expect(await phone.sync()).toMatchObject({ isStorageFull: true, more: false })
  expect(await onServer()).toEqual(ids([undone, enlarged]))
  expect([countWaiting(state()), state().rejections.size]).toEqual([4, 0])
  expect((await phone.records()).find(({ id }) => id === elsewhere.id).deletedAt).not.toBeNull()

  // What waits costs no data until there is room.
  const payloads = []
  await phone.sync((request, pass) => payloads.push(request.payload) && pass(request))
  expect(payloads.filter(Boolean)).toEqual([])

  await phone.restart()
  await phone.sync()
  server.config.STORAGE_LIMIT_MB = 1
  while ((await phone.sync()).more);
  expect(await onServer()).toEqual(ids([undone, added]))
  expect([countWaiting(state()), state().rejections.size]).toEqual([0, 0])
})
