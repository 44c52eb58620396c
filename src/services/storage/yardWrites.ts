import type { ApiaryValues } from '@/domain/apiaryForm'
import type { NewHives } from '@/domain/hiveForm'
import { TAG_CODE_LENGTH, tagCodeFrom } from '@/domain/tagCode'
import type { ApiaryRecord, HiveRecord } from '@/domain/yards'
import { randomBytes } from '../device/random'
import { newRecord } from './recordWrites'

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
