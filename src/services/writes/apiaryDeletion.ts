import type { ApiaryRecord, HiveIndex } from '@/domain/hives/hiveIndex'
import { hivesInside } from '@/domain/hives/restorable'
import { idHash } from '@/domain/records/idHash'
import { deletedRecordWith } from './recordWrites'

/** Takes with it the hives that this device knows of. They need no tombstones of their own. */
export function deletedApiary(hiveIndex: HiveIndex, apiary: ApiaryRecord): ApiaryRecord {
  const deletedHives = hivesInside(hiveIndex, apiary.id).map(({ id }) => idHash(id))
  return deletedRecordWith(apiary, { deletedHives })
}
