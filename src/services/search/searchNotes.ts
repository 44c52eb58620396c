import type { HiveSummary } from '@/domain/hives/summary'
import { hasEvery, notesWith, type Note } from '@/domain/search/notes'
import { latestOf } from '@/domain/time/newestFirst'
import type { Logbook } from '../logbook/logbook'
import { hivesByWords, readNotes } from './indexNotes'

/** Few enough to parse between two keystrokes. */
const HIVES_PER_READ = 12

export interface FoundNotes {
  /** Newest first. */
  notes: Note[]
  /** "cut": older ones match too. "failed": some hives could not be read. */
  status: 'searching' | 'done' | 'cut' | 'failed'
}

/** No note of the hive is later than this. */
function latestTime(summary: HiveSummary | undefined): number {
  const at = latestOf([summary?.lastNote?.at, summary?.lastVisitAt])
  return at ? Date.parse(at) : Number.MAX_SAFE_INTEGER
}

/** Finds the newest `limit` notes that hold every word, and tells of them as they turn up. */
export async function searchNotes(
  logbook: Logbook,
  { words, limit }: { words: readonly string[]; limit: number },
  signal: AbortSignal,
  onFound: (found: FoundNotes) => void,
): Promise<void> {
  const hiveIds = await hivesByWords(logbook, known => known == null || hasEvery(known, words))
  const { summaries } = logbook.state.getState()
  const hives = hiveIds
    .map(id => ({ id, time: latestTime(summaries.get(id)) }))
    .sort((a, b) => b.time - a.time)
  // One more than is shown, to know whether there are more.
  let kept: Note[] = []
  let failed = false
  while (!signal.aborted && hives[0] && hives[0].time > (kept[limit]?.time ?? -Infinity)) {
    const next = hives.splice(0, HIVES_PER_READ).map(({ id }) => id)
    const read = await readNotes(logbook, next)
    failed ||= !read
    const hits = notesWith(words, read ?? [])
    if (hits.length === 0 || signal.aborted) continue
    kept = [...kept, ...hits].sort((a, b) => b.time - a.time).slice(0, limit + 1)
    onFound({ notes: kept.slice(0, limit), status: 'searching' })
  }
  const status = failed ? 'failed' : kept.length > limit ? 'cut' : 'done'
  if (!signal.aborted) onFound({ notes: kept.slice(0, limit), status })
}
