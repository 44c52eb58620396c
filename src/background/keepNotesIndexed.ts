import { notesIn } from '@/domain/search/notes'
import { knowsEveryHive } from '@/services/logbook/logbookState'
import { indexNotes, indexOf } from '@/services/search/indexNotes'
import { RetryScheduler } from '@/services/sync/retryScheduler'
import type { Session } from '@/stores/sessionStore'

/** Well after start-up, and long enough for many changes to share one write. */
const IDLE_MS = 5000

/**
 * The search index learns changed notes while their history is in memory anyway. It is stored later,
 * never while Quick Log shows, and what it has missed is read then. Gives the way to stop.
 */
export function keepNotesIndexed({ logbook, quickLog }: Session): () => void {
  function shouldYield(): boolean {
    const isLogging = quickLog.state.getState().screen !== null
    return scheduler.isStopped || isLogging || !knowsEveryHive(logbook.state.getState())
  }
  async function work(): Promise<boolean> {
    if (!shouldYield()) await indexNotes(logbook, shouldYield)
    return true
  }
  const scheduler: RetryScheduler = new RetryScheduler({ work })
  function request(): void {
    if (!shouldYield()) scheduler.runWithin(IDLE_MS)
  }
  const stops = [
    logbook.onNotesChange((hiveId, history) => {
      indexOf(logbook).learn(hiveId, notesIn(history))
      request()
    }),
    logbook.state.subscribe(
      (now, before) => knowsEveryHive(now) && !knowsEveryHive(before) && request(),
    ),
    quickLog.state.subscribe(request),
    () => scheduler.stop(),
  ]
  request()
  return () => stops.forEach(stop => stop())
}
