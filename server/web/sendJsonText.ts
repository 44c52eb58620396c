import type { Readable } from 'node:stream'
import type { FastifyReply } from 'fastify'

/** Records are stored as JSON, so replies that hold many are joined and not parsed again. */
export function sendJsonText(reply: FastifyReply, text: string | Readable): FastifyReply {
  return reply
    .type('application/json; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(text)
}
