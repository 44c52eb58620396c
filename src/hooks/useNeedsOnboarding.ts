import { settingsRecordOf, hiveIndexOf } from '@/services/logbook/coreRecords'
import { useSyncStore } from '@/stores/syncStore'
import { useLogbook } from './useLogbook'

/** Null while a first sync is still finding out whether the account is new. */
export function useNeedsOnboarding(): boolean | null {
  const trying = useSyncStore(({ outcome }) => outcome === null)
  return useLogbook(state => {
    if (settingsRecordOf(state) || hiveIndexOf(state).apiaryById.size > 0) return false
    return state.hasPulled || (trying ? null : false)
  })
}
