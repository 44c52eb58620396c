import { photosOf, type PhotoRecord } from '@/domain/attachments/photos'
import type { FormPhoto, InspectionValues } from '@/domain/inspection/form'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { deletedRecord, editedRecord, newRecord } from './recordWrites'

type InspectionRecord = RecordOf<'inspection'>

function newPhotos(inspection: InspectionRecord, photos: readonly FormPhoto[]): PhotoRecord[] {
  const owner = { hiveId: inspection.data.hiveId, inspectionId: inspection.id }
  const records: PhotoRecord[] = []
  // Photos are listed by their stamps, so each gets a later one than the one before.
  for (const { id, ...size } of photos) {
    records.push(newRecord('photo', { ...owner, ...size }, { id, after: records.at(-1) }))
  }
  return records
}

export function newInspection(
  id: string,
  hive: HiveRecord,
  { findings, photos }: InspectionValues,
): AnyRecord[] {
  const place = { hiveId: hive.id, apiaryId: hive.data.apiaryId }
  const inspection = newRecord('inspection', { ...findings, ...place, mode: 'full' }, { id })
  return [inspection, ...newPhotos(inspection, photos)]
}

/** `shown` are the photos that the form began with: one that synced in since is left alone. */
export function editedInspection(
  inspection: InspectionRecord,
  shown: readonly PhotoRecord[],
  { findings, photos }: { findings: Partial<InspectionValues['findings']>; photos: FormPhoto[] },
): AnyRecord[] {
  const added = photos.filter(({ id }) => !shown.some(photo => photo.id === id))
  const removed = shown.filter(({ id }) => !photos.some(photo => photo.id === id))
  return [
    editedRecord(inspection, findings),
    ...newPhotos(inspection, added),
    ...removed.map(photo => deletedRecord(photo)),
  ]
}

export function deletedInspection(
  inspection: InspectionRecord,
  history: readonly AnyRecord[],
): AnyRecord[] {
  const photos = photosOf(inspection.id, history)
  return [deletedRecord(inspection), ...photos.map(photo => deletedRecord(photo))]
}
