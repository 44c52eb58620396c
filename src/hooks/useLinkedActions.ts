import { liveOfType } from '@/domain/records/record'
import type { ActionRecord } from '@/domain/work/actions'
import { hivePartition } from '@/services/logbook/partitionNames'
import { usePartitions } from './usePartition'
import { useSummaries } from './useSummaries'

/** Other hives' splits, unions, swarms and queens that name this hive. Each is stored only once. */
export function useLinkedActions(hiveId: string): ActionRecord[] {
  const naming: string[] = []
  for (const [id, { work }] of useSummaries()) {
    if (id !== hiveId && work.otherHiveIds?.includes(hiveId)) naming.push(hivePartition(id))
  }
  return usePartitions(naming)
    .contents.flatMap(history => liveOfType(history, 'action'))
    .filter(({ data }) => data.otherHiveId === hiveId)
}
