import {
  allOfType,
  liveOfType,
  recordKey,
  type AnyRecord,
  type RecordOf,
} from '@/domain/records/record'
import type { Ledger } from '../sync/ledger'
import { isTokenOf, newToken } from './publicTokens'
import { Register } from './register'

const ISSUABLE_NUMBER = /^\d{4}-(\d{3}|[1-9]\d{3,6})$/

const now = (): string => new Date().toISOString()

async function indexHarvests({ db, userId }: Ledger, written: readonly AnyRecord[]): Promise<void> {
  const keys = allOfType(written, 'harvest').map(recordKey)
  if (keys.length === 0) return
  await db
    .deleteFrom('batch_harvests')
    .where('user_id', '=', userId)
    .where('key', 'in', keys)
    .execute()
  const rows = liveOfType(written, 'harvest').map(harvest => ({
    user_id: userId,
    key: recordKey(harvest),
    batch_id: harvest.data.batchId,
  }))
  if (rows.length > 0) await db.insertInto('batch_harvests').values(rows).execute()
}

/** Takes back a number that the server lost, and undoes any other change that a phone made. */
async function takeBack(
  register: Register,
  userId: string,
  { id, data }: RecordOf<'batchNumber'>,
): Promise<void> {
  const known = await register.find(id)
  const issued_at = data.issuedAt ? new Date(data.issuedAt).toISOString() : now()
  const genuine = isTokenOf(data.publicToken, userId, id)
  if (known && !(genuine && issued_at < known.issued_at)) return register.enter(known)
  await register.enter({
    batch_id: id,
    number: ISSUABLE_NUMBER.test(data.number)
      ? data.number
      : await register.nextNumber(data.number.slice(0, 4)),
    token: genuine ? data.publicToken : newToken(userId, id),
    issued_at: genuine ? issued_at : now(),
  })
}

/** A restored server may give a number again before it comes back. Its first batch keeps it. */
async function settleClashes(register: Register, number: string): Promise<void> {
  const [, ...later] = await register.where('number', number)
  for (const row of later) {
    const next = await register.nextNumber(number.slice(0, 4))
    await register.enter({ ...row, number: next, issued_at: now() })
  }
}

/** Runs inside every push, with the records that it stored. Other types cost it no query. */
export async function numberBatches(ledger: Ledger, written: readonly AnyRecord[]): Promise<void> {
  const register = new Register(ledger)
  await indexHarvests(ledger, written)

  const returned = allOfType(written, 'batchNumber')
  for (const record of returned) await takeBack(register, ledger.userId, record)
  for (const { data } of returned) await settleClashes(register, data.number)

  for (const { id, data, updatedAt } of liveOfType(written, 'batch')) {
    if (await register.find(id)) continue
    const harvest = liveOfType(written, 'harvest').find(one => one.data.batchId === id)
    const year = (data.at ?? harvest?.data.at ?? updatedAt).slice(0, 4)
    await register.enter({
      batch_id: id,
      number: await register.nextNumber(year),
      token: newToken(ledger.userId, id),
      issued_at: now(),
    })
  }
}
