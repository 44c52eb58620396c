import type { Quantity } from '../display/units'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Action } from '../records/work'
import { newestFirst } from '../time/newestFirst'

export type ActionRecord = RecordOf<'action'>

export function actionsNewestFirst(history: readonly AnyRecord[]): ActionRecord[] {
  return newestFirst(liveOfType(history, 'action'))
}

/** What an action's amount measures. Null where it counts boxes, or the feed is not named. */
export function quantityOf({ kind, feed }: Pick<Action, 'kind' | 'feed'>): Quantity | null {
  if (kind === 'fed' && feed) return feed === 'syrup' ? 'volume' : 'weight'
  return kind === 'weighed' ? 'weight' : null
}

/** A move or a death is no visit. */
export function isVisit({ kind }: Action): boolean {
  return kind !== 'moved' && kind !== 'died'
}

/** The action's other hive as seen from `hiveId`, which can be either of the two; "" if none. */
export function otherHiveIdOf(action: Action, hiveId: string): string {
  return (action.hiveId === hiveId ? action.otherHiveId : action.hiveId) ?? ''
}
