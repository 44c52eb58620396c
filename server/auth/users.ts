import { randomUUID } from 'node:crypto'
import type { Credentials } from '@/domain/account/account'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import { FIRST_HEAD } from '../sync/heads'
import { hashPassword, isPasswordOf } from './passwords'

export async function createUser(db: Database, { email, password }: Credentials): Promise<string> {
  const created = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      password_hash: await hashPassword(password),
      password_changed_at: '',
      stored_bytes: 0,
      head: FIRST_HEAD,
      created_at: new Date().toISOString(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!created) throw new HttpError(409, 'email_taken', 'That email already has an account.')
  return created.id
}

export async function findUserId(db: Database, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst()
  return user?.id
}

export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<string> {
  const userId = await findUserId(db, email)
  if (userId && (await isPasswordOf(db, userId, password))) return userId
  throw new HttpError(401, 'wrong_credentials', 'The email or password is wrong.')
}
