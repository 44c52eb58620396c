import { fetchBillingOptions } from '../api/billing'
import type { Http } from '../api/http'
import { connectToAppStore, deviceStore } from '../device/appStore'
import type { Billing } from './billing'
import { createLocalBilling } from './localBilling'
import { createStoreBilling, storeFailed, type StoreBilling } from './storeBilling'

type Opened = Billing | StoreBilling | null

async function choose(http: Http, userId: string): Promise<Opened> {
  const { local, stores } = await fetchBillingOptions(http)
  // Never take money that the server could not verify.
  if (deviceStore && stores.includes(deviceStore)) {
    return createStoreBilling(await connectToAppStore().catch(storeFailed), http, userId)
  }
  return local ? createLocalBilling(http) : null
}

const opened = new WeakMap<Http, Promise<Opened>>()

/** One for each sign-in. Null if Pro cannot be bought on this device from this server. */
export function openBilling({ http, userId }: { http: Http; userId: string }): Promise<Opened> {
  const billing = opened.get(http) ?? choose(http, userId)
  opened.set(http, billing)
  billing.catch(() => opened.delete(http))
  return billing
}
