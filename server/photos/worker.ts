import type { FastifyBaseLogger } from 'fastify'
import { SETTINGS_ID } from '@/domain/records/settings'
import type { Database } from '../database/tables'
import { withLedger } from '../sync/ledger'
import { findRecord } from '../sync/records'
import type { Analyser } from './analyser'
import { finish, type Outcome } from './analyses'
import { readPicture } from './pictures'
import type { AnalysisRow } from './tables'
import { monthWithRoom } from './usage'

// Finds what another process queued and did not live to finish.
const POLL_MS = 5000
const LEASE_MARGIN_MS = 15_000
// A picture that brings the process down must not do so for ever.
const MOST_ATTEMPTS = 3

export interface AnalysisWorker {
  wake(): void
  stop(): Promise<void>
}

/** Succeeds only if no other process has touched the row since it was read. */
async function reschedule(
  db: Database,
  job: AnalysisRow,
  dueAt: number,
  attempts: number,
): Promise<AnalysisRow | undefined> {
  return db
    .updateTable('analyses')
    .set({ due_at: new Date(dueAt).toISOString(), attempts })
    .where('user_id', '=', job.user_id)
    .where('photo_id', '=', job.photo_id)
    .where('state', '=', 'pending')
    .where('due_at', '=', job.due_at)
    .returningAll()
    .executeTakeFirst()
}

async function takeJob(db: Database, leaseMs: number): Promise<AnalysisRow | undefined> {
  const job = await db
    .selectFrom('analyses')
    .selectAll()
    .where('state', '=', 'pending')
    .where('due_at', '<=', new Date().toISOString())
    .orderBy('due_at')
    .limit(1)
    .executeTakeFirst()
  if (!job) return undefined
  return (await reschedule(db, job, Date.now() + leaseMs, job.attempts + 1)) ?? takeJob(db, leaseMs)
}

async function keeperLanguage(db: Database, userId: string): Promise<string> {
  const settings = await findRecord(db, userId, 'settings', SETTINGS_ID)
  return /^[a-z]{2}/i.exec(settings?.data.locale ?? '')?.[0] ?? 'en'
}

/** Works through the queue one photo at a time. Every server process runs one. */
export function startWorker(
  db: Database,
  analyser: Analyser,
  log: FastifyBaseLogger,
): AnalysisWorker {
  let stopped = false
  let woken = false
  let current: AbortController | undefined
  let running: Promise<void> | null = null

  async function analyse({ user_id: userId, photo_id, attempts }: AnalysisRow): Promise<Outcome> {
    if (!(await monthWithRoom(db, userId))) return 'limited'
    const picture = await readPicture(db, userId, photo_id, 'full')
    const language = await keeperLanguage(db, userId)
    if (!picture || attempts > MOST_ATTEMPTS || stopped) return 'failed'
    current = new AbortController()
    const deadline = setTimeout(() => current?.abort(), analyser.timeoutMs)
    try {
      return await analyser.analyse({ picture, language, signal: current.signal })
    } catch (error) {
      if (!stopped) log.warn({ err: error }, 'a photo analysis failed')
      return 'failed'
    } finally {
      clearTimeout(deadline)
    }
  }

  async function drain(): Promise<void> {
    while (!stopped) {
      woken = false
      const job = await takeJob(db, analyser.timeoutMs + LEASE_MARGIN_MS)
      if (!job) return
      const outcome = await analyse(job)
      const photo = { photoId: job.photo_id, hiveId: job.hive_id }
      // Cut short by a shutdown, it goes back for the next process to take at once.
      if (stopped && outcome === 'failed') await reschedule(db, job, Date.now(), job.attempts - 1)
      else await withLedger(db, job.user_id, ledger => finish(ledger, photo, outcome))
    }
  }

  function wake(): void {
    woken = true
    running ??= drain()
      .catch((error: unknown) => log.error({ err: error }, 'the analysis queue failed'))
      .finally(() => {
        running = null
        if (woken && !stopped) wake()
      })
  }

  const timer = setInterval(wake, POLL_MS).unref()
  wake()
  return {
    wake,
    async stop() {
      stopped = true
      clearInterval(timer)
      current?.abort()
      await running
    },
  }
}
