import { setImmediate as letRequestsIn } from 'node:timers/promises'
import { sql, type SelectQueryBuilder } from 'kysely'
import { DAY_MS } from '../chores'
import type { Database, Tables } from '../database/tables'
import { photoFileBytes, totalBytes } from '../storage/sizes'
import { stampAt } from '../sync/heads'
import { withUserTransaction } from '../sync/userTransaction'

// Undo, or an edit from a phone that had no signal, can bring a deleted photo back.
const GRACE_MS = 30 * DAY_MS
const FILES_PER_STEP = 20

/** The grace runs from when the server received the deletion: a phone's clock may be wrong. */
function expiredFiles(
  db: Database,
  userId: string,
  graceMs: number,
): SelectQueryBuilder<Tables, 'pictures', { photo_id: string }> {
  return db
    .selectFrom('pictures')
    .select('photo_id')
    .where('user_id', '=', userId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('records')
          .select('key')
          .where('records.user_id', '=', userId)
          .where('key', '=', sql<string>`'photo/' || photo_id`)
          // The sum keeps the planner on the index by key.
          .where(sql`stamp + 0`, '<', stampAt(Date.now() - graceMs))
          .where('body', 'not like', '%"deletedAt":null%'),
      ),
    )
    .limit(FILES_PER_STEP)
}

/** One step, which says whether it found any. They are chosen again under the user's lock. */
export async function removeDeletedPhotoFiles(
  database: Database,
  userId: string,
  graceMs: number,
): Promise<boolean> {
  await letRequestsIn()
  if (!(await expiredFiles(database, userId, graceMs).executeTakeFirst())) return false
  await withUserTransaction(database, userId, async transaction => {
    const removed = await transaction.db
      .deleteFrom('pictures')
      .where('user_id', '=', userId)
      .where('photo_id', 'in', expiredFiles(transaction.db, userId, graceMs))
      .returning(photoFileBytes.as('bytes'))
      .execute()
    transaction.addedBytes -= totalBytes(removed)
  })
  return true
}

export async function sweepDeletedPhotos(db: Database, stopping: AbortSignal): Promise<void> {
  for (const { user_id } of await db
    .selectFrom('pictures')
    .select('user_id')
    .distinct()
    .execute()) {
    while (!stopping.aborted && (await removeDeletedPhotoFiles(db, user_id, GRACE_MS)));
  }
}
