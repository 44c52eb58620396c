import { faultyStorage } from '@test/faults/faultyStorage'
import { aJob, anAction, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { excerptAround, searchWords } from '@/domain/search/notes'
import { Logbook } from '../logbook/logbook'
import { deletedRecord, editedRecord } from '../writes/recordWrites'
import { indexNotes } from './indexNotes'
import { searchNotes } from './searchNotes'

const { signal } = new AbortController()

async function phoneWith(hiveCount, historyOf) {
  const { hives, records } = anApiaryWithHives(hiveCount)
  const values = new Map()
  const phone = { hives, values, read: [], unreadable: '', history: historyOf(hives) }
  const storage = faultyStorage(values, (access, key) => {
    if (access !== 'read' || !key.startsWith('hive/')) return false
    phone.read.push(key)
    return !!phone.unreadable && key.includes(phone.unreadable)
  })
  const start = () => Logbook.open(storage)
  const logbook = await start()
  await logbook.save([...records, ...phone.history])
  return Object.assign(phone, { logbook, start })
}

async function search(logbook, typed, limit = 50) {
  let last
  await searchNotes(logbook, { words: searchWords(typed), limit }, signal, found => (last = found))
  return [last.status, ...last.notes.map(({ text }) => text)]
}

test('inspections, work and jobs are found, newest first', async () => {
  const { logbook } = await phoneWith(2, ([one, two]) => [
    anInspection(one, { at: daysAgo(3), notes: 'Chalkbrood on two frames' }),
    anAction(two, 'note', { at: daysAgo(2), notes: 'Swept out chalkbrood' }),
    aJob(one, { createdAt: daysAgo(1), text: 'Look for CHALKBROOD' }),
    anInspection(two, { notes: 'Calm' }),
  ])
  expect(await search(logbook, ' chalk ')).toEqual([
    'done',
    'Look for CHALKBROOD',
    'Swept out chalkbrood',
    'Chalkbrood on two frames',
  ])
  expect(await search(logbook, 'frames chalk')).toEqual(['done', 'Chalkbrood on two frames'])
  expect(await search(logbook, 'calm chalk')).toEqual(['done'])
})

test.each([
  ['konigin', 'Königin gezeichnet'],
  ['SÜSS', 'Riecht süß'],
  ['ΓΟΝΟΣ', 'Καλός γόνος'],
  ['pylek', 'Dużo, pyłek żółty'],
  ['ARI', 'Ana arı görüldü'],
  ["d'oeufs", 'Pas d’œufs'],
  ['(2+', 'Cells (2+)'],
])('%s finds "%s", with the index and without', async (typed, notes) => {
  const { logbook } = await phoneWith(1, ([hive]) => [anInspection(hive, { notes })])
  expect(await search(logbook, typed)).toEqual(['done', notes])
  expect(await search(logbook, typed)).toEqual(['done', notes])
})

const oneEach = hives =>
  hives.map((hive, n) => anInspection(hive, { at: daysAgo(n), notes: `Calm #${n}.` }))

test('after a restart only the hives that match are read, and a correction is followed', async () => {
  const phone = await phoneWith(60, oneEach)
  await indexNotes(phone.logbook, () => false)
  const logbook = await phone.start()
  await logbook.settled()
  phone.read.length = 0
  expect(await search(logbook, '#59.')).toEqual(['done', 'Calm #59.'])
  expect(phone.read).toHaveLength(1)

  await logbook.save([
    editedRecord(phone.history[3], { notes: 'Wasps' }),
    deletedRecord(phone.history[59]),
  ])
  expect(await search(logbook, 'wasps')).toEqual(['done', 'Wasps'])
  expect(await search(logbook, '#59.')).toEqual(['done'])
})

test('a common word stops at the newest, and says that there are more only if there are', async () => {
  const phone = await phoneWith(60, oneEach)
  phone.read.length = 0
  expect(await search(phone.logbook, 'calm', 2)).toEqual(['cut', 'Calm #0.', 'Calm #1.'])
  expect(phone.read.length).toBeLessThan(20)
  expect((await search(phone.logbook, 'calm', 60))[0]).toBe('done')
})

test('a damaged index loses no result, and an unreadable hive is not passed over in silence', async () => {
  const phone = await phoneWith(20, oneEach)
  await indexNotes(phone.logbook, () => false)
  for (const key of phone.values.keys()) if (key.includes('note-words')) phone.values.set(key, '{')
  expect(await search(await phone.start(), '#19.')).toEqual(['done', 'Calm #19.'])
  phone.unreadable = phone.hives[19].id
  expect(await search(phone.logbook, '#19.')).toEqual(['failed'])
})

test('a hive with too many words to index is searched, and is not read again to index it', async () => {
  const wordsFrom = start => Array.from({ length: 500 }, (_, n) => `w${start + n}`).join(' ')
  const phone = await phoneWith(1, ([hive]) =>
    [1, 2, 3, 4, 5].map(n => anInspection(hive, { notes: wordsFrom(n * 1000) })),
  )
  await indexNotes(phone.logbook, () => false)
  const logbook = await phone.start()
  phone.read.length = 0
  await indexNotes(logbook, () => false)
  expect(phone.read).toEqual([])
  expect(await search(logbook, 'w5499')).toEqual(['done', wordsFrom(5000)])
})

test('a search that was overtaken tells nothing more', async () => {
  const { logbook } = await phoneWith(60, oneEach)
  const stop = new AbortController()
  const told = []
  await searchNotes(logbook, { words: ['calm'], limit: 99 }, stop.signal, ({ status }) => {
    told.push(status)
    stop.abort()
  })
  expect(told).toEqual(['searching'])
})

test('a long note is shown from shortly before the word', () => {
  expect(excerptAround(`${'so '.repeat(99)}many\nWasps`, ['wasp'])).toBe('… so so so so many Wasps')
})
