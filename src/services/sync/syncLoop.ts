import type { PullReply } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import type { Logbook } from '../logbook/logbook'
import { exchange } from './exchange'

const POLL_MS = 20_000
const LONGEST_BACKOFF_MS = 15_000
// Keeps the network's work off the save's frames, and lets "Saved locally" be read.
const AFTER_SAVE_MS = 1200

export type SyncOutcome = 'synced' | 'unreachable' | 'failed' | 'signedOut'

interface SyncListener {
  onPage(page: PullReply): void
  onOutcome(outcome: SyncOutcome): void
}

export interface SyncLoop {
  syncNow(): void
  stop(): void
}

function backoff(failures: number): number {
  return Math.min(LONGEST_BACKOFF_MS, 1000 * 2 ** failures) * (0.5 + Math.random() / 2)
}

function outcomeOf(error: unknown): SyncOutcome {
  if (!(error instanceof ApiFailure)) return 'failed'
  if (error.status === 401) return 'signedOut'
  return error.status === null ? 'unreachable' : 'failed'
}

/** The one sender. It runs until stopped or rejected with 401, and never drops a record. */
export function startSyncLoop(logbook: Logbook, api: SyncApi, listener: SyncListener): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined
  let dueAt = Infinity
  let running = false
  let stopped = false
  let failures = 0

  function runWithin(delay: number): void {
    dueAt = Math.min(dueAt, Date.now() + delay)
    clearTimeout(timer)
    if (!running && !stopped) timer = setTimeout(run, Math.min(delay, dueAt - Date.now()))
  }

  async function catchUp(): Promise<SyncOutcome> {
    for (let more = true; more && !stopped;) {
      const page = await exchange(logbook, api)
      if (!stopped) listener.onPage(page)
      more = page.more
    }
    return 'synced'
  }

  async function run(): Promise<void> {
    running = true
    dueAt = Infinity
    const outcome = await catchUp().catch(outcomeOf)
    running = false
    if (stopped) return
    listener.onOutcome(outcome)
    if (outcome === 'signedOut') return stop()
    failures = outcome === 'synced' ? 0 : failures + 1
    runWithin(failures ? backoff(failures) : POLL_MS)
  }

  const stopWatching = logbook.state.subscribe((state, before) => {
    if (state.waiting.size > before.waiting.size) runWithin(AFTER_SAVE_MS)
  })

  function stop(): void {
    stopped = true
    clearTimeout(timer)
    stopWatching()
  }

  runWithin(0)
  return { syncNow: () => runWithin(0), stop }
}
