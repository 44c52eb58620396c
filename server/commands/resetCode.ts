import { emailField } from '@/domain/account/account'
import { issueResetCode } from '../auth/resetCodes'
import { findUserId } from '../auth/users'
import { readConfig, type Environment } from '../config'
import { openDatabase } from '../database/open'
import { requireStoredData } from './storedData'

export async function resetCode(environment: Environment, typed: string): Promise<string> {
  const config = readConfig(environment)
  requireStoredData(config)
  const email = emailField.safeParse(typed).data
  const db = await openDatabase(config)
  try {
    const userId = email && (await findUserId(db, email))
    if (!userId) throw new Error(`No account has the email ${typed.trim()}.`)
    return `Code for ${email}: ${await issueResetCode(db, userId)}\nIt works once, for one hour.`
  } finally {
    await db.destroy()
  }
}
