import fc from 'fast-check'
import { idle, startPhone } from '@test/support/quickLog'
import { anApiaryWithHives } from '@test/support/records'
import { liveOfType } from '@/domain/records/record'
import { createSpeech } from '@/domain/speech/speech'
import { SETTLING_MS } from '@/domain/speech/transcript'
import en from '@/locales/speech/en'
import { hivePartition } from '@/services/logbook/partitionNames'
import { Dictation, hiveOnScreen, notesOf } from './dictation'
import { answer } from './draftActions'
import { offeredUndo } from './quickLogState'
import { enterRound } from './roundActions'
import { undoSave } from './saveActions'

jest.mock('@/services/device/camera', () => ({}))
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] })

const speech = createSpeech(en)
const { apiary, hives, records } = anApiaryWithHives(6)
const ids = hives.map(({ id }) => id)

/** Opens the notes field. */
function listen(phone) {
  const { quickLog, logbook } = phone
  const outcomes = []
  const dictation = new Dictation(quickLog, speech, hiveOnScreen(quickLog), ({ kind }) =>
    outcomes.push(kind),
  )
  let text = notesOf(quickLog, hiveOnScreen(quickLog))
  async function pass(ms) {
    await jest.advanceTimersByTimeAsync(ms)
    await idle()
  }
  function show(whole) {
    dictation.hear((text = whole))
    return pass(50)
  }
  return {
    ...phone,
    outcomes,
    dictation,
    show,
    pause: () => pass(SETTLING_MS + 500),
    async say(words) {
      for (const word of words.split(' ')) await show(`${text} ${word}`)
    },
    at: () => ids.indexOf(hiveOnScreen(quickLog)) + 1,
    async visits(type = 'inspection') {
      await pass(SETTLING_MS + 500)
      const histories = await Promise.all(ids.map(id => logbook.read([hivePartition(id)])))
      return histories.map(history => liveOfType(history, type).map(({ data }) => data))
    },
  }
}

async function startRound() {
  const phone = await startPhone()
  const receiving = phone.logbook.sync.receive(records, '1')
  await jest.advanceTimersByTimeAsync(100)
  await receiving
  await enterRound(phone.quickLog, apiary.id)
  await phone.quickLog.change({ screen: { apiaryId: apiary.id } })
  return listen(phone)
}

test('a command waits for a pause or three more words, and one that is rewritten away does nothing', async () => {
  const phone = await startRound()
  await phone.show('strength 3 skip hive')
  await phone.show('strength 3 skip hive beetle')
  await phone.show('strength 3 six hive beetles')
  await phone.pause()
  await phone.say('save hive queen seen')
  expect(phone.at()).toBe(1)
  await phone.say('calm')
  expect(phone.at()).toBe(2)
  await phone.say('go to hive')
  await phone.pause()
  await phone.say('five')
  await phone.pause()
  expect([phone.outcomes, phone.at()]).toEqual([['saved', 'wentTo'], 5])
  expect(notesOf(phone.quickLog, ids[1])).toBe('queen seen calm')
})

test('a spoken save keeps blanks, and work alone, without a touch', async () => {
  const phone = await startRound()
  await phone.say('swarm cells and 15 mites strength 4 save hive fed them save hive')
  const [[first], second] = await phone.visits()
  expect(first).toMatchObject({ swarmCells: true, miteCount: 15, strength: 4 })
  expect([first.temperament ?? null, second, phone.at()]).toEqual([null, [], 3])
  expect((await phone.visits('action'))[1].map(({ kind }) => kind)).toContain('fed')
})

test('"undo that" takes back the last command, and what is said then corrects the hive', async () => {
  const phone = await startRound()
  await phone.say('queen seen strength 2 save hive undo that queen not seen save hive')
  await phone.say('skip hive undo that strength 5 save hive')
  expect((await phone.visits()).slice(0, 3)).toMatchObject([
    [{ queenStatus: 'not_seen', strength: 2, notes: 'queen seen strength 2\nqueen not seen' }],
    [{ strength: 5 }],
    [],
  ])
})

test('after a tap on Undo, the words so far stay with the hive that it left', async () => {
  const phone = await startRound()
  await phone.say('strength 2 save hive eggs and larvae')
  const undoing = undoSave(phone.quickLog, offeredUndo(phone.state()))
  await phone.pause()
  await undoing
  await phone.say('calm')
  expect(ids.slice(0, 2).map(id => notesOf(phone.quickLog, id))).toEqual([
    'strength 2\ncalm',
    'eggs and larvae',
  ])
})

test('speech changes no tapped answer, and a dropped fact comes back only as a new answer', async () => {
  const phone = await startRound()
  answer(phone.quickLog, ids[0], { queen: 'yes', temperament: 2 })
  await phone.say('queenless temperament 5 weak swarm cells')
  answer(phone.quickLog, ids[0], { strength: null, swarmCells: null })
  await phone.show('queenless temperament 5')
  await phone.say('weak swarm cells strength 3 save hive')
  const [[saved]] = await phone.visits()
  expect(saved).toMatchObject({ queenStatus: 'seen', temperament: 2, strength: 3 })
  expect(saved.swarmCells ?? null).toBeNull()
})

test('the limit of 4,000 characters is for each hive', async () => {
  const phone = await startRound()
  const [fits, tooLong] = [800, 801].map(count => 'buzz '.repeat(count).trim())
  await phone.show([fits, fits, tooLong, ''].join(' save hive '))
  await phone.pause()
  expect(phone.outcomes).toEqual(['saved', 'saved', 'notSaved'])
  expect(notesOf(phone.quickLog, ids[2])).toBe(tooLong)
})

test('after a save that fails, the next words go to the next hive, and the draft is kept', async () => {
  const phone = await startRound()
  await phone.say('save hive 400 mites in 300 bees save hive strength 5 save hive')
  expect((await phone.visits()).slice(0, 3)).toMatchObject([[], [], [{ notes: 'strength 5' }]])
  expect(phone.outcomes).toEqual(['notSaved', 'notSaved', 'saved'])
  expect(notesOf(phone.quickLog, ids[1])).toBe('400 mites in 300 bees')
})

test('"save hive" said twice passes over no hive', async () => {
  const phone = await startRound()
  await phone.say('strength 2 save hive save hive strength 5 save hive')
  expect((await phone.visits()).slice(0, 2)).toMatchObject([[{ strength: 2 }], [{ strength: 5 }]])
})

test('after a jump that fails, words are kept unread until a hive is named', async () => {
  const phone = await startRound()
  await phone.say('strength 2 go to hive ninety swarm cells save hive queenless save hive')
  await phone.say('go to hive one very calm save hive')
  const [[saved], second] = await phone.visits()
  expect(phone.outcomes).toEqual(['noSuchHive', 'whichHive', 'whichHive', 'wentTo', 'saved'])
  expect(saved).toMatchObject({
    strength: 2,
    temperament: 5,
    notes: 'strength 2\n[swarm cells]\n[queenless]\nvery calm',
  })
  expect([saved.swarmCells ?? null, saved.queenStatus ?? null, second]).toEqual([null, null, []])
})

test.each([
  ['save hive.', ''],
  ['save hive fed', 'fed'],
  ['save hive and the roof leaks badly', 'and the roof leaks badly'],
])('%j at the last hive leaves it the draft %j', async (said, kept) => {
  const phone = await startRound()
  await phone.say(`${'skip hive '.repeat(5)}strength 2 ${said}`)
  expect((await phone.visits())[5]).toMatchObject([{ notes: 'strength 2' }])
  expect([phone.at(), notesOf(phone.quickLog, ids[5])]).toEqual([0, kept])
})

test('a field that was cleared by hand starts afresh on the same hive', async () => {
  const phone = await startRound()
  for (const text of ['strength 2 save hive', '', 'strength 2 save hive']) {
    await phone.show(text)
    await phone.pause()
  }
  expect(phone.outcomes).toEqual(['saved', 'saved'])
})

test('a kill at any write loses no word, moves none and saves no hive twice', async () => {
  const notes = ['queen seen strength 1', 'no eggs strength 2', 'very calm strength 3']
  const phone = await startRound()
  const words = notes.join(' save hive ').split(' ')
  for (const [index, word] of words.entries()) {
    phone.kills.length = 0
    await phone.say(word)
    const expected = words
      .slice(0, index + 1)
      .join(' ')
      .split(/ save hive ?/)
    for (const storage of [...phone.kills]) {
      const restarted = listen(await startPhone(storage))
      void restarted.dictation.settle()
      const saved = (await restarted.visits()).flat().map(visit => visit.notes)
      expect([...saved, notesOf(restarted.quickLog, ids[saved.length])]).toEqual(expected)
    }
  }
})

test('words that were pending when the screen closed are kept, and are no facts of that hive', async () => {
  const phone = await startRound()
  await phone.say('strength 2 save hive strength 5')
  await phone.quickLog.change({ screen: null })
  phone.dictation.end()
  const notes = notesOf(phone.quickLog, ids[0])
  expect([notes, speech.answersIn(notes).strength]).toEqual(['strength 2\nsave hive strength 5', 2])
})

const WORDS = ['queen', 'seen', 'no', 'eggs', 'strength', 'four', 'two', 'calm', 'frames']
const REWRITES = [
  word => word.toUpperCase(),
  word => `${word},`,
  word => `${word}.`,
  word => ({ four: '4', two: 'to', seen: 'scene' })[word] ?? word,
]
/** Only words that were dealt with: in the open part, these would change what was said. */
const LATE_REWRITES = [
  word => (word === 'hive' ? 'five' : word),
  word => (word === 'calm' ? 'cal m' : word),
]

test('however a keyboard rewrites and batches its words, each hive is saved once with its own', async () => {
  const round = fc.array(fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 5,
  })
  const quirk = fc.record({
    move: fc.constantFrom('show', 'show', 'hold', 'pause', 'retype', 'hurry'),
    where: fc.nat(),
    rewrite: fc.constantFrom(...REWRITES),
    lateRewrite: fc.constantFrom(...LATE_REWRITES),
  })
  const asSpoken = text =>
    text
      .toLowerCase()
      .match(/\w+/g)
      .map(word => ({ 4: 'four', to: 'two', scene: 'seen' })[word] ?? word)

  async function holds(spoken, quirks) {
    const phone = await startRound()
    const written = []
    for (const word of spoken.flatMap(words => [...words, 'save', 'hive'])) {
      const { move, where, rewrite, lateRewrite } = quirks[written.push(word) % quirks.length]
      const dealtWith =
        spoken.slice(0, phone.outcomes.length).flat().length + 2 * phone.outcomes.length
      written[where % written.length] = rewrite(written[where % written.length])
      if (dealtWith) written[where % dealtWith] = lateRewrite(written[where % dealtWith])
      if (move === 'hurry') phone.dictation.hear(written.join(' '))
      if (move === 'hold' || move === 'hurry') continue
      if (move === 'retype') await phone.show(written.slice(0, where % written.length).join(' '))
      await phone.show(written.join(' '))
      if (move === 'pause') await phone.pause()
    }
    await phone.show(written.join(' '))
    const [inspections, actions] = [await phone.visits(), await phone.visits('action')]
    const notes = ids.map((_, index) =>
      [...inspections[index], ...actions[index]].map(visit => asSpoken(visit.notes)),
    )
    expect(notes).toEqual(ids.map((_, index) => (spoken[index] ? [spoken[index]] : [])))
    expect(phone.outcomes).toEqual(spoken.map(() => 'saved'))
  }
  await fc.assert(
    fc.asyncProperty(round, fc.array(quirk, { minLength: 1, maxLength: 40 }), holds),
    { seed: 13, numRuns: 300 },
  )
})
