import type { ApiaryValues } from '@/domain/apiaries/apiaryForm'
import type { NewHives } from '@/domain/hives/hiveForm'
import type { Hive } from '@/domain/records/hive'
import type { AnyRecord } from '@/domain/records/record'
import { TAG_CODE_LENGTH, tagCodeFrom } from '@/domain/tags/tagCode'
import type { ApiaryRecord, HiveRecord } from '@/domain/hives/hiveIndex'
import type { HiveSummary } from '@/domain/hives/summary'
import { actionsNewestFirst } from '@/domain/work/actions'
import { isOfPastColony, ofPresentColony } from '@/domain/work/colony'
import { settlesQueenYear } from '@/domain/work/queen'
import { randomBytes } from '../device/random'
import { editedRecord, newRecord } from './recordWrites'

export function newApiary(values: ApiaryValues): ApiaryRecord {
  return newRecord('apiary', { ...values, createdAt: new Date().toISOString() })
}

export function newHives(
  apiaryId: string,
  { names, type, queenYear }: Pick<NewHives, 'names' | 'type' | 'queenYear'>,
): HiveRecord[] {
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

/** A move or a death joins the colony's story. A queen's year corrects the action that gave it. */
export function editedHive(
  hive: HiveRecord,
  changes: Partial<Hive>,
  history: readonly AnyRecord[],
  summary?: HiveSummary,
): AnyRecord[] {
  const emptiedAt = summary?.work.emptiedAt
  const { queenYear, ...others } = changes
  const { apiaryId = hive.data.apiaryId, status } = changes
  const now = { hiveId: hive.id, at: new Date().toISOString() }
  const queen =
    queenYear !== undefined &&
    actionsNewestFirst(ofPresentColony(history, emptiedAt)).find(({ data }) =>
      settlesQueenYear(data),
    )
  const isEmpty =
    hive.data.status === 'dead' ||
    (hive.data.status === 'archived' &&
      isOfPastColony(summary?.lastVisitAt ?? emptiedAt, summary?.work))
  // The year typed for the last colony is not that of the next one's queen.
  const restocked = isEmpty && status === 'active'
  const records: AnyRecord[] = queen
    ? [editedRecord(hive, others), editedRecord(queen, { queenYear })]
    : [editedRecord(hive, restocked ? { queenYear: null, ...changes } : changes)]
  if (apiaryId !== hive.data.apiaryId) {
    const route = { fromApiaryId: hive.data.apiaryId, toApiaryId: apiaryId }
    records.push(newRecord('action', { ...now, kind: 'moved', ...route }))
  }
  if (status === 'dead' && hive.data.status !== 'dead') {
    records.push(newRecord('action', { ...now, kind: 'died' }))
  }
  return records
}
