import { useLogbook } from './useLogbook'
import { useUnsyncedCount } from './useUnsyncedCount'

interface Unsynced {
  records: number
  photos: number
  /** The server may lack more than those, and how much is not known. */
  isResending: boolean
  /** The device could be lost now with nothing gone. False while photos are still being counted. */
  isAllSynced: boolean
}

/** All that only this device holds. */
export function useUnsynced(): Unsynced {
  const records = useUnsyncedCount()
  const photos = useLogbook(({ waitingPhotos }) => waitingPhotos?.size)
  const isResending = useLogbook(state => state.isResending)
  const isAllSynced = records === 0 && photos === 0 && !isResending
  return { records, photos: photos ?? 0, isResending, isAllSynced }
}
