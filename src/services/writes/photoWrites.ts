import type { PhotoRecord } from '@/domain/attachments/photos'
import type { FormPhoto } from '@/domain/inspection/visitFields'
import type { VisitRecord } from '@/domain/inspection/summary'
import { deletedRecord, newRecord } from './recordWrites'

/** `shown` are the photos that the form began with: one that synced in since is left alone. */
export function changedPhotos(
  visit: VisitRecord,
  photos: readonly FormPhoto[],
  shown: readonly PhotoRecord[] = [],
): PhotoRecord[] {
  const owner = visit.type === 'action' ? { actionId: visit.id } : { inspectionId: visit.id }
  const added: PhotoRecord[] = []
  // Photos are listed by their stamps, so each gets a later one than the one before.
  for (const { id, ...size } of photos) {
    if (shown.some(photo => photo.id === id)) continue
    const data = { hiveId: visit.data.hiveId, ...owner, ...size }
    added.push(newRecord('photo', data, { id, after: added.at(-1) }))
  }
  const removed = shown.filter(({ id }) => !photos.some(photo => photo.id === id))
  return [...added, ...removed.map(photo => deletedRecord(photo))]
}
