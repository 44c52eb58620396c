import { groupedBy } from '@/domain/lists/grouping'
import { notesIn, type Note } from '@/domain/search/notes'
import { logged } from '../diagnostics/errorLog'
import { hiveIndexOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { hivePartition } from '../logbook/partitionNames'
import { WordIndex } from './wordIndex'

/** A screen's own reads and a save's effects wait behind each of these. */
const HIVES_PER_STEP = 4

const indexes = new WeakMap<Logbook, WordIndex>()

export function indexOf(logbook: Logbook): WordIndex {
  const index = indexes.get(logbook) ?? new WordIndex(logbook.deviceOnly)
  indexes.set(logbook, index)
  return index
}

/** The live hives with a history, whose words as the index has them are `wanted`. */
export async function hivesByWords(
  logbook: Logbook,
  wanted: (words: ReturnType<WordIndex['wordsOf']>) => boolean,
): Promise<string[]> {
  const index = indexOf(logbook)
  await index.load()
  const state = logbook.state.getState()
  const stored = new Set(logbook.partitionNames())
  return [...hiveIndexOf(state).hivesByApiary.values()]
    .flatMap(hives => hives.map(({ id }) => id))
    .filter(id => stored.has(hivePartition(id)))
    .filter(id => wanted(index.wordsOf(id, state.summaries.get(id)?.noteStamp)))
}

/** The index learns what is read. Null if the hives cannot be read. */
export async function readNotes(
  logbook: Logbook,
  hiveIds: readonly string[],
): Promise<Note[] | null> {
  const notes = await logbook
    .read(hiveIds.map(hivePartition))
    .then(notesIn, logged('reading notes', null))
  if (!notes) return null
  const byHive = groupedBy(notes, ({ hiveId }) => hiveId)
  for (const id of hiveIds) indexOf(logbook).learn(id, byHive.get(id) ?? [])
  return notes
}

/** Reads the histories whose words are not known, and stores the index. Never rejects. */
export async function indexNotes(logbook: Logbook, shouldYield: () => boolean): Promise<void> {
  const hiveIds = await hivesByWords(logbook, words => words === undefined)
  while (hiveIds.length > 0 && !shouldYield()) {
    await readNotes(logbook, hiveIds.splice(0, HIVES_PER_STEP))
  }
  await indexOf(logbook).save(shouldYield)
}
