import { activeHives } from '@/domain/hives/hiveIndex'
import type { HiveSummaries } from '@/domain/hives/summary'
import { sortByName } from '@/domain/lists/naturalOrder'
import {
  beginRound,
  resumed,
  roundUnderWay,
  skipCurrent,
  walkedOrder,
  walkingOrder,
  withHives,
  type Round,
} from '@/domain/quickLog/round'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { readJson, writeJson } from '@/services/storage/keyValue'
import { logged } from '@/services/diagnostics/errorLog'
import { raiseShield } from '../shieldStore'
import { holdsAnswers, NO_TROUBLE, withoutEmptyDrafts } from './quickLogState'
import type { QuickLog } from './quickLogStore'

const walkKey = (apiaryId: string): string => `walk:${apiaryId}`

const summariesOf = ({ logbook }: QuickLog): HiveSummaries => logbook.state.getState().summaries

function activeIds({ logbook }: QuickLog, apiaryId: string): string[] {
  const hives = activeHives(hiveIndexOf(logbook.state.getState()), apiaryId)
  return sortByName(hives).map(({ id }) => id)
}

function setRound(quickLog: QuickLog, round: Round): void {
  raiseShield()
  const kept = quickLog.state.getState()
  const rounds = { ...kept.rounds, [round.apiaryId]: { ...round, touchedAt: Date.now() } }
  void quickLog.change({ rounds, drafts: withoutEmptyDrafts(kept), ...NO_TROUBLE })
}

export async function finishRound(quickLog: QuickLog, apiaryId: string): Promise<void> {
  const round = quickLog.state.getState().rounds[apiaryId]
  if (!round) return
  if (round.done.length > 0) {
    // The order is a convenience, so a fault in keeping it stops nothing.
    const { deviceOnly } = quickLog.logbook
    await writeJson(deviceOnly, walkKey(apiaryId), walkedOrder(round)).catch(
      logged('storing the walking order'),
    )
  }
  const { [apiaryId]: _finished, ...rounds } = quickLog.state.getState().rounds
  await quickLog.change({ rounds })
}

/** Goes on with this apiary's round if one is under way, or begins one. */
export async function enterRound(quickLog: QuickLog, apiaryId: string): Promise<void> {
  const { rounds, drafts, lastSave } = quickLog.state.getState()
  const active = activeIds(quickLog, apiaryId)
  const round = roundUnderWay(rounds, apiaryId, Date.now())
  if (round) {
    const midAnswer = holdsAnswers(drafts[round.current ?? ''])
    return setRound(quickLog, midAnswer ? round : resumed(round, active, summariesOf(quickLog)))
  }
  for (const id of Object.keys(rounds)) {
    if (!roundUnderWay(rounds, id, Date.now())) await finishRound(quickLog, id)
  }
  const { deviceOnly } = quickLog.logbook
  const lastWalk = await readJson<string[]>(deviceOnly, walkKey(apiaryId)).catch(
    logged('reading the walking order'),
  )
  const order = walkingOrder(active, lastWalk ?? [])
  // The last round's Undo must not reach into this one.
  if (lastSave?.apiaryId === apiaryId) quickLog.state.setState({ lastSave: null })
  setRound(quickLog, beginRound(apiaryId, order, Date.now(), summariesOf(quickLog)))
}

export function followHives(quickLog: QuickLog, apiaryId: string): void {
  const { rounds } = quickLog.state.getState()
  const round = rounds[apiaryId]
  if (!round) return
  const followed = withHives(round, activeIds(quickLog, apiaryId))
  void quickLog.change({ rounds: { ...rounds, [apiaryId]: followed } })
}

export function skipHive(quickLog: QuickLog, apiaryId: string): void {
  const round = quickLog.state.getState().rounds[apiaryId]
  if (round) setRound(quickLog, skipCurrent(round, summariesOf(quickLog)))
}

/** Null goes to the closing summary. */
export function jumpToHive(quickLog: QuickLog, apiaryId: string, hiveId: string | null): void {
  const round = quickLog.state.getState().rounds[apiaryId]
  if (round) setRound(quickLog, { ...round, current: hiveId })
}
