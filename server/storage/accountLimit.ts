import type { Context } from '../context'
import { HttpError } from '../errors'
import { removeDeletedPhotoFiles } from '../photos/sweep'

// Long enough for Undo.
const SHORT_GRACE_MS = 10 * 60_000

export const storageFull = (): HttpError =>
  new HttpError(507, 'storage_full', 'The account is at its storage limit. Deletions still work.')

/** Whether the account is at its limit, even after the files of its deleted photos have gone. */
export async function isStorageFull(context: Context, userId: string): Promise<boolean> {
  const { db, config } = context
  const user = await db
    .selectFrom('users')
    .select('stored_bytes')
    .where('id', '=', userId)
    .executeTakeFirst()
  if (!user || user.stored_bytes < config.STORAGE_LIMIT_MB * 1_000_000) return false
  const hasFreed = await removeDeletedPhotoFiles(db, userId, SHORT_GRACE_MS)
  return !hasFreed || isStorageFull(context, userId)
}
