import type { Holding } from '@/domain/reminders/reminders'
import { deviceDefaults } from '../device/locale'
import { settingsRecordOf, yardsOf } from './coreRecords'
import type { Logbook } from './logbook'
import type { LogbookState } from './logbookState'

export function holdingOf(state: LogbookState): Holding {
  const settings = settingsRecordOf(state)?.data ?? deviceDefaults
  return { yards: yardsOf(state), summaries: state.summaries, settings }
}

/** Settings share a shelf with the yards, so a change of either makes new yards. */
function isSameHolding(a: Holding, b: Holding): boolean {
  return a.yards === b.yards && a.summaries === b.summaries
}

export function onHoldingChange({ state }: Logbook, callback: () => void): () => void {
  return state.subscribe((now, before) => {
    if (!isSameHolding(holdingOf(now), holdingOf(before))) callback()
  })
}
