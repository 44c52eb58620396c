import type { Store } from '@/domain/billing/wire'
import type { BillingSettings } from '../settings'
import { openAppStore } from './appStore'
import { openPlayStore } from './playStore'
import type { StoreClient } from './storeClient'

export type Stores = Record<Store, StoreClient | undefined>

export async function openStores(settings: BillingSettings): Promise<Stores> {
  return { apple: await openAppStore(settings), google: await openPlayStore(settings) }
}
