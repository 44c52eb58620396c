import { randomInt } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import { RESET_CODE_DIGITS, type PasswordReset } from '@/domain/account/account'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import { countAttempt, forgetAttempts } from './attempts'
import { hashPassword, storePassword } from './passwords'
import { findUserId } from './users'

const VALID_MS = 60 * 60_000

const wrongCode = (): HttpError =>
  new HttpError(400, 'wrong_code', 'The code is wrong or has expired.')

/** Gives a new code in two groups, as it is shown. The earlier one stands if `deliver` rejects. */
export async function issueResetCode(
  db: Database,
  userId: string,
  deliver?: (code: string) => Promise<void>,
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0')
  const shown = `${code.slice(0, RESET_CODE_DIGITS / 2)} ${code.slice(RESET_CODE_DIGITS / 2)}`
  const row = { hash: await hash(code), expires_at: new Date(Date.now() + VALID_MS).toISOString() }
  await deliver?.(shown)
  await db
    .insertInto('reset_codes')
    .values({ user_id: userId, ...row })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(row))
    .execute()
  await forgetAttempts(db, userId, 'code')
  return shown
}

/** Spends the code, sets the password and signs every device out. Gives the user's id. */
export async function resetPassword(database: Database, reset: PasswordReset): Promise<string> {
  const userId = await findUserId(database, reset.email)
  if (!userId) throw wrongCode()
  await countAttempt(database, userId, 'code')
  const issued = await database
    .selectFrom('reset_codes')
    .select('hash')
    .where('user_id', '=', userId)
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirst()
  if (!issued || !(await verify(issued.hash, reset.code))) throw wrongCode()

  const hashed = await hashPassword(reset.newPassword)
  await database.transaction().execute(async db => {
    // Of two requests with the same code, only one deletes it.
    const { numDeletedRows } = await db
      .deleteFrom('reset_codes')
      .where('user_id', '=', userId)
      .where('hash', '=', issued.hash)
      .executeTakeFirstOrThrow()
    if (!numDeletedRows) throw wrongCode()
    await storePassword(db, userId, hashed)
    await db.deleteFrom('tokens').where('user_id', '=', userId).execute()
    await forgetAttempts(db, userId, 'password', 'code')
  })
  return userId
}
