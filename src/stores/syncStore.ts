import { create } from 'zustand'
import type { PullReply } from '@/domain/sync/wire'
import type { Http } from '@/services/api/http'
import { createSyncApi } from '@/services/api/sync'
import { onWakeUp } from '@/services/device/wakeUps'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { startSyncLoop, type SyncLoop, type SyncOutcome } from '@/services/sync/syncLoop'

const LAST_SYNCED_KEY = 'last-synced'

interface SyncStatus {
  /** Null until the first attempt has ended. */
  outcome: SyncOutcome | null
  /** Changes after every complete sync, so work that follows one can watch it. */
  syncedAt: number | null
  /** Like `syncedAt`, but kept across restarts. */
  lastSyncedAt: number | null
}

export const useSyncStore = create<SyncStatus>(() => ({
  outcome: null,
  syncedAt: null,
  lastSyncedAt: null,
}))

let loop: SyncLoop | undefined
let stopListening: (() => void) | undefined

export function syncNow(): void {
  void loop?.syncNow()
}

export function stopSyncing(): void {
  loop?.stop()
  loop = undefined
  stopListening?.()
  useSyncStore.setState(useSyncStore.getInitialState())
}

/** Syncs now, and resolves when the attempt has ended. Signed out, it resolves at once. */
export async function syncAndWait(): Promise<void> {
  await loop?.syncNow()
}

// The time is only for show, so a storage fault in these two is no reason to stop syncing.

async function loadLastSync(logbook: Logbook, forLoop: SyncLoop): Promise<void> {
  const kept = await readJson<number>(logbook.deviceOnly, LAST_SYNCED_KEY).catch(() => null)
  if (loop !== forLoop || kept === null) return
  useSyncStore.setState(({ lastSyncedAt }) => ({ lastSyncedAt: lastSyncedAt ?? kept }))
}

function noteOutcome(logbook: Logbook, outcome: SyncOutcome): void {
  if (outcome !== 'synced') return useSyncStore.setState({ outcome })
  const now = Date.now()
  useSyncStore.setState({ outcome, syncedAt: now, lastSyncedAt: now })
  writeJson(logbook.deviceOnly, LAST_SYNCED_KEY, now).catch(() => {})
}

export function startSyncing(
  logbook: Logbook,
  http: Http,
  onPage: (page: PullReply) => void,
): void {
  stopSyncing()
  loop = startSyncLoop(logbook, createSyncApi(http), {
    onPage,
    onOutcome: outcome => noteOutcome(logbook, outcome),
  })
  void loadLastSync(logbook, loop)
  stopListening = onWakeUp(syncNow)
}
