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

/** The store does not take our key for this app. */
export class KeyRejected extends Error {}

// The app waits 20 s for us, and one verification can take three calls.
const CALL_MS = 6000
const UNKNOWN_PURCHASE = [400, 404, 410]

/** Gives the store's JSON, or null if it knows nothing of what was asked. */
export async function callStore(url: string, request: RequestInit): Promise<unknown> {
  const signal = AbortSignal.timeout(CALL_MS)
  const response = await fetch(url, { ...request, signal, redirect: 'error' })
  const text = await response.text()
  if (UNKNOWN_PURCHASE.includes(response.status)) return null
  if (response.status === 401) throw new KeyRejected('The store answered 401')
  if (!response.ok) throw new Error(`The store answered ${response.status}`)
  return JSON.parse(text)
}

export function askStore(server: string, path: string, token: string): Promise<unknown> {
  const headers = { authorization: `Bearer ${token}` }
  return callStore(server.replace(/\/+$/, '') + path, { headers })
}
