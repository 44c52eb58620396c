import { roundUnderWay, type Round } from '@/domain/quickLog/round'
import type { KeptQuickLog } from './quickLogState'

/** The apiary's round, if it is under way and anything has been done in it. */
export function resumableRound(
  { rounds, drafts }: KeptQuickLog,
  apiaryId: string,
  now: number,
): Round | null {
  const round = roundUnderWay(rounds, apiaryId, now)
  if (!round) return null
  return round.done.length + round.skipped.length > 0 || drafts[round.current ?? ''] ? round : null
}
