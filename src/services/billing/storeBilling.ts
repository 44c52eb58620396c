import type { PurchaseState } from '@/domain/billing/wire'
import { fetchPlan, verifyPurchase } from '../api/billing'
import { ApiFailure, type Http } from '../api/http'
import type { AppStore, Transaction } from '../device/appStore'
import type { Billing } from './billing'
import { logError, logged } from '../diagnostics/errorLog'

export interface StoreBilling extends Billing {
  /** Hears of purchases that complete by themselves: renewals, approvals, cash payments. */
  listen(onVerified: () => void): () => void
  /** Sends what the server has not heard yet. Says whether any of it gives Pro. */
  catchUp(): Promise<boolean>
}

export function storeFailed(): never {
  throw new ApiFailure('store_unreachable')
}

/** The server has ruled on it, so asking again by ourselves would change nothing. */
const isFinal = (error: unknown): boolean =>
  error instanceof ApiFailure && error.code === 'purchase_taken'

export function createStoreBilling(store: AppStore, http: Http, userId: string): StoreBilling {
  const underWay = new Map<string, Promise<PurchaseState>>()
  // True at first, for purchases made while the app was closed.
  let behind = true

  async function verifyThenFinish({ claim, finish }: Transaction): Promise<PurchaseState> {
    const state = await verifyPurchase(http, claim).catch((error: unknown) => {
      if (!isFinal(error)) behind = true
      throw error
    })
    if (state === 'pending') behind = true
    else {
      await finish().catch((error: unknown) => {
        logError('finishing a purchase', error)
        behind = true
      })
    }
    return state
  }

  /** A purchase arrives both as the answer to our request and as an event. */
  async function deliver(transaction: Transaction): Promise<PurchaseState> {
    if (transaction.pending) {
      behind = true
      return 'pending'
    }
    const { reference } = transaction.claim
    const work =
      underWay.get(reference) ??
      verifyThenFinish(transaction).finally(() => underWay.delete(reference))
    underWay.set(reference, work)
    return work
  }

  async function deliverOwned(refresh: boolean): Promise<PurchaseState[]> {
    const owned = await store.owned(refresh).catch(storeFailed)
    const results = await Promise.allSettled(owned.map(deliver))
    const states = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []))
    const failure = results.find(result => result.status === 'rejected')
    if (failure && !states.includes('active')) throw failure.reason
    return states
  }

  return {
    kind: 'store',
    getPlan: () => fetchPlan(http),
    getOffers: () => store.offers().catch(storeFailed),
    cancel: productId => store.manage(productId).catch(storeFailed),
    async purchase(productId) {
      const bought = await store.buy(productId, userId)
      if (bought === 'owned') {
        return (await deliverOwned(false)).includes('active') ? 'active' : 'pending'
      }
      if (typeof bought === 'string') return bought
      return deliver(bought).catch((error: unknown) => {
        if (isFinal(error)) throw error
        return 'unconfirmed'
      })
    },
    async restore() {
      await deliverOwned(true)
    },
    listen: onVerified =>
      store.onTransaction(
        transaction => void deliver(transaction).then(onVerified, logged('verifying a purchase')),
      ),
    async catchUp() {
      if (!behind) return false
      behind = false
      const states = await deliverOwned(false).catch((error: unknown): PurchaseState[] => {
        behind ||= !isFinal(error)
        return []
      })
      return states.includes('active')
    },
  }
}
