import { photosOf, type PhotoRecord } from '@/domain/attachments/photos'
import type { InspectionValues } from '@/domain/inspection/form'
import type { FormPhoto } from '@/domain/inspection/visitFields'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { changedPhotos } from './photoWrites'
import { deletedRecord, editedRecord, newRecord } from './recordWrites'

type InspectionRecord = RecordOf<'inspection'>

export function newInspection(
  id: string,
  hive: HiveRecord,
  { findings, photos }: InspectionValues,
): AnyRecord[] {
  const inspection = newRecord('inspection', { ...findings, hiveId: hive.id, mode: 'full' }, { id })
  return [inspection, ...changedPhotos(inspection, photos)]
}

/** `shown` are the photos that the form began with: one that synced in since is left alone. */
export function editedInspection(
  inspection: InspectionRecord,
  shown: readonly PhotoRecord[],
  { findings, photos }: { findings: Partial<InspectionValues['findings']>; photos: FormPhoto[] },
): AnyRecord[] {
  return [editedRecord(inspection, findings), ...changedPhotos(inspection, photos, shown)]
}

export function deletedInspection(
  inspection: InspectionRecord,
  history: readonly AnyRecord[],
): AnyRecord[] {
  const photos = photosOf(inspection.id, history)
  return [deletedRecord(inspection), ...photos.map(photo => deletedRecord(photo))]
}
