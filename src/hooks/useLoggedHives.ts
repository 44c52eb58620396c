import { loggedHives, type Round } from '@/domain/quickLog/round'
import { useLogbook } from './useLogbook'
import { useQuickLog } from './useQuickLog'
import { useSummaries } from './useSummaries'

export function useLoggedHives(round: Round): ReadonlySet<string> {
  const save = useQuickLog(state => state.lastSave)
  // A save is confirmed a moment before its hive's summary shows it.
  const unapplied = useLogbook(({ hiveOps }) => !!save && (hiveOps.get(save.hiveId) ?? 0) < save.op)
  const logged = loggedHives(round, useSummaries())
  return save && unapplied && round.done.includes(save.hiveId)
    ? new Set([...logged, save.hiveId])
    : logged
}
