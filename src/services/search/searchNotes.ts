import type { HiveSummary } from '@/domain/hives/summary'
import { groupedBy } from '@/domain/lists/grouping'
import { hasEvery, notesIn, notesWith, type Note } from '@/domain/search/notes'
import { latestOf } from '@/domain/time/newestFirst'
import { logged } from '../diagnostics/errorLog'
import { hiveIndexOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { hivePartition } from '../logbook/partitionNames'
import { WordIndex } from './wordIndex'

/** Few enough to parse between two keystrokes. */
const HIVES_PER_READ = 12

export interface FoundNotes {
  /** Newest first. */
  notes: Note[]
  /** "cut": older ones match too. "failed": some hives could not be read. */
  status: 'searching' | 'done' | 'cut' | 'failed'
}

const indexes = new WeakMap<Logbook, Promise<WordIndex>>()

function indexOf(logbook: Logbook): Promise<WordIndex> {
  const index = indexes.get(logbook) ?? WordIndex.open(logbook.deviceOnly)
  indexes.set(logbook, index)
  return index
}

/** No note of the hive is later than this. */
function latestTime(summary: HiveSummary | undefined): number {
  const at = latestOf([summary?.lastNote?.at, summary?.lastVisitAt])
  return at ? Date.parse(at) : Number.MAX_SAFE_INTEGER
}

/** The live hives whose words pass `wanted` or are not known, last visited first. */
function hivesToRead(
  logbook: Logbook,
  index: WordIndex,
  wanted: (words: string) => boolean,
): { id: string; time: number }[] {
  const state = logbook.state.getState()
  const stored = new Set(logbook.partitionNames())
  return [...hiveIndexOf(state).hivesByApiary.values()]
    .flat()
    .filter(({ id }) => {
      const words = index.wordsOf(id, state.summaries.get(id)?.noteStamp)
      return words === undefined ? stored.has(hivePartition(id)) : wanted(words)
    })
    .map(({ id }) => ({ id, time: latestTime(state.summaries.get(id)) }))
    .sort((a, b) => b.time - a.time)
}

/** Null if they cannot be read. */
async function readNotes(
  logbook: Logbook,
  index: WordIndex,
  hives: readonly { id: string }[],
): Promise<Note[] | null> {
  const notes = await logbook
    .read(hives.map(({ id }) => hivePartition(id)))
    .then(notesIn, logged('searching notes', null))
  if (!notes) return null
  const byHive = groupedBy(notes, ({ hiveId }) => hiveId)
  for (const { id } of hives) index.learn(id, byHive.get(id) ?? [])
  return notes
}

/** Brings the index up to date, so that the next search need not. */
export async function indexNotes(logbook: Logbook, signal: AbortSignal): Promise<void> {
  const index = await indexOf(logbook)
  const hives = hivesToRead(logbook, index, () => false)
  while (hives.length > 0 && !signal.aborted) {
    await readNotes(logbook, index, hives.splice(0, HIVES_PER_READ))
  }
  if (!signal.aborted) await index.save()
}

/** Finds the newest `limit` notes that hold every word, and tells of them as they turn up. */
export async function searchNotes(
  logbook: Logbook,
  { words, limit }: { words: readonly string[]; limit: number },
  signal: AbortSignal,
  onFound: (found: FoundNotes) => void,
): Promise<void> {
  const index = await indexOf(logbook)
  const hives = hivesToRead(logbook, index, known => hasEvery(known, words))
  // One more than is shown, to know whether there are more.
  let kept: Note[] = []
  let failed = false
  while (!signal.aborted && hives[0] && hives[0].time > (kept[limit]?.time ?? -Infinity)) {
    const read = await readNotes(logbook, index, hives.splice(0, HIVES_PER_READ))
    failed ||= !read
    const hits = notesWith(words, read ?? [])
    if (hits.length === 0 || signal.aborted) continue
    kept = [...kept, ...hits].sort((a, b) => b.time - a.time).slice(0, limit + 1)
    onFound({ notes: kept.slice(0, limit), status: 'searching' })
  }
  const status = failed ? 'failed' : kept.length > limit ? 'cut' : 'done'
  if (!signal.aborted) onFound({ notes: kept.slice(0, limit), status })
}
