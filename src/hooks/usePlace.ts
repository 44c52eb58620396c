import { apiaryIdOf, apiaryNameOf, type Placed } from '@/domain/work/place'
import { placesOf } from '@/services/logbook/places'
import { useLogbook } from './useLogbook'

/** The apiary in which a record's hive stood at its time. */
export function usePlace(record: Placed & { at: string }): { id: string; name?: string } {
  return {
    id: useLogbook(state => apiaryIdOf(placesOf(state), record, record.at)),
    name: useLogbook(state => apiaryNameOf(placesOf(state), record, record.at)),
  }
}
