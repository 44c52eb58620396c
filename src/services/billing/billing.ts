import type { Entitlement } from '@/domain/account/account'
import type { ProductId, PurchaseState } from '@/domain/billing/wire'

export interface Offer {
  productId: ProductId
  /** As the store words it. Null where no payment is taken. */
  price: string | null
}

/** "unconfirmed" is paid for but not yet verified by our server, and is tried again. */
export type PurchaseOutcome = PurchaseState | 'cancelled' | 'refused' | 'unconfirmed'

/** Only the server grants a plan. These ask it to. */
export interface Billing {
  kind: 'local' | 'store'
  getPlan(): Promise<Entitlement>
  getOffers(): Promise<Offer[]>
  purchase(productId: ProductId): Promise<PurchaseOutcome>
  restore(): Promise<void>
  /** Opens the store's page for cancelling. Local billing ends Pro at once. */
  cancel(productId: ProductId): Promise<void>
}
