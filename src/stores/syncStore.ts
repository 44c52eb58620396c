import { z } from 'zod'
import { create } from 'zustand'
import { accountExists } from '@/services/api/account'
import type { Http } from '@/services/api/http'
import { createSyncApi } from '@/services/api/sync'
import { onWakeUp } from '@/services/device/wakeUps'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { logged } from '@/services/diagnostics/errorLog'
import type { PulledPage } from '@/services/sync/exchange'
import { backoff, RetryScheduler } from '@/services/sync/retryScheduler'
import { startSyncLoop, type SyncLoop, type SyncOutcome } from '@/services/sync/syncLoop'
import { tickClock } from './clockStore'

export const LAST_SYNCED_KEY = 'last-synced'
const LONGEST_CHECK_PAUSE_MS = 60_000

interface SyncedSession {
  userId: string
  logbook: Logbook
  http: Http
}

interface SyncStatus {
  /** Null until the first attempt has ended. */
  outcome: SyncOutcome | null
  /** Changes after every complete sync, so work that follows one can watch it. */
  syncedAt: number | null
  /** Like `syncedAt`, but kept across restarts. */
  lastSyncedAt: number | null
  /** How far the device's clock is ahead of the server's, or behind if negative; 0 if it is right. */
  clockErrorMs: number
  /** The server has said that the account does not exist, so signing in again cannot help. */
  isAccountGone: boolean
}

export const useSyncStore = create<SyncStatus>(() => ({
  outcome: null,
  syncedAt: null,
  lastSyncedAt: null,
  clockErrorMs: 0,
  isAccountGone: false,
}))

let loop: SyncLoop | undefined
let accountCheck: RetryScheduler | undefined
let stopListening: (() => void) | undefined

export function syncNow(): void {
  void loop?.syncNow()
}

/** While signed out, finds out whether the account still exists. */
export function checkAccount(): void {
  if (useSyncStore.getState().outcome === 'signedOut') accountCheck?.runWithin(0)
}

export function stopSyncing(): void {
  loop?.stop()
  loop = undefined
  accountCheck?.stop()
  stopListening?.()
  useSyncStore.setState(useSyncStore.getInitialState())
}

/** Syncs now, and resolves when the attempt has ended. Signed out, it resolves at once. */
export async function syncAndWait(): Promise<void> {
  await loop?.syncNow()
}

// The time is only for show, so a storage fault in these two is no reason to stop syncing.

async function loadLastSync(logbook: Logbook, forLoop: SyncLoop): Promise<void> {
  const kept = await readJson(logbook.deviceOnly, LAST_SYNCED_KEY, z.number()).catch(
    logged('reading the time of the last sync', null),
  )
  if (loop !== forLoop || kept === null) return
  useSyncStore.setState(({ lastSyncedAt }) => ({ lastSyncedAt: lastSyncedAt ?? kept }))
}

function noteOutcome(logbook: Logbook, outcome: SyncOutcome): void {
  if (outcome !== 'synced') return useSyncStore.setState({ outcome })
  const now = Date.now()
  useSyncStore.setState({ outcome, syncedAt: now, lastSyncedAt: now })
  writeJson(logbook.deviceOnly, LAST_SYNCED_KEY, now).catch(
    logged('storing the time of the last sync'),
  )
}

function noteClock({ clockErrorMs }: PulledPage): void {
  if (clockErrorMs === useSyncStore.getState().clockErrorMs) return
  tickClock()
  useSyncStore.setState({ clockErrorMs })
}

/** Asks, until the server answers, whether the token is gone because the whole account is. */
function accountCheckOf({ http, userId }: SyncedSession): RetryScheduler {
  const check: RetryScheduler = new RetryScheduler({
    async work() {
      const exists = await accountExists(http, userId).catch(logged('checking the account', null))
      if (exists !== null && !check.isStopped) useSyncStore.setState({ isAccountGone: !exists })
      return exists !== null
    },
    repeatAfter: failures =>
      failures ? backoff(1000, LONGEST_CHECK_PAUSE_MS, failures) : Infinity,
  })
  return check
}

export function startSyncing(session: SyncedSession, onPage: (page: PulledPage) => void): void {
  const { logbook, http } = session
  stopSyncing()
  accountCheck = accountCheckOf(session)
  loop = startSyncLoop(logbook, createSyncApi(http), {
    onPage(page) {
      noteClock(page)
      onPage(page)
    },
    onOutcome(outcome) {
      noteOutcome(logbook, outcome)
      checkAccount()
    },
  })
  void loadLastSync(logbook, loop)
  stopListening = onWakeUp(() => {
    syncNow()
    checkAccount()
  })
}
