import {
  ANSWERS,
  apiary,
  atFirstHive,
  first,
  idle,
  noSpeech,
  second,
  startPhone,
} from '@test/support/quickLog'
import { countWaiting } from '@/services/logbook/logbookState'
import { recoverShot, takePhoto } from '@/services/device/camera'
import { addPhoto, recoverPhoto } from './draftActions'
import { saveDraft, undoSave } from './saveActions'

jest.mock('@/services/device/camera', () => ({
  takePhoto: jest.fn(),
  recoverShot: jest.fn(),
  keepPhoto: async (_files, uri) => ({ id: uri, width: 4, height: 3 }),
}))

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
    const { drafts, rounds } = restarted.quickLog.state.getState()
    const { length } = await restarted.saved()
    expect([length, drafts[first]?.answers, rounds[apiary.id].current]).toEqual(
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

test('answers and photo file come back when Android kills the app behind the camera', async () => {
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
