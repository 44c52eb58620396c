import { sortByName } from '@/domain/lists/naturalOrder'
import {
  beginRound,
  isResumable,
  skipCurrent,
  walkedOrder,
  walkingOrder,
  withHives,
  type Round,
} from '@/domain/quickLog/round'
import { activeHives } from '@/domain/hives/hiveIndex'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { readJson, writeJson } from '@/services/storage/keyValue'
import { raiseShield } from '../shieldStore'
import { NO_PROBLEMS } from './quickLogState'
import type { QuickLog } from './quickLogStore'

const walkKey = (apiaryId: string): string => `walk:${apiaryId}`

function activeIds({ logbook }: QuickLog, apiaryId: string): string[] {
  return sortByName(activeHives(hiveIndexOf(logbook.state.getState()), apiaryId)).map(
    ({ id }) => id,
  )
}

function setRound(quickLog: QuickLog, round: Round | null): Promise<void> {
  raiseShield()
  const touched = round && { ...round, touchedAt: Date.now() }
  return quickLog.change({ round: touched, problems: NO_PROBLEMS, failure: null })
}

/** The order is a convenience, so a fault in keeping it stops nothing. */
async function rememberWalk({ logbook, state }: QuickLog): Promise<void> {
  const { round } = state.getState()
  if (!round?.done.length) return
  await writeJson(logbook.deviceOnly, walkKey(round.apiaryId), walkedOrder(round)).catch(() => {})
}

/** Goes on with this apiary's round if one is under way, or begins one. */
export async function enterRound(quickLog: QuickLog, apiaryId: string): Promise<void> {
  const { round } = quickLog.state.getState()
  if (round && isResumable(round, apiaryId, Date.now())) return followHives(quickLog)
  await rememberWalk(quickLog)
  const { deviceOnly } = quickLog.logbook
  const lastWalk = await readJson<string[]>(deviceOnly, walkKey(apiaryId)).catch(() => null)
  const order = walkingOrder(activeIds(quickLog, apiaryId), lastWalk ?? [])
  // The last round's Undo must not reach into this one.
  quickLog.state.setState({ lastSave: null })
  void setRound(quickLog, beginRound(apiaryId, order, Date.now()))
}

export function followHives(quickLog: QuickLog): void {
  const { round } = quickLog.state.getState()
  if (round) void quickLog.change({ round: withHives(round, activeIds(quickLog, round.apiaryId)) })
}

export function skipHive(quickLog: QuickLog): void {
  const { round } = quickLog.state.getState()
  if (round) void setRound(quickLog, skipCurrent(round))
}

/** Null goes to the closing summary. */
export function jumpToHive(quickLog: QuickLog, hiveId: string | null): void {
  const { round } = quickLog.state.getState()
  if (round) void setRound(quickLog, { ...round, current: hiveId })
}

export async function finishRound(quickLog: QuickLog, apiaryId: string): Promise<void> {
  if (quickLog.state.getState().round?.apiaryId !== apiaryId) return
  await rememberWalk(quickLog)
  await setRound(quickLog, null)
}
