import { randomUUID } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import type { Credentials } from '@/domain/account'
import type { Database } from '../database/tables'
import { Refusal } from '../errors'
import { FIRST_HEAD } from '../sync/heads'

// The same password can arrive composed or decomposed, depending on the keyboard.
const normalized = (password: string): string => password.normalize('NFKC')

export async function createUser(db: Database, { email, password }: Credentials): Promise<string> {
  const created = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      password_hash: await hash(normalized(password)),
      head: FIRST_HEAD,
      created_at: new Date().toISOString(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!created) throw new Refusal(409, 'email_taken', 'That email already has an account.')
  return created.id
}

export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst()
  if (user && (await verify(user.password_hash, normalized(password)))) return user.id
  throw new Refusal(401, 'wrong_credentials', 'The email or password is wrong.')
}
