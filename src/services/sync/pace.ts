import { PAGE_LIMIT, PUSH_LIMIT } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { Replica } from '../logbook/replica'

const LARGEST = { pushSize: PUSH_LIMIT, pageSize: PAGE_LIMIT }
// Well inside a request's deadline, so that the signal may halve while it travels.
const COMFORTABLE_MS = 8000
const STEP = 4

type Direction = keyof typeof LARGEST

/** How many records the signal has lately carried in one request. */
export function paceOf({ checkpoint }: Replica, direction: Direction): number {
  return checkpoint[direction] ?? LARGEST[direction]
}

/**
 * Makes a request of `size` records. One that times out, or breaks off after a long while, makes
 * the next smaller. A quick one makes it larger, by what `carried` says that it held. The sizes
 * are stored, because a background task may not live to make a second attempt.
 */
export async function paced<T>(
  replica: Replica,
  direction: Direction,
  size: number,
  request: () => Promise<T>,
  carried: (reply: T) => number = () => size,
): Promise<T> {
  const before = paceOf(replica, direction)
  const startedAt = Date.now()
  const speed = (): number => COMFORTABLE_MS / Math.max(1, Date.now() - startedAt)

  async function setPace(wanted: number): Promise<void> {
    const pace = Math.max(1, Math.min(LARGEST[direction], Math.floor(wanted)))
    if (pace !== before) await replica.saveCheckpoint({ [direction]: pace })
  }

  const reply = await request().catch(async (error: unknown) => {
    if (error instanceof ApiFailure && (error.timedOut || speed() < 1)) await setPace(size / STEP)
    throw error
  })
  await setPace(Math.max(before, carried(reply) * Math.min(STEP, speed())))
  return reply
}
