import { create, type AxiosInstance } from 'axios'
import type { ProductId } from '@/domain/billing/wire'

/** What a store says of a purchase now. */
export interface Finding {
  /** Stays the same through renewals. */
  reference: string
  product: ProductId
  /** The account that the app named when it was bought. */
  buyerId?: string
  pending?: boolean
  /** When it stops or stopped giving Pro. Null is never. */
  endsAt: number | null
  /** The reference of a subscription that this one took over from. */
  replaces?: string
}

/** Null if the store knows no such purchase of ours. Rejects if the store gave no answer. */
export type StoreClient = (reference: string, product: ProductId) => Promise<Finding | null>

// The app waits 20 s for us, and one verification can take three calls.
export const storeHttp: AxiosInstance = create({ timeout: 6000, maxRedirects: 0 })

const UNKNOWN_PURCHASE = [400, 404, 410]

export async function askStore(baseURL: string, url: string, token: string): Promise<unknown> {
  const { status, data } = await storeHttp.get<unknown>(url, {
    baseURL,
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: code => code === 200 || UNKNOWN_PURCHASE.includes(code),
  })
  return status === 200 ? data : null
}
