import { randomUUID } from 'node:crypto'
import type { Analysis } from '@/domain/records/attachments'
import { stampAfter } from '@/domain/records/record'
import type { Ledger } from '../sync/ledger'
import { findRecord } from '../sync/records'
import type { Result } from './analyser'
import type { AnalysisRow } from './tables'
import { monthWithRoom } from './usage'

// Every change of state holds the user's ledger, so the cap holds across server processes.

export interface PhotoRef {
  photoId: string
  hiveId: string
}

export type Outcome = Result | 'failed' | 'limited'

/** Tells the user's devices, through their next sync. */
export async function publish(
  ledger: Ledger,
  { photoId, hiveId }: PhotoRef,
  state: Analysis['state'],
  result: Result = { findings: [] },
): Promise<void> {
  const previous = await findRecord(ledger.db, ledger.userId, 'analysis', photoId)
  const version = { updatedAt: stampAfter(previous, Date.now()), writeId: randomUUID() }
  const data: Analysis = { hiveId, state, ...result }
  await ledger.write([{ type: 'analysis', id: photoId, ...version, deletedAt: null, data }])
}

export async function queuedState(
  { db, userId }: Ledger,
  photoId: string,
): Promise<Analysis['state'] | undefined> {
  const row = await db
    .selectFrom('analyses')
    .select('state')
    .where('user_id', '=', userId)
    .where('photo_id', '=', photoId)
    .executeTakeFirst()
  return row?.state
}

async function setRow(
  { db, userId }: Ledger,
  { photoId, hiveId }: PhotoRef,
  change: Pick<AnalysisRow, 'state' | 'counted_in'>,
): Promise<void> {
  const values = { ...change, due_at: new Date().toISOString(), attempts: 0 }
  await db
    .insertInto('analyses')
    .values({ user_id: userId, photo_id: photoId, hive_id: hiveId, ...values })
    .onConflict(conflict => conflict.columns(['user_id', 'photo_id']).doUpdateSet(values))
    .execute()
}

export async function enqueue(ledger: Ledger, photo: PhotoRef): Promise<void> {
  const state = (await monthWithRoom(ledger.db, ledger.userId)) ? 'pending' : 'limited'
  await setRow(ledger, photo, { state, counted_in: null })
  await publish(ledger, photo, state)
}

/** The cap is decided here, because only a finished analysis counts. */
export async function finish(ledger: Ledger, photo: PhotoRef, outcome: Outcome): Promise<void> {
  if ((await queuedState(ledger, photo.photoId)) !== 'pending') return
  if (typeof outcome === 'string') {
    await setRow(ledger, photo, { state: outcome, counted_in: null })
    return publish(ledger, photo, outcome)
  }
  const month = await monthWithRoom(ledger.db, ledger.userId)
  if (!month) return finish(ledger, photo, 'limited')
  await setRow(ledger, photo, { state: 'done', counted_in: month })
  await publish(ledger, photo, 'done', outcome)
}
