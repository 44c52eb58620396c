import type { Session } from '@/stores/sessionStore'
import { useSyncStore } from '@/stores/syncStore'

// Lets the screen that a sync has just changed be drawn first.
const AFTER_SYNC_MS = 500
const LONGEST_BACKOFF_MS = 120_000

/** Runs `work` shortly after each complete sync, one run at a time, and less often while it fails. */
export function afterEachSync(work: (isStopped: () => boolean) => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let phase: 'idle' | 'busy' | 'wantedAgain' = 'idle'
  let stopped = false
  let failures = 0

  async function run(): Promise<void> {
    phase = 'busy'
    failures = await work(() => stopped).then(
      () => 0,
      () => failures + 1,
    )
    ended()
  }

  function ended(): void {
    const again = phase === 'wantedAgain'
    phase = 'idle'
    if (again) request()
  }

  function request(): void {
    if (phase === 'idle' && !stopped) {
      timer = setTimeout(run, Math.min(LONGEST_BACKOFF_MS, AFTER_SYNC_MS * 2 ** failures))
    }
    phase = phase === 'idle' ? 'busy' : 'wantedAgain'
  }

  const unsubscribe = useSyncStore.subscribe(({ syncedAt }, before) => {
    if (syncedAt && syncedAt !== before.syncedAt) request()
  })
  if (useSyncStore.getState().syncedAt) request()
  return () => {
    stopped = true
    clearTimeout(timer)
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
