import { hiveEditSchema, typedHive } from '@/domain/hives/hiveForm'
import { findLiveHive, hivesForListing } from '@/domain/hives/hiveIndex'
import { hivesRestoredWith, restorableRecords } from '@/domain/hives/restorable'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { syncStateOf, toWire } from '@/services/logbook/logbookState'
import { deletedApiary } from '@/services/writes/apiaryDeletion'
import {
  deletedRecord,
  editedRecord,
  restoredRecord,
  sharedRecord,
} from '@/services/writes/recordWrites'
import { rewordedTask, toggledTask } from '@/services/writes/winterWrites'
import { backUp } from './faults/backups'
import { Device } from './faults/device'
import { createAccount } from './support/account'
import { aHive, anApiaryWithHives, anInspection, daysAgo } from './support/records'
import { startTestServer } from './support/server'

let server, account, a, b, apiary, hive, inspection

async function newPhone() {
  const phone = new Device(server, account.token, 0)
  await phone.restart()
  return phone
}

beforeEach(async () => {
  server = await startTestServer()
  const made = anApiaryWithHives(2)
  ;[apiary, hive] = [made.apiary, made.hives[0]]
  inspection = anInspection(hive)
  account = await createAccount(server.url, [...made.records, inspection])
  ;[a, b] = [await newPhone(), await newPhone()]
  await syncBoth()
})
afterEach(() => server.stop())

async function syncBoth(first = a, second = b) {
  for (const phone of [first, second, first]) await phone.sync()
}
const stateOf = phone => phone.logbook.state.getState()
const indexOf = phone => hiveIndexOf(stateOf(phone))
const heldBy = async (phone, { id }) => (await phone.records()).find(record => record.id === id)
const save = (phone, ...records) => phone.logbook.save(records)
const edit = async (phone, record, changes) =>
  save(phone, editedRecord(await heldBy(phone, record), changes))
const namesOn = phone => hivesForListing(indexOf(phone), apiary.id).map(({ data }) => data.name)

async function agreed(record) {
  const held = toWire(await heldBy(a, record))
  expect(toWire(await heldBy(b, record))).toEqual(held)
  return held
}

const QUEENLESS = { queenStatus: 'queenless', miteCount: 15, sampleBees: 300 }

test.each(['earlier', 'later'])('both edits stand when the %s one syncs first', async first => {
  await edit(a, inspection, QUEENLESS)
  await edit(a, hive, { queenYear: 2025, status: 'dead' })
  await edit(a, apiary, { notes: 'Shut the gate' })
  await edit(b, inspection, { notes: 'Calm' })
  await edit(b, hive, { type: 'Dadant' })
  await edit(b, apiary, { lat: 52, lon: 1 })
  await (first === 'earlier' ? syncBoth(a, b) : syncBoth(b, a))
  expect((await agreed(inspection)).data).toMatchObject({ ...QUEENLESS, notes: 'Calm' })
  expect((await agreed(hive)).data).toMatchObject({
    queenYear: 2025,
    status: 'dead',
    type: 'Dadant',
  })
  expect((await agreed(apiary)).data).toMatchObject({ notes: 'Shut the gate', lat: 52, lon: 1 })
  expect(syncStateOf(stateOf(a), await heldBy(a, inspection))).toBe('synced')
})

test('of two edits to one field, the server keeps the one that gave way', async () => {
  await edit(a, inspection, { notes: 'From A', strength: 5 })
  await edit(b, inspection, { notes: 'From B', temperament: 1 })
  await syncBoth(b, a)
  const { data } = await agreed(inspection)
  const { olderVersions } = (await account.call('GET', '/account/data')).body
  expect(data).toMatchObject({ strength: 5, temperament: 1 })
  expect(olderVersions.map(it => it.data.notes).sort()).toEqual(['', 'From A', 'From B'])
})

test('a restored server gets the merged record back', async () => {
  const restore = await backUp(server)
  await edit(a, inspection, QUEENLESS)
  await a.sync()
  await restore()
  await edit(b, inspection, { notes: 'Calm' })
  await syncBoth(b, a)
  expect((await agreed(inspection)).data).toMatchObject({ ...QUEENLESS, notes: 'Calm' })
})

test('an edit stays waiting, or rejected, when a later one from elsewhere is merged into it', async () => {
  const valid = editedRecord(inspection, { temperament: 1 })
  await save(a, { ...valid, data: { ...valid.data, temperament: 9 } })
  await edit(b, inspection, { notes: 'Calm' })
  await b.sync()
  const { cursor } = a.logbook.sync.checkpoint
  await a.logbook.sync.receive([toWire(await heldBy(b, inspection))], cursor)
  expect(syncStateOf(stateOf(a), await heldBy(a, inspection))).toBe('local')
  await a.sync()
  expect(syncStateOf(stateOf(a), await heldBy(a, inspection))).toBe('error')

  await edit(a, inspection, { temperament: 2 })
  await syncBoth()
  expect((await agreed(inspection)).data).toMatchObject({ temperament: 2, notes: 'Calm' })
  expect(stateOf(a).rejections.size).toBe(0)
})

test('deleting a rejected edit undoes that edit and no other', async () => {
  await edit(b, inspection, { notes: 'Calm' })
  const valid = editedRecord(inspection, { temperament: 1, storesKg: 5 })
  await save(a, { ...valid, data: { ...valid.data, temperament: 9 } })
  await a.sync()
  await save(a, deletedRecord(await heldBy(a, inspection)))
  await syncBoth()
  const { data, deletedAt } = await agreed(inspection)
  expect([data, deletedAt]).toEqual([{ ...inspection.data, notes: 'Calm' }, expect.any(String)])
  expect(stateOf(a).rejections.size).toBe(0)
})

test('an edit that would make the merged record too large is rejected', async () => {
  await edit(a, inspection, { sketch: 'x'.repeat(20_000) })
  await edit(b, inspection, { sound: 'x'.repeat(20_000) })
  await syncBoth()
  expect([...stateOf(b).rejections.values()]).toMatchObject([{ reason: 'too_large' }])
})

test('a hive deleted here and edited there is deleted, and restorable with the edit', async () => {
  await save(a, deletedRecord(hive))
  await edit(b, hive, { queenYear: 2025 })
  await syncBoth()
  expect([namesOn(a), namesOn(b)]).toEqual([['Hive 2'], ['Hive 2']])
  await save(a, restoredRecord(restorableRecords(indexOf(a))[0]))
  await syncBoth()
  expect(findLiveHive(indexOf(b), hive.id).data.queenYear).toBe(2025)
})

test('a deleted apiary is listed while it holds a hive that the deleting phone had not seen', async () => {
  const added = aHive(apiary, { name: 'Swarm' })
  await save(b, added)
  await save(a, deletedApiary(indexOf(a), apiary))
  expect(indexOf(a).apiaries).toEqual([])
  await syncBoth()
  expect([namesOn(a), namesOn(b)]).toEqual([['Swarm'], ['Swarm']])
  expect(indexOf(a).apiaries).toMatchObject([{ id: apiary.id }])
  expect(findLiveHive(indexOf(a), hive.id)).toBeUndefined()
  expect(hivesRestoredWith(indexOf(a), restorableRecords(indexOf(a))[0])).toBe(2)

  await save(a, deletedApiary(indexOf(a), indexOf(a).apiaries[0]))
  expect(indexOf(a).apiaries).toEqual([])
  await save(a, restoredRecord(restorableRecords(indexOf(a))[0]))
  expect(namesOn(a)).toEqual(['Hive 1', 'Hive 2', 'Swarm'])
})

test('an apiary deleted by the first release keeps all its hives deleted', async () => {
  const deletedAt = daysAgo(0)
  await account.push([{ ...apiary, updatedAt: deletedAt, writeId: 'deletion', deletedAt }])
  await a.sync()
  expect([indexOf(a).apiaries, findLiveHive(indexOf(a), hive.id)]).toEqual([[], undefined])
})

test('a setting changed before the first sync changes nothing else', async () => {
  const own = { keeperName: 'Ann', keeperAddress: 'Mill Lane', hemisphere: 'S' }
  await edit(a, { id: 'settings' }, own)
  b = await newPhone()
  const defaults = { locale: 'de', units: 'metric', hemisphere: 'auto' } as const
  await save(b, sharedRecord('settings', 'settings', defaults, { units: 'imperial' }))
  await syncBoth()
  expect((await agreed({ id: 'settings' })).data).toEqual({
    ...own,
    locale: 'en',
    units: 'imperial',
  })
})

test('a standard winter task that is reworded here and first ticked there keeps both', async () => {
  const task = { id: `${apiary.id}:mice`, label: 'Mouse guards', done: false }
  const checklist = { apiaryId: apiary.id, season: 2026 }
  await save(a, rewordedTask(task, checklist, 'Narrow the entrances'))
  await save(b, toggledTask(task, checklist))
  await syncBoth()
  expect((await agreed(task)).data).toMatchObject({ label: 'Narrow the entrances', done: true })
})

test('two hives added under one name are told apart, and both can be edited', async () => {
  const first = { ...aHive(apiary, { name: 'Hive 4' }), updatedAt: daysAgo(1) }
  const second = aHive(apiary, { name: 'hive 4' })
  await save(a, first)
  await save(b, second)
  await syncBoth()
  for (const { id } of [second, first]) {
    const shown = findLiveHive(indexOf(a), id)
    const typed = { ...typedHive(shown.data), type: 'Nucleus' }
    await save(a, editedRecord(shown, hiveEditSchema(indexOf(a), id).parse(typed)))
  }
  await syncBoth()
  for (const phone of [a, b]) expect(namesOn(phone).slice(2)).toEqual(['Hive 4', 'hive 4 (2)'])
  expect((await agreed(second)).data).toEqual({ ...second.data, type: 'Nucleus' })
})

test('a restored hive leaves its name with the hive that took it meanwhile', async () => {
  const successor = aHive(apiary)
  await save(a, deletedRecord(hive), successor)
  await a.sync()
  await save(a, restoredRecord(await heldBy(a, hive)))
  const nameOf = ({ id }) => findLiveHive(indexOf(a), id).data.name
  expect([successor, hive].map(nameOf)).toEqual(['Hive 1', 'Hive 1 (2)'])
})

test('nothing counts as all synced until a restored server has been sent what it lost', async () => {
  const restore = await backUp(server)
  await edit(a, hive, { type: 'Dadant' })
  await a.sync()
  await restore()
  const cutOff = (request, pass) =>
    request.payload ? Promise.reject(new Error('No signal')) : pass(request)
  await a.sync(cutOff).catch(String)
  expect([stateOf(a).waiting.size, stateOf(a).isResending]).toEqual([0, true])
  await a.sync()
  expect(stateOf(a).isResending).toBe(false)
})

test('a rejected edit of what another device deleted leaves no error and no difference', async () => {
  await save(a, deletedRecord(await heldBy(a, inspection)))
  await a.sync()
  const edited = editedRecord(await heldBy(b, inspection), { temperament: 1 })
  await save(b, { ...edited, data: { ...edited.data, temperament: 9 } })
  await syncBoth(b, a)
  await syncBoth(b, a)
  expect(stateOf(b).rejections.size).toBe(0)
  expect(await agreed(inspection)).toMatchObject({
    deletedAt: expect.any(String),
    data: inspection.data,
  })
})
