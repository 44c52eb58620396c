import { setTimeout as delay } from 'node:timers/promises'
import type { FastifyInstance } from 'fastify'

interface Chore {
  /** For the log. */
  name: string
  pauseMs: number
  /** Closing the server waits for it, so it should end soon after `closing` is aborted. */
  run(closing: AbortSignal): Promise<void>
}

/** Runs a chore once the server listens, and again after each pause. */
export function repeatWhileServing(app: FastifyInstance, { name, pauseMs, run }: Chore): void {
  const closing = new AbortController()
  const { signal } = closing
  let running: Promise<void> | undefined

  async function repeat(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((err: unknown) => app.log.error({ err }, `${name} failed`))
      await delay(pauseMs, undefined, { signal, ref: false }).catch(() => {})
    }
  }

  app.addHook('onListen', async () => {
    running = repeat()
  })
  app.addHook('preClose', async () => {
    closing.abort()
    await running
  })
}
