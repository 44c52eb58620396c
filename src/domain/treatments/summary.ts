import { addDays, dayOf } from '../time/days'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Treatment } from '../records/treatments'
import { isInWithdrawal, withdrawalEndsAt } from './withdrawal'

const RECENT_DAYS = 31
// Kept whatever their age, so that one record from a phone with a wrong clock hides nothing.
const ALWAYS_KEPT = 2

interface TreatmentWindow extends Pick<
  Treatment,
  'product' | 'startAt' | 'endAt' | 'withdrawalDays'
> {
  id: string
  /** The withdrawal's end, worked out once: lists compare it for every hive. */
  lastDay: string
  /** Applications to be reminded of: the repeats, and the first if it was entered beforehand. */
  applyOn: string[]
}

/** The windows that can still matter, the one that ends last first. */
export type TreatmentSummary = TreatmentWindow[]

function windowOf({ id, updatedAt, stamps, data }: RecordOf<'treatment'>): TreatmentWindow {
  const { product, startAt, endAt, withdrawalDays, applications } = data
  const repeats = (applications ?? []).map(({ at }) => at)
  // Its first write, so that an edit on the day does not make a plan look like work done.
  const enteredOn = dayOf(stamps?.base.updatedAt ?? updatedAt)
  const applyOn = [...new Set(startAt > enteredOn ? [startAt, ...repeats] : repeats)].sort()
  return { id, product, startAt, endAt, withdrawalDays, lastDay: withdrawalEndsAt(data), applyOn }
}

/** Today is no earlier than the newest write, so what ended well before that write is over. */
export function summarizeTreatments(history: readonly AnyRecord[]): TreatmentSummary {
  const treatments = liveOfType(history, 'treatment')
  if (treatments.length === 0) return []
  const newestWrite = Math.max(...treatments.map(({ updatedAt }) => Date.parse(updatedAt)))
  const horizon = addDays(dayOf(newestWrite), -RECENT_DAYS)
  return treatments
    .map(record => ({ record, end: withdrawalEndsAt(record.data) }))
    .sort((a, b) => Date.parse(b.end) - Date.parse(a.end) || (a.record.id < b.record.id ? -1 : 1))
    .filter(({ end }, rank) => rank < ALWAYS_KEPT || end >= horizon)
    .map(({ record }) => windowOf(record))
}

export type TreatmentPhase = 'planned' | 'treating' | 'withdrawal' | 'over'

export function phaseOn(
  treatment: Pick<Treatment, 'startAt' | 'endAt' | 'withdrawalDays'>,
  day: string,
): TreatmentPhase {
  if (day < treatment.startAt) return 'planned'
  if (day <= treatment.endAt) return 'treating'
  return isInWithdrawal(treatment, day) ? 'withdrawal' : 'over'
}

/** Null when no treatment holds the hive's honey back on `day`. */
export function standingPhase(
  windows: TreatmentSummary,
  day: string,
): 'treating' | 'withdrawal' | null {
  const phases = windows.map(window => phaseOn(window, day))
  return (['treating', 'withdrawal'] as const).find(phase => phases.includes(phase)) ?? null
}

/** The last day of the unbroken run of windows that covers `day`; null if none does. */
export function withheldThrough(windows: TreatmentSummary, day: string): string | null {
  const covering = windows.find(({ startAt, lastDay }) => startAt <= day && day <= lastDay)
  if (!covering) return null
  if (covering === windows[0]) return covering.lastDay
  return withheldThrough(windows, addDays(covering.lastDay, 1)) ?? covering.lastDay
}
