import { entitlementSchema, type Entitlement } from '@/domain/account/account'
import {
  billingOptionsSchema,
  verdictSchema,
  type BillingOptions,
  type ProductId,
  type PurchaseState,
  type StorePurchase,
} from '@/domain/billing/wire'
import { request, type Http } from './http'

export function fetchBillingOptions(http: Http): Promise<BillingOptions> {
  return request(http, billingOptionsSchema, { url: '/billing/options' })
}

export function fetchPlan(http: Http): Promise<Entitlement> {
  return request(http, entitlementSchema, { url: '/billing/plan' })
}

export async function verifyPurchase(http: Http, data: StorePurchase): Promise<PurchaseState> {
  const config = { method: 'POST', url: '/billing/purchases', data }
  return (await request(http, verdictSchema, config)).state
}

/** Null goes back to the free plan. */
export function setLocalPlan(http: Http, productId: ProductId | null): Promise<Entitlement> {
  const change = productId ? { method: 'POST', data: { productId } } : { method: 'DELETE' }
  return request(http, entitlementSchema, { url: '/billing/local', ...change })
}
