import { createHash, randomBytes } from 'node:crypto'
import type { FastifyRequest } from 'fastify'
import type { Database } from '../database/tables'
import { signedOut } from '../errors'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireUser`. */
    userId: string
  }
}

// Tokens are 256 random bits, so a fast hash is enough to make a stolen table useless.
const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex')

function presentedHash(request: FastifyRequest): string {
  return hashOf(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '')
}

export async function issueToken(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  await db
    .insertInto('tokens')
    .values({ hash: hashOf(token), user_id: userId, created_at: new Date().toISOString() })
    .execute()
  return token
}

export async function revokePresentedToken(db: Database, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', presentedHash(request)).execute()
}

export async function revokeOtherTokens(db: Database, request: FastifyRequest): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('user_id', '=', request.userId)
    .where('hash', '!=', presentedHash(request))
    .execute()
}

/** An `onRequest` hook, so that a stranger's body is never read. */
export function requireUser(db: Database): (request: FastifyRequest) => Promise<void> {
  return async request => {
    const token = await db
      .selectFrom('tokens')
      .select('user_id')
      .where('hash', '=', presentedHash(request))
      .executeTakeFirst()
    if (!token) throw signedOut()
    request.userId = token.user_id
  }
}
