import { events } from './parts'

const PRICES = { monthly: '£3.99', yearly: '£29.99', lifetime: '£99.00' }

export const appStore = {
  state: () => ({
    /** What the keeper does in the store's sheet: "pays", "cancels" or "paysLater". */
    buyer: 'pays',
    /** Those of the keeper's store account. */
    purchases: [],
    /** Lets the store's server know of a payment. */
    onPaid: _purchase => {},
  }),

  modules(phone) {
    const { os } = phone
    const store = os === 'ios' ? 'apple' : 'google'
    const module = events()
    let connected = false

    function failure(code) {
      module.emit('purchase-error', { code, message: code })
      return Object.assign(new Error(code), { code })
    }

    async function requestPurchase({ request, skus, type, ...google }) {
      if (!connected) throw failure('not-prepared')
      if (os === 'android' && type === 'subs' && !google.subscriptionOffers.length) {
        throw failure('sku-offer-mismatch')
      }
      if (phone.buyer === 'cancels') throw failure('user-cancelled')
      const id = String(2001 + phone.purchases.length)
      const purchase = {
        id,
        transactionId: id,
        purchaseToken: `token-${id}`,
        productId: request?.apple.sku ?? skus[0],
        buyerId: request?.apple.appAccountToken ?? google.obfuscatedAccountId,
        purchaseState: phone.buyer === 'pays' ? 'purchased' : 'pending',
        store,
        quantity: 1,
        isAutoRenewing: type === 'subs',
        transactionDate: Date.now(),
      }
      phone.purchases.push(purchase)
      if (phone.buyer === 'pays') phone.onPaid(purchase)
      // Apple makes no transaction until it is paid. Google gives a pending one.
      else if (os === 'ios') throw failure('deferred-payment')
      module.emit('purchase-updated', purchase)
      return os === 'ios' ? purchase : [purchase]
    }

    function finish(token) {
      const purchase = phone.purchases.find(({ purchaseToken }) => purchaseToken === token)
      if (purchase.purchaseState !== 'purchased')
        phone.faults.push('An unpaid purchase was finished')
      purchase.finished = true
    }

    return {
      ExpoIap: {
        ...module,
        ERROR_CODES: {},
        initConnection: async () => (connected = true),
        fetchProducts: async (query, skus = query.skus) =>
          skus.map(id => ({
            id,
            platform: os,
            displayPrice: PRICES[id],
            subscriptionOffers: id === 'lifetime' ? [] : [{ offerTokenAndroid: 'base' }],
          })),
        requestPurchase,
        getAvailableItems: async () =>
          phone.purchases.filter(it => os === 'android' || it.purchaseState === 'purchased'),
        syncIOS: async () => true,
        finishTransaction: async ({ purchaseToken }) => finish(purchaseToken),
        acknowledgePurchaseAndroid: async token => finish(token),
      },
    }
  },
}
