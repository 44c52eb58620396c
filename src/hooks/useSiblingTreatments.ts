import type { RecordOf } from '@/domain/records/record'
import { siblingsOf } from '@/domain/treatments/siblings'
import { hivePartition } from '@/services/logbook/partitionNames'
import { useHiveIndex } from './useLogbook'
import { usePartitions } from './usePartition'

/** The same treatment of the apiary's other hives. Empty until their histories are read. */
export function useSiblingTreatments(
  record: RecordOf<'treatment'>,
  apiaryId: string,
): RecordOf<'treatment'>[] {
  const hives = useHiveIndex().hivesByApiary.get(apiaryId) ?? []
  const { contents } = usePartitions(hives.map(({ id }) => hivePartition(id)))
  return contents.flatMap(history => siblingsOf(record, history))
}
