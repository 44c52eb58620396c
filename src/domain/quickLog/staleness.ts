import { dayOf } from '../time/days'

// A visit that runs over midnight is still one visit.
const SAME_VISIT_MS = 3_600_000

/** Whether something entered then belongs to an earlier day's visit than the one made now. */
export function isFromEarlierVisit(enteredAt: number, now: number): boolean {
  return now - enteredAt > SAME_VISIT_MS && dayOf(enteredAt) < dayOf(now)
}
