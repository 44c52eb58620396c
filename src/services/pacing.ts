import type { Steps } from '@/domain/lists/steps'

/** Hears how far long work is, from 0 to 1. It may throw, to stop that work. */
export type OnProgress = (share: number) => void

const TURN_MS = 40

// One clock for all, or each stage of a job would add a slice of its own to the pause.
let lastTurnAt = 0

// The device's clock may be set back.
const isTurnDue = (): boolean => Math.abs(Date.now() - lastTurnAt) >= TURN_MS

/** Awaits `turn`, which lets the screen be drawn, if it has waited long enough for that. */
export async function paceBy(turn: () => Promise<unknown>): Promise<void> {
  if (!isTurnDue()) return
  await turn()
  lastTurnAt = Date.now()
}

/** For long work to await often. Now and then it lets the screen have a turn. */
export function pace(onProgress?: OnProgress, share = 0): Promise<void> {
  return paceBy(() => {
    onProgress?.(share)
    return new Promise(resolve => setTimeout(resolve))
  })
}

/** Runs all the steps, and gives what they return. */
export async function paced<T>(steps: Steps<T>, onProgress?: OnProgress): Promise<T> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value
    if (isTurnDue()) await pace(onProgress, step.value)
  }
}

/** For a stage that takes the whole work from one share to another. */
export function between(from: number, to: number, onProgress?: OnProgress): OnProgress {
  return share => onProgress?.(from + share * (to - from))
}
