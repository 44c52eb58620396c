import rateLimit from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'

const WINDOW_MS = 15 * 60_000
// Leaves room for a class of beekeepers on one Wi-Fi.
const ADDRESS_LIMIT = 100
const ACCOUNT_LIMITS = { password: 10, code: 10, mail: 3 }

type Kind = keyof typeof ACCOUNT_LIMITS

/** A program on the server's own machine, and not a proxy there that passes a request on. */
function isLocal({ socket, headers }: FastifyRequest): boolean {
  const forwarded = headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip']
  return !forwarded && /^(::1$|(::ffff:)?127\.)/.test(socket.remoteAddress ?? '')
}

/** One allowance for each address, shared by the routes of this scope. Each process has its own. */
export async function limitByAddress(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { max: ADDRESS_LIMIT, timeWindow: WINDOW_MS, allowList: isLocal })
}

/**
 * Call it before checking a guess, so that guesses sent at once are all counted. The count is in
 * the database, where every process and every address shares it.
 */
export async function countAttempt(db: Database, userId: string, kind: Kind): Promise<void> {
  const now = Date.now()
  await db
    .deleteFrom('attempts')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', new Date(now).toISOString())
    .execute()
  const { tries } = await db
    .insertInto('attempts')
    .values({
      user_id: userId,
      kind,
      tries: 1,
      expires_at: new Date(now + WINDOW_MS).toISOString(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['user_id', 'kind'])
        .doUpdateSet(eb => ({ tries: eb('attempts.tries', '+', 1) })),
    )
    .returning('tries')
    .executeTakeFirstOrThrow()
  if (tries > ACCOUNT_LIMITS[kind]) {
    throw new HttpError(429, 'rate_limited', 'Too many attempts. Try again in 15 minutes.')
  }
}

export async function forgetAttempts(
  db: Database,
  userId: string,
  ...kinds: Kind[]
): Promise<void> {
  await db.deleteFrom('attempts').where('user_id', '=', userId).where('kind', 'in', kinds).execute()
}
