import { hash, verify } from '@node-rs/argon2'
import type { Database } from '../database/tables'
import { countAttempt, forgetAttempts } from './attempts'

// The same password can arrive composed or decomposed, depending on the keyboard.
const normalized = (password: string): string => password.normalize('NFKC')

export const hashPassword = (password: string): Promise<string> => hash(normalized(password))

/** Rejects with 429 after too many wrong ones in a row. */
export async function isPasswordOf(db: Database, userId: string, typed: string): Promise<boolean> {
  await countAttempt(db, userId, 'password')
  const user = await db
    .selectFrom('users')
    .select('password_hash')
    .where('id', '=', userId)
    .executeTakeFirst()
  if (!user || !(await verify(user.password_hash, normalized(typed)))) return false
  await forgetAttempts(db, userId, 'password')
  return true
}

/** Also ends any reset code. Call it in the transaction that revokes the old password's tokens. */
export async function storePassword(db: Database, userId: string, hashed: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ password_hash: hashed, password_changed_at: new Date().toISOString() })
    .where('id', '=', userId)
    .execute()
  await db.deleteFrom('reset_codes').where('user_id', '=', userId).execute()
}
