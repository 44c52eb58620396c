import { addDays } from '../time/days'
import type { Treatment } from '../records/treatments'

type Dates = Pick<Treatment, 'startAt' | 'endAt' | 'withdrawalDays'>

export function withdrawalEndsAt({ endAt, withdrawalDays }: Dates): string {
  return addDays(endAt, withdrawalDays)
}

/** The window runs from the start through the withdrawal's end, both included, even with 0 days. */
export function isInWithdrawal(treatment: Dates, day: string): boolean {
  return treatment.startAt <= day && day <= withdrawalEndsAt(treatment)
}
