import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import { logError } from '../diagnostics/errorLog'
import type { Logbook } from '../logbook/logbook'
import { exchange, type PulledPage } from './exchange'
import { backoff, RetryScheduler } from './retryScheduler'

const POLL_MS = 20_000
const LONGEST_BACKOFF_MS = 15_000
// Keeps the network's work off the save's frames, and lets "Saved locally" be read.
const AFTER_SAVE_MS = 1200

export type SyncOutcome = 'synced' | 'storageFull' | 'unreachable' | 'failed' | 'signedOut'

interface SyncListener {
  onPage(page: PulledPage): void
  onOutcome(outcome: SyncOutcome): void
}

export interface SyncLoop {
  /** Resolves when the attempt has ended, however it went. */
  syncNow(): Promise<void>
  stop(): void
}

function pauseAfter(failures: number): number {
  if (failures === 0) return POLL_MS
  return backoff(1000, LONGEST_BACKOFF_MS, failures) * (0.5 + Math.random() / 2)
}

function outcomeOf(error: unknown): SyncOutcome {
  if (!(error instanceof ApiFailure)) return 'failed'
  if (error.status === 401) return 'signedOut'
  return error.status === null ? 'unreachable' : 'failed'
}

/** The one sender. It runs until stopped or rejected with 401, and never drops a record. */
export function startSyncLoop(logbook: Logbook, api: SyncApi, listener: SyncListener): SyncLoop {
  const scheduler = new RetryScheduler({ work: attempt, repeatAfter: pauseAfter })

  async function catchUp(): Promise<SyncOutcome> {
    for (let more = true; more && !scheduler.isStopped;) {
      const page = await exchange(logbook, api)
      if (!scheduler.isStopped) listener.onPage(page)
      more = page.more
      if (!more && page.isStorageFull) return 'storageFull'
    }
    return 'synced'
  }

  async function attempt(): Promise<boolean> {
    const outcome = await catchUp().catch((error: unknown) => {
      if (!scheduler.isStopped) logError('syncing', error)
      return outcomeOf(error)
    })
    if (!scheduler.isStopped) listener.onOutcome(outcome)
    if (outcome === 'signedOut') stop()
    return outcome === 'synced' || outcome === 'storageFull'
  }

  const stopWatching = logbook.state.subscribe((state, before) => {
    if (state.waiting.size > before.waiting.size) scheduler.runWithin(AFTER_SAVE_MS)
    if (state.repair !== before.repair && !state.isComplete) scheduler.runWithin(0)
  })

  function stop(): void {
    scheduler.stop()
    stopWatching()
  }

  scheduler.runWithin(0)
  return { syncNow: () => scheduler.runAndWait(), stop }
}
