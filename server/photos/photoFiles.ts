import { sql } from 'kysely'
import type { PhotoSize } from '@/domain/attachments/photos'
import type { Database } from '../database/tables'
import type { UserTransaction } from '../sync/userTransaction'
import { findRecord, recordIn } from '../sync/records'
import { enqueue, publish, type PhotoRef } from './analyses'
import type { CleanPhoto } from './cleanPhoto'

export async function readPhotoFile(
  db: Database,
  userId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('pictures')
    .select(({ ref }) => ref(size === 'full' ? 'picture' : 'thumbnail').as('bytes'))
    .where('user_id', '=', userId)
    .where('photo_id', '=', photoId)
    .executeTakeFirst()
  return row?.bytes
}

/** The first photo file of a photo stays, so an upload is safe to repeat. Null is an unusable one. */
export async function receivePhotoFile(
  transaction: UserTransaction,
  photo: PhotoRef,
  photoFile: CleanPhoto | null,
): Promise<void> {
  const { db, userId } = transaction
  const analysis = await findRecord(db, userId, 'analysis', photo.photoId)
  if (!photoFile) return analysis ? undefined : publish(transaction, photo, 'refused')
  const stored = await db
    .insertInto('pictures')
    .values({
      user_id: userId,
      photo_id: photo.photoId,
      picture: photoFile.full,
      thumbnail: photoFile.thumbnail,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('photo_id')
    .executeTakeFirst()
  if (stored) transaction.addedBytes += photoFile.full.length + photoFile.thumbnail.length
  // After a restore from backup, a device brings back the findings and then the photo file.
  if (stored && analysis?.data.state !== 'done') await enqueue(transaction, photo)
}

/** Ids of the live photos whose photo file this server does not hold. */
export async function missingPhotoFiles(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('user_id', '=', userId)
    // The range uses the index, which `like` cannot. It ends in a letter to hold in any collation.
    .where('key', '>', 'photo')
    .where('key', '<', 'photp')
    .where('key', 'like', 'photo/%')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('pictures')
            .select('photo_id')
            .where('pictures.user_id', '=', userId)
            .where('photo_id', '=', sql<string>`replace(records.key, 'photo/', '')`),
        ),
      ),
    )
    .execute()
  return rows.map(recordIn).flatMap(({ id, deletedAt }) => (deletedAt ? [] : id))
}
