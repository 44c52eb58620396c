import { randomUUID } from 'node:crypto'
import type { Analysis } from '@/domain/records/attachments'
import { stampAfter } from '@/domain/records/record'
import type { UserTransaction } from '../sync/userTransaction'
import { findRecord } from '../sync/records'
import type { Result } from './analyser'
import type { AnalysisRow } from './tables'
import { monthWithRoom } from './usage'

// Every change of state holds the user's transaction, so the cap holds across server processes.

export interface PhotoRef {
  photoId: string
  hiveId: string
}

export interface Outcome {
  state: 'done' | 'failed' | 'limited'
  result?: Result
}

/** Tells the user's devices, through their next sync. */
export async function publish(
  transaction: UserTransaction,
  { photoId, hiveId }: PhotoRef,
  state: Analysis['state'],
  result: Result = { findings: [] },
): Promise<void> {
  const previous = await findRecord(transaction.db, transaction.userId, 'analysis', photoId)
  const version = { updatedAt: stampAfter(previous, Date.now()), writeId: randomUUID() }
  const data: Analysis = { hiveId, state, ...result }
  await transaction.write([{ type: 'analysis', id: photoId, ...version, deletedAt: null, data }])
}

export async function queuedState(
  { db, userId }: UserTransaction,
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
  { db, userId }: UserTransaction,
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

export async function enqueue(transaction: UserTransaction, photo: PhotoRef): Promise<void> {
  const state = (await monthWithRoom(transaction.db, transaction.userId)) ? 'pending' : 'limited'
  await setRow(transaction, photo, { state, counted_in: null })
  await publish(transaction, photo, state)
}

/** The cap is decided here, because only a finished analysis counts. */
export async function finish(
  transaction: UserTransaction,
  photo: PhotoRef,
  { state, result }: Outcome,
): Promise<void> {
  if ((await queuedState(transaction, photo.photoId)) !== 'pending') return
  const month = state === 'done' ? await monthWithRoom(transaction.db, transaction.userId) : null
  if (state === 'done' && !month) return finish(transaction, photo, { state: 'limited' })
  await setRow(transaction, photo, { state, counted_in: month })
  await publish(transaction, photo, state, result)
}
