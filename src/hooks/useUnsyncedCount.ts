import { countWaiting } from '@/services/logbook/logbookState'
import { useLogbook } from './useLogbook'

/** Records that only this device holds: those that wait, and those that the server rejected. */
export function useUnsyncedCount(): number {
  return useLogbook(state => countWaiting(state) + state.rejections.size)
}
