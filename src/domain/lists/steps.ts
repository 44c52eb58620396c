/**
 * Long work that can be put down between its steps, so that a screen does not freeze. Each step
 * ends by saying how far its loop is, from 0 to 1. `paced` in `services/pacing` runs it.
 */
export type Steps<T> = Generator<number, T, void>

const ITEMS_PER_STEP = 100

/** A short list is one step, so it is never put down. */
export function* eachInSteps<T>(
  items: readonly T[],
  visit: (item: T, index: number) => unknown,
  perStep = ITEMS_PER_STEP,
): Steps<void> {
  for (let done = 0; done < items.length; done += perStep) {
    if (done > 0) yield done / items.length
    items.slice(done, done + perStep).forEach((item, index) => visit(item, done + index))
  }
}

export function* mapInSteps<T, R>(
  items: readonly T[],
  map: (item: T, index: number) => R,
  perStep?: number,
): Steps<R[]> {
  const results: R[] = []
  yield* eachInSteps(items, (item, index) => results.push(map(item, index)), perStep)
  return results
}

/** For a part of larger work: each of its steps says `share`, which is how far the whole is. */
export function* within<T>(share: number, steps: Steps<T>): Steps<T> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value
    yield share
  }
}

/** With no pause, for work that is known to be short. */
export function finished<T>(steps: Steps<T>): T {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}
