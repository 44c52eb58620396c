import { formatsFor } from '@/domain/formats'
import type { Holding } from '@/domain/reminders/reminders'
import { i18n } from '@/lib/i18n'
import type { Wording } from '@/lib/reminderText'
import { deviceDefaults, regionalLocale } from '@/services/device/locale'
import { settingsRecordOf, yardsOf } from '@/services/storage/coreRecords'
import type { Logbook } from '@/services/storage/logbook'
import type { LogbookState } from '@/services/storage/logbookState'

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

export function wordingFor({ settings }: Holding): Wording {
  return { t: i18n.t, formats: formatsFor(regionalLocale(i18n.language), settings.units) }
}
