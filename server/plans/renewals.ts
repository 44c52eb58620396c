import { DAY_MS } from '../chores'
import type { Database } from '../database/tables'
import type { Stores } from './stores/openStores'
import type { Finding } from './stores/storeClient'
import type { PurchaseRow } from './tables'

const MINUTE_MS = 60_000
// Both stores give up on a failed payment after 60 days.
const RECOVERY_MS = 60 * DAY_MS
const CHECKS_AT_A_TIME = 100

const instant = (time: number | null): string | null =>
  time === null ? null : new Date(time).toISOString()

/** Daily for refunds, at expiry for the renewal, then ever less often for a late payment. */
function nextCheck(endsAt: number | null, now: number): number | null {
  if (endsAt === null || endsAt > now) return Math.min(endsAt ?? Infinity, now + DAY_MS)
  const since = now - endsAt
  return since > RECOVERY_MS ? null : now + Math.min(Math.max(since, MINUTE_MS), DAY_MS)
}

export function standingOf({
  product,
  endsAt,
}: Pick<Finding, 'product' | 'endsAt'>): Pick<PurchaseRow, 'product' | 'ends_at' | 'check_at'> {
  return { product, ends_at: instant(endsAt), check_at: instant(nextCheck(endsAt, Date.now())) }
}

async function recheck(db: Database, stores: Stores, row: PurchaseRow): Promise<void> {
  const { store, reference, product, ends_at } = row
  const update = db
    .updateTable('purchases')
    .where('store', '=', store)
    .where('reference', '=', reference)
  // Takes the row from other server processes, and is also the retry if the store fails.
  const { numUpdatedRows } = await update
    .set({ check_at: instant(Date.now() + 10 * MINUTE_MS) })
    .where('check_at', '=', row.check_at)
    .executeTakeFirst()
  if (!numUpdatedRows || store === 'local') return
  const finding = await stores[store]?.(reference, product)
  // "Not found" may be the operator's wrong setting, so it takes nothing away.
  const unchanged = { product, endsAt: ends_at === null ? null : Date.parse(ends_at) }
  await update.set(standingOf(finding ?? unchanged)).execute()
}

/** Follows renewals, expiries and refunds, whether or not the buyer's phone is ever opened. */
export async function recheckDuePurchases(
  db: Database,
  stores: Stores,
  onFailure: (error: unknown) => void,
  stopping: AbortSignal,
): Promise<void> {
  const due = await db
    .selectFrom('purchases')
    .selectAll()
    .where('check_at', '<=', instant(Date.now()))
    .orderBy('check_at')
    .limit(CHECKS_AT_A_TIME)
    .execute()
  for (const row of due) {
    if (stopping.aborted) return
    await recheck(db, stores, row).catch(onFailure)
  }
}
