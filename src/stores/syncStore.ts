import { create } from 'zustand'
import type { PullReply } from '@/domain/sync/wire'
import type { Http } from '@/services/api/http'
import { createSyncApi } from '@/services/api/sync'
import { onWakeUp } from '@/services/device/wakeUps'
import type { Logbook } from '@/services/storage/logbook'
import { startSyncLoop, type SyncLoop, type SyncOutcome } from '@/services/sync/syncLoop'

interface SyncStatus {
  /** Null until the first attempt has ended. */
  outcome: SyncOutcome | null
  /** Changes after every complete sync, so work that follows one can watch it. */
  syncedAt: number | null
}

export const useSyncStore = create<SyncStatus>(() => ({ outcome: null, syncedAt: null }))

let loop: SyncLoop | undefined
let stopListening: (() => void) | undefined

export function syncNow(): void {
  loop?.syncNow()
}

export function stopSyncing(): void {
  loop?.stop()
  stopListening?.()
  useSyncStore.setState(useSyncStore.getInitialState())
}

export function startSyncing(
  logbook: Logbook,
  http: Http,
  onPage: (page: PullReply) => void,
): void {
  stopSyncing()
  loop = startSyncLoop(logbook, createSyncApi(http), {
    onPage,
    onOutcome: outcome =>
      useSyncStore.setState(outcome === 'synced' ? { outcome, syncedAt: Date.now() } : { outcome }),
  })
  stopListening = onWakeUp(syncNow)
}
