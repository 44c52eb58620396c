import { allOfType, liveOfType, type AnyRecord } from '@/domain/records/record'
import { findPhotoFile, forgetPhotoFile } from '@/services/attachments/photoCache'
import { hivePartition } from '@/services/logbook/partitionNames'
import type { Session } from './sessionStore'

/** Removes this device's files of the photos that `pulled` says are deleted. */
export async function dropDeletedPhotoFiles(
  { logbook, photos, quickLog }: Pick<Session, 'logbook' | 'photos' | 'quickLog'>,
  pulled: readonly AnyRecord[],
): Promise<void> {
  for (const { id, deletedAt, data } of allOfType(pulled, 'photo')) {
    if (!deletedAt || !(await findPhotoFile(photos, null, id, 'thumbnail'))) continue
    // Undo deletes a photo's record and puts it back in the draft, from where it is saved again.
    const isInDraft = (): boolean => {
      const { drafts, oldDrafts } = quickLog.state.getState()
      return [...Object.values(drafts), ...oldDrafts].some(({ photo }) => photo?.id === id)
    }
    if (isInDraft()) continue
    const history = await logbook.read([hivePartition(data.hiveId)])
    const isLive = liveOfType(history, 'photo').some(photo => photo.id === id)
    if (!isLive && !isInDraft()) await forgetPhotoFile(photos, id)
  }
}
