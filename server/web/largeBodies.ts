import type { FastifyInstance, FastifyRequest } from 'fastify'
import { HttpError } from '../errors'

export const SMALL_BODY_BYTES = 64 * 1024

// In units of the largest body allowed. No account can take up all the room with stalled requests.
const ROOM_FOR_ALL = 2
const ROOM_FOR_ONE_ACCOUNT = 1
const RETRY_SECONDS = 5

/**
 * Bounds the memory that this scope's request bodies hold together, by their announced sizes. One
 * that does not fit is told to retry, unread. Small ones always fit. Add it after `requireUser`.
 */
export function limitLargeBodies(app: FastifyInstance, largestBytes: number): void {
  const admitted = new Map<FastifyRequest, number>()

  function fits(userId: string, bytes: number): boolean {
    let all = bytes
    let own = bytes
    for (const [other, otherBytes] of admitted) {
      all += otherBytes
      if (other.userId === userId) own += otherBytes
    }
    return all <= ROOM_FOR_ALL * largestBytes && own <= ROOM_FOR_ONE_ACCOUNT * largestBytes
  }

  app.addHook('onRequest', async (request, reply) => {
    const { headers, raw, userId } = request
    const announced = headers['transfer-encoding'] ? Infinity : (headers['content-length'] ?? 0)
    const bytes = Math.min(Number(announced), largestBytes)
    if (bytes <= SMALL_BODY_BYTES || raw.destroyed) return
    if (!fits(userId, bytes)) {
      reply.header('retry-after', RETRY_SECONDS)
      throw new HttpError(503, 'busy', 'Too much is being sent at once. Try again shortly.')
    }
    admitted.set(request, bytes)
    // A body that has all arrived is held until it is answered, even if its sender has gone.
    raw.once('close', () => raw.readableEnded || admitted.delete(request))
  })
  app.addHook('onSend', async request => void admitted.delete(request))
}
