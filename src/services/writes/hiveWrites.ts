import type { ApiaryValues } from '@/domain/apiaries/apiaryForm'
import type { NewHives } from '@/domain/hives/hiveForm'
import { freeHiveName } from '@/domain/hives/hiveNames'
import type { Hive } from '@/domain/records/hive'
import { TAG_CODE_LENGTH, tagCodeFrom } from '@/domain/tags/tagCode'
import {
  activeHives,
  isActive,
  type ApiaryRecord,
  type HiveRecord,
  type HiveIndex,
} from '@/domain/hives/hiveIndex'
import { randomBytes } from '../device/random'
import { editedRecord, newRecord } from './recordWrites'

export function newApiary(values: ApiaryValues): ApiaryRecord {
  return newRecord('apiary', { ...values, createdAt: new Date().toISOString() })
}

export function newHives(apiaryId: string, { names, type, queenYear }: NewHives): HiveRecord[] {
  return names.map(name =>
    newRecord('hive', {
      apiaryId,
      name,
      type,
      queenYear,
      qrCode: tagCodeFrom(randomBytes(TAG_CODE_LENGTH)),
      status: 'active',
      createdAt: new Date().toISOString(),
    }),
  )
}

export function editedHive(hive: HiveRecord, changes: Partial<Hive>): HiveRecord {
  const moved = changes.apiaryId && changes.apiaryId !== hive.data.apiaryId
  return editedRecord(hive, moved ? { ...changes, movedAt: new Date().toISOString() } : changes)
}

/** Moves hives to another apiary, renaming an active one whose name is taken there. */
export function movedHives(
  hiveIndex: HiveIndex,
  hives: readonly HiveRecord[],
  apiaryId: string,
): HiveRecord[] {
  const taken = activeHives(hiveIndex, apiaryId).map(({ data }) => data.name)
  return hives.map(hive => {
    if (!isActive(hive)) return editedHive(hive, { apiaryId })
    const name = freeHiveName(hive.data.name, taken)
    taken.push(name)
    return editedHive(hive, { apiaryId, name })
  })
}
