import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { newestFirst } from '../time/newestFirst'

export type ActionRecord = RecordOf<'action'>

export function actionsNewestFirst(history: readonly AnyRecord[]): ActionRecord[] {
  return newestFirst(liveOfType(history, 'action'))
}
