import type { RecordOf } from '@/domain/records/record'
import { siblingsOf } from '@/domain/treatments/siblings'
import { hiveShelf } from '@/services/logbook/shelfNames'
import { useYards } from './useLogbook'
import { useShelves } from './useShelf'

/** The same treatment of the apiary's other hives. Empty until their histories are read. */
export function useSiblingTreatments(
  record: RecordOf<'treatment'>,
  apiaryId: string,
): RecordOf<'treatment'>[] {
  const hives = useYards().hivesByApiary.get(apiaryId) ?? []
  const { contents } = useShelves(hives.map(({ id }) => hiveShelf(id)))
  return contents.flatMap(history => siblingsOf(record, history))
}
