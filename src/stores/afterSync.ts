import type { Session } from './sessionStore'
import { useSyncStore } from './syncStore'

const SETTLE_MS = 3000

/**
 * Runs work that can wait, soon after a complete sync and never while Quick Log shows. If it
 * fails, the next sync runs it again. Gives the way to stop.
 */
export function whenIdleAfterSync({ quickLog }: Session, work: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  function run(): void {
    if (!quickLog.state.getState().place) work().catch(() => {})
  }
  const unsubscribe = useSyncStore.subscribe(({ syncedAt }, before) => {
    if (syncedAt === before.syncedAt) return
    clearTimeout(timer)
    if (syncedAt) timer = setTimeout(run, SETTLE_MS)
  })
  if (useSyncStore.getState().syncedAt) timer = setTimeout(run, SETTLE_MS)
  return () => {
    clearTimeout(timer)
    unsubscribe()
  }
}
