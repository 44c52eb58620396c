import * as iap from 'expo-iap'
import { Platform } from 'react-native'
import { ApiFailure } from '../api/http'
import { openBilling } from './openBilling'

jest.mock('expo-iap', () => ({
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(async ({ skus }) =>
    [
      { id: 'lifetime', displayPrice: '€99.00' },
      { id: 'monthly', displayPrice: '€3.99', subscriptionOffers: [{ offerTokenAndroid: 'base' }] },
    ].filter(({ id }) => skus.includes(id)),
  ),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(async () => {}),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(async () => {}),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
}))

const PURCHASE = {
  id: '2001',
  purchaseToken: 'token',
  productId: 'monthly',
  purchaseState: 'purchased',
}
const CLAIM =
  Platform.OS === 'ios'
    ? { store: 'apple', productId: 'monthly', reference: '2001' }
    : { store: 'google', productId: 'monthly', reference: 'token' }

let verify, billing

function open(options) {
  const request = async ({ url, data }) => ({
    data: url === '/billing/options' ? options : await verify(data),
  })
  return openBilling({ http: { request }, userId: 'ann' })
}

beforeEach(async () => {
  jest.clearAllMocks()
  verify = jest.fn(async () => ({ state: 'active' }))
  iap.getAvailablePurchases.mockResolvedValue([])
  iap.requestPurchase.mockResolvedValue([PURCHASE])
  billing = await open({ local: false, stores: ['apple', 'google'] })
  await billing.catchUp()
})

test('nothing is sold that the server could not verify', async () => {
  iap.initConnection.mockClear()
  expect(await open({ local: false, stores: [] })).toBeNull()
  expect(iap.initConnection).not.toHaveBeenCalled()
})

test('a purchase names its account, and is verified once and then finished', async () => {
  expect(await billing.getOffers()).toEqual([
    { productId: 'monthly', price: '€3.99' },
    { productId: 'lifetime', price: '€99.00' },
  ])
  billing.listen(() => {})
  verify.mockImplementationOnce(async () => {
    await Promise.resolve()
    iap.purchaseUpdatedListener.mock.calls[0][0](PURCHASE)
    expect(iap.finishTransaction).not.toHaveBeenCalled()
    return { state: 'active' }
  })
  expect(await billing.purchase('monthly')).toBe('active')
  const subscriptionOffers = Platform.OS === 'ios' ? [] : [{ sku: 'monthly', offerToken: 'base' }]
  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: { sku: 'monthly', appAccountToken: 'ann' },
      google: { skus: ['monthly'], obfuscatedAccountId: 'ann', subscriptionOffers },
    },
  })
  expect(verify.mock.calls).toEqual([[CLAIM]])
  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]])
})

test.each([
  ['cancelled', () => Promise.reject({ code: 'user-cancelled' })],
  ['pending', () => Promise.reject({ code: 'deferred-payment' })],
  ['pending', async () => [{ ...PURCHASE, purchaseState: 'pending' }]],
  [
    'refused',
    async () => {
      iap.purchaseErrorListener.mock.calls[0][0]({ code: 'billing-unavailable' })
      return []
    },
  ],
])('a purchase that is %s changes nothing', async (outcome, answer) => {
  iap.requestPurchase.mockImplementation(answer)
  expect(await billing.purchase('lifetime')).toBe(outcome)
  expect(verify).not.toHaveBeenCalled()
  expect(iap.finishTransaction).not.toHaveBeenCalled()
})

test('a purchase that our server missed stays unfinished until a later sync delivers it', async () => {
  verify.mockRejectedValueOnce(new ApiFailure('unreachable'))
  expect(await billing.purchase('monthly')).toBe('unconfirmed')
  expect(iap.finishTransaction).not.toHaveBeenCalled()

  iap.getAvailablePurchases.mockResolvedValue([PURCHASE])
  expect([await billing.catchUp(), await billing.catchUp()]).toEqual([true, false])
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1)
  expect(iap.restorePurchases).not.toHaveBeenCalled()
})

test('restoring says when the purchase is another account’s', async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE])
  verify.mockRejectedValueOnce(new ApiFailure('purchase_taken', 409))
  await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_taken' })
  expect(iap.finishTransaction).not.toHaveBeenCalled()

  await billing.restore()
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1)
})
