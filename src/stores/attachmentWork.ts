import { Uploader } from '@/services/attachments/uploader'
import { WeatherAttacher } from '@/services/attachments/weatherAttacher'
import type { Session } from './sessionStore'
import { syncNow, useSyncStore } from './syncStore'

// Lets the screen that a sync has just changed be drawn first.
const AFTER_SYNC_MS = 500
const LONGEST_BACKOFF_MS = 120_000

/** Runs `work` shortly after each complete sync, one run at a time, and less often while it fails. */
function afterEachSync(work: (isStopped: () => boolean) => Promise<void>): () => void {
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

/** Uploads pictures and attaches weather until the returned function is called. */
export function startAttachmentWork({ logbook, photos, http, quickLog }: Session): () => void {
  const uploader = new Uploader(logbook, photos, http)
  const attacher = new WeatherAttacher(logbook, http)
  // Weather is a write, and no write of ours may stand in line before one of Quick Log's.
  const isLogging = (): boolean => quickLog.state.getState().place !== null
  const stops = [
    afterEachSync(isStopped => uploader.run(isStopped, syncNow)),
    afterEachSync(isStopped => attacher.run(() => isStopped() || isLogging())),
    logbook.state.subscribe(() => {
      if (logbook.bookmark.resending) uploader.doubtServer()
    }),
  ]
  return () => stops.forEach(stop => stop())
}
