import type { Places } from '@/domain/work/place'
import { hiveIndexOf } from './coreRecords'
import type { LogbookState } from './logbookState'

export function placesOf(state: LogbookState): Places {
  return { hiveIndex: hiveIndexOf(state), summaries: state.summaries }
}
