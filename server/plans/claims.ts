import type { PurchaseState, Store } from '@/domain/billing/wire'
import { isOpenAccount } from '../account/deletion'
import type { Database } from '../database/tables'
import { belongsToAnother, dropPurchase, keepPurchase } from './purchases'
import { standingOf } from './renewals'
import type { Finding } from './stores/storeClient'

/**
 * A purchase belongs to the account that bought it. If the store names none, or that account is
 * deleted, it belongs to the first that claims it.
 */
export async function claimPurchase(
  db: Database,
  userId: string,
  store: Store,
  finding: Finding,
): Promise<PurchaseState> {
  const { reference, buyerId, replaces, endsAt } = finding
  if (buyerId && buyerId !== userId && (await isOpenAccount(db, buyerId))) throw belongsToAnother()
  if (finding.pending) return 'pending'
  await db.transaction().execute(async transaction => {
    // Apple keeps the reference when someone subscribes again from another account of ours.
    if (buyerId === userId) await dropPurchase(transaction, store, reference)
    if (replaces) await dropPurchase(transaction, store, replaces)
    await keepPurchase(transaction, { user_id: userId, store, reference, ...standingOf(finding) })
  })
  return endsAt === null || endsAt > Date.now() ? 'active' : 'ended'
}
