import {
  allOfType,
  liveOfType,
  recordKey,
  type AnyRecord,
  type RecordOf,
} from '@/domain/records/record'
import { isOpenAccount } from '../account/deletion'
import type { UserTransaction } from '../sync/userTransaction'
import { isTokenOf, newToken } from './publicTokens'
import { IssuedNumbers } from './issuedNumbers'

const ISSUABLE_NUMBER = /^\d{4}-(\d{3}|[1-9]\d{3,6})$/

const now = (): string => new Date().toISOString()

async function indexHarvests(
  { db, userId }: UserTransaction,
  written: readonly AnyRecord[],
): Promise<void> {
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
  issued: IssuedNumbers,
  { db, userId }: UserTransaction,
  { id, data }: RecordOf<'batchNumber'>,
): Promise<void> {
  const known = await issued.find(id)
  const issued_at = data.issuedAt ? new Date(data.issuedAt).toISOString() : now()
  // Jars keep their pages when the records of an account that is gone move to another.
  const { issuedTo } = data
  const owner = issuedTo && !(await isOpenAccount(db, issuedTo)) ? issuedTo : userId
  const genuine = isTokenOf(data.publicToken, owner, id)
  if (known && !(genuine && issued_at < known.issued_at)) return issued.enter(known)
  await issued.enter({
    batch_id: id,
    number: ISSUABLE_NUMBER.test(data.number)
      ? data.number
      : await issued.nextNumber(data.number.slice(0, 4)),
    token: genuine ? data.publicToken : newToken(userId, id),
    issued_at: genuine ? issued_at : now(),
  })
}

/** A restored server may give a number again before it comes back. Its first batch keeps it. */
async function settleClashes(issued: IssuedNumbers, number: string): Promise<void> {
  const [, ...later] = await issued.where('number', number)
  for (const row of later) {
    const next = await issued.nextNumber(number.slice(0, 4))
    await issued.enter({ ...row, number: next, issued_at: now() }, number)
  }
}

/** Runs inside every push, with the records that it stored. Other types cost it no query. */
export async function numberBatches(
  transaction: UserTransaction,
  written: readonly AnyRecord[],
): Promise<void> {
  const issued = new IssuedNumbers(transaction)
  await indexHarvests(transaction, written)

  const returned = allOfType(written, 'batchNumber')
  for (const record of returned) await takeBack(issued, transaction, record)
  for (const { data } of returned) await settleClashes(issued, data.number)

  for (const { id, data, updatedAt } of liveOfType(written, 'batch')) {
    if (await issued.find(id)) continue
    const harvest = liveOfType(written, 'harvest').find(one => one.data.batchId === id)
    const year = (data.at ?? harvest?.data.at ?? updatedAt).slice(0, 4)
    await issued.enter({
      batch_id: id,
      number: await issued.nextNumber(year),
      token: newToken(transaction.userId, id),
      issued_at: now(),
    })
  }
}
