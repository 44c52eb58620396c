import { randomBytes } from 'node:crypto'
import type { Database } from '../database/tables'
import { HttpError, signedOut } from '../errors'

// A head is `<stamp>.<random>`. The random part keeps a restored server from reissuing a lost one.
export const FIRST_HEAD = '0.0'

const KEPT_HEADS = 100_000
const HEAD_SHAPE = /^\d+\.[0-9a-f]+$/

/** A stamp is the time of receipt in microseconds, raised where needed to keep rising. */
export const stampAt = (time: number): number => time * 1000

/** A device that comes back with a dropped one only sends and pulls everything again. */
export async function dropOldHeads(db: Database, userId: string, kept = KEPT_HEADS): Promise<void> {
  const oldestKept = db
    .selectFrom('heads')
    .select('head')
    .where('user_id', '=', userId)
    .orderBy('head', 'desc')
    .limit(1)
    .offset(kept - 1)
  await db
    .deleteFrom('heads')
    .where('user_id', '=', userId)
    .where('head', '<', oldestKept)
    .execute()
}

export async function issueHead(db: Database, userId: string, stamp: number): Promise<string> {
  const head = `${stamp}.${randomBytes(6).toString('hex')}`
  await db.insertInto('heads').values({ user_id: userId, head }).execute()
  // One time in 4,096.
  if (head.endsWith('000')) await dropOldHeads(db, userId)
  return head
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
