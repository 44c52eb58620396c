import { Device } from '@test/faults/device'
import { createAccount } from '@test/support/account'
import { aHive, anApiaryWithHives, anInspection, daysAgo, record } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { errorLogText } from '../diagnostics/errorLog'
import { countWaiting, syncStateOf } from './logbookState'
import { hivePartition } from './partitionNames'

let server, account, phone, hive, synced, unsent, rejected

const state = () => phone.logbook.state.getState()
const ids = records => records.map(({ id }) => id).sort()
const keyOf = kind => (kind === 'history' ? `${hivePartition(hive.id)}/0` : kind)

async function syncWhole() {
  while ((await phone.sync()).more);
}

beforeAll(async () => (server = await startTestServer({ DATABASE_URL: ':memory:' })))
afterAll(() => server.stop())

beforeEach(async () => {
  const { records, apiary, hives } = anApiaryWithHives(4)
  hive = hives[0]
  const visits = [9, 8, 7].map(days => anInspection(hive, { at: daysAgo(days), miteCount: days }))
  const badge = record('badge', { code: 'first', earnedAt: daysAgo(9) })
  synced = [...records, ...visits, badge]
  account = await createAccount(server.url, synced)
  phone = new Device(server, account.token, 0)
  await phone.restart()
  rejected = anInspection(hive, { at: daysAgo(6), temperament: 9 })
  await phone.sync()
  await phone.logbook.save([rejected])
  await phone.sync()
  unsent = [anInspection(hive, { queenStatus: 'queenless' }), aHive(apiary, { name: 'Swarm' })]
  await phone.logbook.save(unsent)
})

const KINDS = ['meta', 'core/0', 'sum/0', 'history', 'type/badge/0', 'op/2-2', 'rejected/0']
const DAMAGES = {
  'cut short': text => text.slice(0, text.length / 2),
  emptied: () => '',
  'of the wrong shape': () => '[null]',
}

function damage(kind, how = DAMAGES['cut short']) {
  const text = how(phone.values.get(keyOf(kind)))
  phone.values.set(keyOf(kind), text)
  return text
}

async function expectWhole(summary) {
  const held = await phone.records()
  expect(ids(held)).toEqual(ids([...synced, ...unsent, rejected]))
  expect(held.filter(it => syncStateOf(state(), it) !== 'synced')).toMatchObject([rejected])
  expect(state().summaries.get(hive.id)).toEqual(summary)
  expect([countWaiting(state()), state().stuck, state().isComplete]).toEqual([0, 0, true])
  const onServer = [...(await account.pull('inspection')), ...(await account.pull('hive'))]
  expect(onServer).toEqual(expect.arrayContaining(unsent))
}

describe.each(KINDS)('%s', kind => {
  test.each(Object.keys(DAMAGES))('%s is set aside and repaired, with nothing lost', async how => {
    const summary = state().summaries.get(hive.id)
    const text = damage(kind, DAMAGES[how])
    expect(await phone.restart()).toBe(true)
    await phone.records()
    // Still with no signal: all that only this device has is there.
    expect(ids(await phone.records())).toEqual(expect.arrayContaining(ids([...unsent, rejected])))
    expect(state().stuck).toBe(0)

    await syncWhole()
    await phone.restart()
    await expectWhole(summary)
    expect(phone.values.get(`damaged/${keyOf(kind)}.txt`)).toBe(text)
    expect(errorLogText()).toContain(`${keyOf(kind)} is damaged`)
    expect(state().repair).toEqual({ partitions: [], hasLoss: false })
    await phone.logbook.dismissRepair()
    await phone.restart()
    expect(state().repair).toBeNull()
  })

  test('is repaired wherever a kill interrupts that', async () => {
    const summary = state().summaries.get(hive.id)
    damage(kind)
    const damaged = new Map(phone.values)
    for (let after = 0; !phone.fault; after++) {
      phone.values = new Map(damaged)
      phone.fault = { kind: 'kill', after }
      if (await phone.restart()) await phone.records().then(syncWhole).catch(String)
      const { fault } = phone
      phone.fault = null
      await phone.restart()
      await phone.records()
      await syncWhole()
      await expectWhole(summary)
      phone.fault = fault
    }
  })
})

test('a page that was on its way when damage was found does not end the repair', async () => {
  const summary = state().summaries.get(hive.id)
  const page = await phone.sync(async (request, pass) => {
    if (request.method === 'GET' && damage('history')) await phone.records()
    return pass(request)
  })
  expect(page.more).toBe(true)
  expect(state().repair.partitions).toEqual([hivePartition(hive.id)])
  await syncWhole()
  await expectWhole(summary)
})

test('with no signal, the hives before the cut can still be logged', async () => {
  damage('core/0', text => text.slice(0, text.indexOf('Swarm') - 300))
  await phone.restart()
  expect(state().partitions.core.filter(({ type }) => type === 'hive')).toHaveLength(4)
  expect(state()).toMatchObject({ isComplete: false, repair: { partitions: ['core'] } })
})

test('a save that is damaged in both its places is reported, and its whole records sent', async () => {
  damage('op/2-2', text => text.slice(0, -40))
  damage('core/0')
  await phone.restart()
  await syncWhole()
  expect([state().repair.hasLoss, countWaiting(state())]).toEqual([true, 0])
  expect(await account.pull('inspection')).toContainEqual(unsent[0])
})
