import type { RecordOf } from '@/domain/records/record'
import type { Treatment } from '@/domain/records/treatments'
import { hivesTreatedBeside, siblingsOf } from '@/domain/treatments/siblings'
import { hivePartition } from '@/services/logbook/partitionNames'
import { useHiveIndex } from './useLogbook'
import { usePartitions } from './usePartition'
import { useSummaries } from './useSummaries'

/** The same treatment of other hives. Empty until their histories are read. */
export function useSiblingTreatments(treatment: Treatment): RecordOf<'treatment'>[] {
  const places = { hiveIndex: useHiveIndex(), summaries: useSummaries() }
  const { contents } = usePartitions(hivesTreatedBeside(treatment, places).map(hivePartition))
  return contents.flatMap(history => siblingsOf(treatment, history, places))
}
