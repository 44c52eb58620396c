import { sql } from 'kysely'
import { DAY_MS } from '../chores'
import { PAGE_ROWS, pagesOf } from '../database/pages'
import type { Database } from '../database/tables'
import { stampAt } from '../sync/heads'
import { withUserTransaction } from '../sync/userTransaction'
import { recordIn } from '../sync/records'

// Undo, or an edit from a phone that had no signal, can bring a deleted photo back.
const GRACE_MS = 30 * DAY_MS

interface PhotoWithRecord {
  user_id: string
  photo_id: string
  key: string
  stamp: number
  body: string
}

function pageAfter(db: Database, last?: PhotoWithRecord): Promise<PhotoWithRecord[]> {
  return db
    .selectFrom('pictures as p')
    .innerJoin('records as r', join =>
      join
        .onRef('r.user_id', '=', 'p.user_id')
        .on('r.key', '=', sql<string>`'photo/' || p.photo_id`),
    )
    .select(['p.user_id', 'p.photo_id', 'r.key', 'r.stamp', 'r.body'])
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('p.user_id', 'p.photo_id'),
        '>',
        tuple(last?.user_id ?? '', last?.photo_id ?? ''),
      ),
    )
    .orderBy('p.user_id')
    .orderBy('p.photo_id')
    .limit(PAGE_ROWS)
    .execute()
}

/** Under the user's lock, and only if the photo has not been written since it was read. */
async function removePhotoFile(database: Database, row: PhotoWithRecord): Promise<void> {
  await withUserTransaction(database, row.user_id, ({ db, userId }) =>
    db
      .deleteFrom('pictures')
      .where('user_id', '=', userId)
      .where('photo_id', '=', row.photo_id)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('records')
            .select('key')
            .where('records.user_id', '=', userId)
            .where('key', '=', row.key)
            .where('stamp', '=', row.stamp),
        ),
      )
      .execute(),
  )
}

/** The grace runs from when the server received the deletion: a phone's clock may be wrong. */
export async function sweepDeletedPhotos(db: Database, stopping: AbortSignal): Promise<void> {
  const receivedBy = stampAt(Date.now() - GRACE_MS)
  for await (const rows of pagesOf<PhotoWithRecord>(last => pageAfter(db, last))) {
    if (stopping.aborted) return
    const expired = rows.filter(row => row.stamp < receivedBy && recordIn(row).deletedAt)
    for (const row of expired) await removePhotoFile(db, row)
  }
}
