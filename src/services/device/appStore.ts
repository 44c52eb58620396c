import Constants from 'expo-constants'
import type { Purchase } from 'expo-iap'
import { Platform } from 'react-native'
import {
  PRODUCT_IDS,
  productIdField,
  type ProductId,
  type Store,
  type StorePurchase,
} from '@/domain/billing/wire'
import type { Offer } from '../billing/billing'

export const deviceStore: Store | null = Platform.OS === 'ios' ? 'apple' : 'google'

export interface Transaction {
  claim: StorePurchase
  pending: boolean
  /** Tells the store that it was delivered. Google refunds one left unfinished for three days. */
  finish(): Promise<void>
}

export interface AppStore {
  offers(): Promise<Offer[]>
  buy(productId: ProductId, userId: string): Promise<Transaction | Unbought>
  /** With `refresh`, iOS may ask the keeper to sign in, so only a tap may pass it. */
  owned(refresh?: boolean): Promise<Transaction[]>
  onTransaction(listener: (transaction: Transaction) => void): () => void
  manage(productId: ProductId): Promise<void>
}

type Unbought = 'cancelled' | 'pending' | 'refused' | 'owned'

const BY_ERROR_CODE: Record<string, Unbought> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
}

const unbought = (error: { code?: string } | undefined): Unbought =>
  BY_ERROR_CODE[error?.code ?? ''] ?? 'refused'

/** Rejects where there is no store to connect to, as in Expo Go. */
export async function connectToAppStore(): Promise<AppStore> {
  // Loaded on first use. Not `import()`, which is no lazier on a phone and which Jest cannot run.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const iap = require('expo-iap') as typeof import('expo-iap')
  if (!(await iap.initConnection())) throw new Error('The store is not available')

  function toTransactions(purchase: Purchase): Transaction[] {
    const productId = productIdField.safeParse(purchase.productId).data
    const reference = deviceStore === 'apple' ? purchase.id : purchase.purchaseToken
    if (!deviceStore || !productId || !reference) return []
    async function finish(): Promise<void> {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return
      await iap.finishTransaction({ purchase, isConsumable: false })
    }
    const pending = purchase.purchaseState === 'pending'
    return [{ claim: { store: deviceStore, productId, reference }, pending, finish }]
  }

  async function request(sku: ProductId, userId: string): Promise<Transaction | undefined> {
    const apple = { sku, appAccountToken: userId }
    const google = { skus: [sku], obfuscatedAccountId: userId }
    const result = await iap.requestPurchase(
      sku === 'lifetime'
        ? { type: 'in-app', request: { apple, google } }
        : {
            type: 'subs',
            request: { apple, google: { ...google, subscriptionOffers: await playOffers(sku) } },
          },
    )
    return [result ?? []].flat().flatMap(toTransactions)[0]
  }

  /** Google sells a subscription only through an offer. The base plan's has one price. */
  async function playOffers(sku: ProductId): Promise<{ sku: string; offerToken: string }[]> {
    if (deviceStore !== 'google') return []
    const [product] = (await iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? []
    const offers = product?.subscriptionOffers ?? []
    const base = offers.find(offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)
    const offerToken = (base ?? offers[0])?.offerTokenAndroid
    return offerToken ? [{ sku, offerToken }] : []
  }

  return {
    async offers() {
      const products = (await iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' })) ?? []
      return PRODUCT_IDS.flatMap(productId => {
        const price = products.find(({ id }) => id === productId)?.displayPrice
        return price ? [{ productId, price }] : []
      })
    },
    async buy(productId, userId) {
      // A failure may come as a rejection, or only as an event beside an empty result.
      let failure: Unbought = 'cancelled'
      const errors = iap.purchaseErrorListener(error => (failure = unbought(error)))
      const result = await request(productId, userId).catch(unbought)
      errors.remove()
      return result ?? failure
    },
    async owned(refresh) {
      if (refresh) await iap.restorePurchases()
      return (await iap.getAvailablePurchases()).flatMap(toTransactions)
    },
    onTransaction(listener) {
      const updates = iap.purchaseUpdatedListener(purchase =>
        toTransactions(purchase).forEach(transaction => listener(transaction)),
      )
      return () => updates.remove()
    },
    manage: skuAndroid =>
      iap.deepLinkToSubscriptions({
        skuAndroid,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
  }
}
