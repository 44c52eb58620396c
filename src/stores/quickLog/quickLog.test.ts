import { anApiaryWithHives } from '@test/support/records'
import { liveOfType } from '@/domain/records/record'
import { Logbook } from '@/services/logbook/logbook'
import { countWaiting } from '@/services/logbook/logbookState'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { hivePartition } from '@/services/logbook/partitionNames'
import { recoverShot, takePhoto } from '@/services/device/camera'
import { addPhoto, answer, recoverPhoto } from './draftActions'
import { openQuickLog } from './quickLogStore'
import { enterRound } from './roundActions'
import { saveDraft, undoSave } from './saveActions'

jest.mock('@/services/device/camera', () => ({
  takePhoto: jest.fn(),
  recoverShot: jest.fn(),
  keepPhoto: async (_files, uri) => ({ id: uri, width: 4, height: 3 }),
}))

const { apiary, hives, records } = anApiaryWithHives(2)
const [first, second] = hives.map(({ id }) => id)
const ANSWERS = { queen: 'yes', temperament: 4, strength: 3 }
const noSpeech = () => ({})
const idle = () => new Promise(resolve => setImmediate(resolve))

/** A phone that keeps a copy of its storage after each write: every state that a kill can leave. */
async function startPhone(values = new Map()) {
  const memory = createMemoryStorage(values)
  const kills = []
  async function set(entries) {
    for (const entry of entries) {
      await memory.set([entry])
      kills.push(new Map(values))
    }
  }
  const logbook = await Logbook.open({ ...memory, set })
  const quickLog = await openQuickLog(logbook, { remove: async () => {} })
  const saved = async () => liveOfType(await logbook.read([hivePartition(first)]), 'inspection')
  return { logbook, quickLog, kills, saved }
}

async function atFirstHive() {
  const phone = await startPhone()
  await phone.logbook.sync.receive(records, '1')
  await enterRound(phone.quickLog, apiary.id)
  answer(phone.quickLog, first, ANSWERS)
  await idle()
  phone.kills.length = 0
  return phone
}

test('a kill at any write of Save, Undo and Save again leaves the record or its answers, never both', async () => {
  const { quickLog, kills } = await atFirstHive()
  const save = await saveDraft(quickLog, first, noSpeech)
  await idle()
  await undoSave(quickLog, save)
  await idle()
  await saveDraft(quickLog, first, noSpeech)
  await idle()

  const outcomes = new Set()
  for (const values of kills) {
    const restarted = await startPhone(values)
    const { drafts, round } = restarted.quickLog.state.getState()
    const { length } = await restarted.saved()
    expect([length, drafts[first]?.answers, round.current]).toEqual(
      length ? [1, undefined, second] : [0, ANSWERS, first],
    )
    outcomes.add(length)
  }
  expect(outcomes).toEqual(new Set([0, 1]))
})

test('a hive saved, undone and saved again is one record waiting, also after a restart', async () => {
  const { logbook, quickLog, kills } = await atFirstHive()
  await undoSave(quickLog, await saveDraft(quickLog, first, noSpeech))
  await saveDraft(quickLog, first, noSpeech)
  await idle()
  expect(countWaiting(logbook.state.getState())).toBe(1)
  const restarted = await startPhone(kills.at(-1))
  await restarted.logbook.sync.nextChunk(0)
  expect(countWaiting(restarted.logbook.state.getState())).toBe(1)
})

test('Save tapped three times makes one record', async () => {
  const { quickLog, saved } = await atFirstHive()
  await Promise.all([1, 2, 3].map(() => saveDraft(quickLog, first, noSpeech)))
  expect(await saved()).toHaveLength(1)
})

test('answers and picture come back when Android kills the app behind the camera', async () => {
  const { quickLog, kills } = await atFirstHive()
  takePhoto.mockReturnValue(new Promise(() => {}))
  void addPhoto(quickLog, first)
  await idle()

  const restarted = await startPhone(kills.at(-1))
  recoverShot.mockResolvedValue({ uri: 'picture' })
  await recoverPhoto(restarted.quickLog)
  expect(restarted.quickLog.state.getState().drafts[first]).toMatchObject({
    answers: ANSWERS,
    photo: { id: 'picture' },
  })
})
