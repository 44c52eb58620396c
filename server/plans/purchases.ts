import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import type { PurchaseRow } from './tables'

export const belongsToAnother = (): HttpError =>
  new HttpError(409, 'purchase_taken', 'That purchase belongs to another account.')

/** One statement, so that of two accounts that claim a purchase at once only one gets it. */
export async function keepPurchase(db: Database, row: PurchaseRow): Promise<void> {
  const { product, ends_at, check_at } = row
  const kept = await db
    .insertInto('purchases')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['store', 'reference'])
        .doUpdateSet({ product, ends_at, check_at })
        .where('purchases.user_id', '=', row.user_id),
    )
    .returning('user_id')
    .executeTakeFirst()
  if (!kept) throw belongsToAnother()
}

export async function dropPurchase(
  db: Database,
  store: PurchaseRow['store'],
  reference: string,
): Promise<void> {
  await db
    .deleteFrom('purchases')
    .where('store', '=', store)
    .where('reference', '=', reference)
    .execute()
}
