import assert from 'node:assert/strict'
import fc from 'fast-check'
import { createAccount } from '../support/account'
import { startTestServer } from '../support/server'
import { backUp } from './backups'
import { damageValue } from './damage'
import { Device } from './device'
import { isSpoilt, Keeper } from './keeper'
import { NETWORK_FAULTS } from './network'
import {
  assertAgree,
  assertNothingAhead,
  assertQueueDrained,
  assertSummariesCurrent,
  assertValuesStand,
} from './promises'
import { histories } from './steps'

/** Faults make steps fail. Only a broken promise ends the history. */
function expected(error) {
  if (error?.code === 'ERR_ASSERTION') throw error
}

async function restart(device, keeper) {
  const isSound = () => !device.fault || device.fault.kind === 'kill'
  const wasSound = isSound()
  while (!(await device.restart()));
  if (!wasSound) return
  // Before any sync could make up for a loss.
  const held = await device.records().catch(() => null)
  const undamaged = device.confirmed.filter(({ wasDamaged }) => !wasDamaged)
  // Until the server has answered, a fast clock's writes count as dated.
  if (!device.life.over)
    assertValuesStand(held, undamaged, { ...keeper, now: Infinity }, 'its own phone')
}

function sync(device, keeper, { fault, atRequest, inFlight }) {
  let requests = 0
  return device.sync(async (request, pass) => {
    const index = requests++
    if (inFlight && index === 0) await keeper.save(device, inFlight).catch(expected)
    return fault && index === atRequest ? NETWORK_FAULTS[fault](request, pass) : pass(request)
  })
}

/** Twice round, so that what the last phone sends reaches the first. */
async function syncAll(devices) {
  for (const device of [...devices, ...devices]) {
    const page = await device.sync().catch(() => null)
    assert(page, 'Syncing fails on a good connection')
  }
}

async function settleAndCheck(server, devices, keeper) {
  for (const device of devices) {
    device.fault = null
    // Damage is found when its value is next read.
    if (device.life.over || device.damaged) await restart(device, keeper)
  }
  await syncAll(devices)
  for (const device of devices) {
    const held = await device.records()
    assertQueueDrained(device, held)
    for (const record of held.filter(isSpoilt)) await keeper.correct(device, record)
  }
  await syncAll(devices)

  const rows = await server.db.selectFrom('records').select('body').execute()
  const onServer = rows.map(({ body }) => JSON.parse(body))
  assertNothingAhead(onServer, keeper)
  for (const device of devices) {
    // A save is gone for good only if its phone and the server have both lost it.
    const owed = device.confirmed.filter(it => !(it.restsOnServer && keeper.hasServerLostData))
    assertValuesStand(onServer, owed, keeper, 'the server')
    await device.restart()
    const held = await device.records()
    assertAgree(held, onServer)
    assertQueueDrained(device, held)
    assertSummariesCurrent(device, held)
  }
}

async function play({ clockOffsets, steps }, server, token, restoreEmpty) {
  await restoreEmpty()
  let restore = restoreEmpty
  const keeper = new Keeper()
  Date.now = () => keeper.now
  const devices = clockOffsets.map(offset => new Device(server, token, offset))
  for (const device of devices) await device.restart()

  for (const step of steps) {
    const device = devices[step.device]
    if (step.kind === 'restart' || device?.life.over) await restart(device, keeper)
    if (step.kind === 'save') await keeper.save(device, step.save).catch(expected)
    if (step.kind === 'sync') await sync(device, keeper, step).catch(expected)
    if (step.kind === 'storageFault') device.fault = { kind: step.fault, after: step.after }
    if (step.kind === 'damage') await damageValue(device, step)
    if (step.kind === 'backUp') restore = await backUp(server)
    if (step.kind === 'restore') await restore().then(() => keeper.noteRestore(devices))
  }
  await settleAndCheck(server, devices, keeper)
}

/** Plays seeded histories on three phones and the real server. Gives fast-check's run details. */
export async function simulate(parameters) {
  const server = await startTestServer({ DATABASE_URL: ':memory:' })
  const { now } = Date
  try {
    const { token } = await createAccount(server.url)
    const restoreEmpty = await backUp(server)
    const property = fc.asyncProperty(histories, it => play(it, server, token, restoreEmpty))
    return await fc.check(property, parameters)
  } finally {
    Date.now = now
    await server.stop()
  }
}
