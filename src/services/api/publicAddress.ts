import { API_URL } from '@/constants/config'
import {
  PUBLIC_ADDRESS_PATH,
  publicAddressSchema,
  type PublicAddress,
} from '@/domain/harvests/provenance'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'
import { request, type Http } from './http'
import { logged } from '../diagnostics/errorLog'

const KEY = 'publicAddress'

/** Where this device reaches the server. */
export function serverAddress(): string {
  return API_URL || (globalThis.location?.origin ?? '')
}

/** Keeps the answer, so that labels print offline. */
export async function fetchPublicAddress(http: Http, storage: KeyValue): Promise<PublicAddress> {
  const address = await request(http, publicAddressSchema, { url: PUBLIC_ADDRESS_PATH })
  await writeJson(storage, KEY, address).catch(logged('storing the public address'))
  return address
}

export function keptPublicAddress(storage: KeyValue): Promise<PublicAddress | null> {
  return readJson<PublicAddress>(storage, KEY)
}
