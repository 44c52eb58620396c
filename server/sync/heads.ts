import { randomBytes } from 'node:crypto'
import type { Database } from '../database/tables'
import { HttpError, signedOut } from '../errors'

// A head is `<stamp>.<random>`. The random part keeps a restored server from reissuing a lost one.
export const FIRST_HEAD = '0.0'

const HEAD_SHAPE = /^\d+\.[0-9a-f]+$/

/** A stamp is the time of receipt in microseconds, raised where needed to keep rising. */
export const stampAt = (time: number): number => time * 1000

export function newHead(stamp: number): string {
  return `${stamp}.${randomBytes(6).toString('hex')}`
}

export function stampOfHead(head: string): number {
  return Number.parseInt(head, 10)
}

export async function currentHead(db: Database, userId: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('head')
    .where('id', '=', userId)
    .executeTakeFirst()
  if (!user) throw signedOut()
  return user.head
}

export async function requireKnownHead(
  db: Database,
  userId: string,
  seen: string | null | undefined,
): Promise<void> {
  if (!seen || seen === FIRST_HEAD) return
  // PostgreSQL fails on some text, such as NUL, where it should find nothing.
  const known =
    HEAD_SHAPE.test(seen) &&
    (await db
      .selectFrom('heads')
      .select('head')
      .where('user_id', '=', userId)
      .where('head', '=', seen)
      .executeTakeFirst())
  if (!known) {
    throw new HttpError(409, 'unknown_head', 'Push all records again, and pull from the start.')
  }
}
