import type { Migration } from 'kysely'
import type { ProductId, Store } from '@/domain/billing/wire'
import { ownedTable } from '../database/ownedTable'

export interface PurchaseRow {
  user_id: string
  store: Store | 'local'
  /** Names the purchase through all its renewals. Being the key binds it to one account. */
  reference: string
  product: ProductId
  /** When it stops giving Pro, by expiry or refund. Null is never. */
  ends_at: string | null
  /** When to ask the store about it again. Null is never. */
  check_at: string | null
}

export interface PlanTables {
  purchases: PurchaseRow
}

export const planTables: Migration = {
  async up(db) {
    await ownedTable(db, 'purchases')
      .addColumn('store', 'text', column => column.notNull())
      .addColumn('reference', 'text', column => column.notNull())
      .addColumn('product', 'text', column => column.notNull())
      .addColumn('ends_at', 'text')
      .addColumn('check_at', 'text')
      .addPrimaryKeyConstraint('purchases_key', ['store', 'reference'])
      .execute()
    for (const column of ['user_id', 'check_at']) {
      await db.schema.createIndex(`purchases_by_${column}`).on('purchases').column(column).execute()
    }
  },
}
