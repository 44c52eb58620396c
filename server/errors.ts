import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'

export const errorReplySchema = z.object({ code: z.string(), message: z.string() })

/** A rejection whose `code` the app translates. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message)
  }
}

export const signedOut = (): HttpError => new HttpError(401, 'signed_out', 'Sign in again.')

export const DISK_FULL = { code: 'disk_full', message: 'The server’s disk is full.' }

// The last is PostgreSQL's.
const NO_SPACE = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', '53100']

export const isDiskFull = ({ code }: { code: string }): boolean => NO_SPACE.includes(code)

const MESSAGE_LENGTH = 500

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' }

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const status = error.statusCode ?? 500
  if (error instanceof HttpError || status < 500) {
    const code = error instanceof HttpError ? error.code : (CODES[status] ?? 'invalid_request')
    return reply.status(status).send({ code, message: error.message.slice(0, MESSAGE_LENGTH) })
  }
  if (isDiskFull(error)) {
    request.log.error({ err: error, req: request }, 'the disk is full, so nothing can be stored')
    return reply.status(507).send(DISK_FULL)
  }
  request.log.error({ err: error, req: request }, 'request failed')
  return reply.status(500).send({ code: 'server_error', message: 'The server failed.' })
}
