import { logged } from '@/services/diagnostics/errorLog'
import { backoff, RetryScheduler } from '@/services/sync/retryScheduler'
import type { Session } from '@/stores/sessionStore'
import { useSyncStore } from '@/stores/syncStore'

// Lets the screen that a sync has just changed be drawn first.
const AFTER_SYNC_MS = 500
const LONGEST_BACKOFF_MS = 120_000

/** Runs `work` shortly after each complete sync, one run at a time, and less often while it fails. */
export function afterEachSync(work: (isStopped: () => boolean) => Promise<void>): () => void {
  const scheduler: RetryScheduler = new RetryScheduler({
    work: () =>
      work(() => scheduler.isStopped).then(() => true, logged('working after a sync', false)),
  })
  const request = (): void =>
    scheduler.runWithin(backoff(AFTER_SYNC_MS, LONGEST_BACKOFF_MS, scheduler.failures))

  const unsubscribe = useSyncStore.subscribe(({ syncedAt }, before) => {
    if (syncedAt && syncedAt !== before.syncedAt) request()
  })
  if (useSyncStore.getState().syncedAt) request()
  return () => {
    scheduler.stop()
    unsubscribe()
  }
}

/** The same, but never while Quick Log shows: no write of ours may stand in line before its own. */
export function whenIdleAfterSync(
  { quickLog }: Session,
  work: (shouldYield: () => boolean) => Promise<void>,
): () => void {
  return afterEachSync(async isStopped => {
    const shouldYield = (): boolean => isStopped() || quickLog.state.getState().screen !== null
    if (!shouldYield()) await work(shouldYield)
  })
}
