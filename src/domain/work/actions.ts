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
