import { setTimeout as delay } from 'node:timers/promises'
import type { FastifyBaseLogger, FastifyInstance } from 'fastify'

export const DAY_MS = 86_400_000

/** Background work that is done at start, after each pause and when woken, never twice at once. */
export interface Chore {
  /** For the log. */
  name: string
  pauseMs: number
  /** Stopping waits for it. */
  run(stopping: AbortSignal): Promise<void>
}

interface RunningChore {
  wake(): void
  stop(): Promise<void>
}

export function startChore({ name, pauseMs, run }: Chore, log: FastifyBaseLogger): RunningChore {
  const stopping = new AbortController()
  let pause = new AbortController()

  async function repeat(): Promise<void> {
    while (!stopping.signal.aborted) {
      // Made before the run, so that a wake during it is not lost.
      pause = new AbortController()
      await run(stopping.signal).catch((err: unknown) => log.error({ err }, `${name} failed`))
      await delay(pauseMs, undefined, { signal: pause.signal, ref: false }).catch(() => {})
    }
  }

  const running = repeat()
  return {
    wake: () => pause.abort(),
    stop() {
      stopping.abort()
      pause.abort()
      return running
    },
  }
}

/** Gives the function that wakes it. */
export function runWhileServing(app: FastifyInstance, chore: Chore): () => void {
  let running: RunningChore | undefined
  app.addHook('onListen', async () => {
    running = startChore(chore, app.log)
  })
  app.addHook('preClose', async () => running?.stop())
  return () => running?.wake()
}
