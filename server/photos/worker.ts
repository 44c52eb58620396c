import type { FastifyBaseLogger } from 'fastify'
import type { Chore } from '../chores'
import type { Database } from '../database/tables'
import { keeperLanguage } from '../language'
import { withUserTransaction } from '../sync/userTransaction'
import { findRecord } from '../sync/records'
import { UnfinishedAnalysis, type Analyser } from './analyser'
import { finish, type Outcome } from './analyses'
import { readPhotoFile } from './photoFiles'
import type { AnalysisRow } from './tables'
import { monthWithRoom } from './usage'

// Finds what another process queued and did not live to finish.
const POLL_MS = 5000
const LEASE_MARGIN_MS = 15_000
// A photo file that brings the process down must not do so for ever.
const MOST_ATTEMPTS = 3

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

/** Works through the queue one photo at a time. Every server process runs one. */
export function analysisWorker(db: Database, analyser: Analyser, log: FastifyBaseLogger): Chore {
  async function analyse(job: AnalysisRow, stopping: AbortSignal): Promise<Outcome> {
    // Deleted while it waited. If that is undone, the keeper can ask again.
    if ((await findRecord(db, job.user_id, 'photo', job.photo_id))?.deletedAt)
      return { state: 'failed' }
    if (!(await monthWithRoom(db, job.user_id))) return { state: 'limited' }
    const photoFile = await readPhotoFile(db, job.user_id, job.photo_id, 'full')
    const language = (await keeperLanguage(db, job.user_id)) ?? 'en'
    if (!photoFile || job.attempts > MOST_ATTEMPTS || stopping.aborted) return { state: 'failed' }
    // Not `AbortSignal.any`: on Node 20 it lets a timeout be garbage-collected before it fires.
    const cutShort = new AbortController()
    const abort = (): void => cutShort.abort()
    const deadline = setTimeout(abort, analyser.timeoutMs)
    stopping.addEventListener('abort', abort)
    try {
      const result = await analyser.analyse({ photoFile, language, signal: cutShort.signal })
      return { state: 'done', result }
    } catch (error) {
      const unfinished = error instanceof UnfinishedAnalysis ? error : undefined
      if (!stopping.aborted)
        log.warn({ err: unfinished?.cause ?? error }, 'a photo analysis failed')
      return { state: 'failed', result: unfinished?.measured }
    } finally {
      clearTimeout(deadline)
      stopping.removeEventListener('abort', abort)
    }
  }

  async function run(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const job = await takeJob(db, analyser.timeoutMs + LEASE_MARGIN_MS)
      if (!job) return
      const outcome = await analyse(job, stopping)
      const photo = { photoId: job.photo_id, hiveId: job.hive_id }
      // Cut short by a shutdown, it goes back for the next process to take at once.
      if (stopping.aborted && outcome.state === 'failed') {
        await reschedule(db, job, Date.now(), job.attempts - 1)
      } else
        await withUserTransaction(db, job.user_id, transaction =>
          finish(transaction, photo, outcome),
        )
    }
  }

  return { name: 'the analysis queue', pauseMs: POLL_MS, run }
}
