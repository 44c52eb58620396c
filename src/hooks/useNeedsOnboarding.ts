import { useState } from 'react'
import { settingsRecordOf, hiveIndexOf } from '@/services/logbook/coreRecords'
import { useSyncStore } from '@/stores/syncStore'
import { useLogbook } from './useLogbook'

/** Null while a first sync is still finding out whether the account is new. */
export function useNeedsOnboarding(): boolean | null {
  const trying = useSyncStore(({ outcome }) => outcome === null)
  const isNew = useLogbook(state => {
    if (settingsRecordOf(state) || hiveIndexOf(state).apiaryById.size > 0) return false
    return state.isComplete || (trying && !state.repair ? null : false)
  })
  // Once the app itself shows, a form may be open, and nothing may take its place.
  const [isInUse, setInUse] = useState(isNew === false)
  if (isNew === false && !isInUse) setInUse(true)
  return !isInUse && isNew
}
