import * as SecureStore from 'expo-secure-store'
import { logged } from '../diagnostics/errorLog'

const KEY = 'sync-token'
// Release 0.1.0 kept it here, unreadable on a locked iPhone. Writing it again would not change that.
const FIRST_KEY = 'session-token'

/** Readable while the phone is locked, which is when the background task runs. */
export async function keepToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK })
  await SecureStore.deleteItemAsync(FIRST_KEY)
}

async function migrateToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(FIRST_KEY)
  if (token) await keepToken(token).catch(logged('moving the token'))
  return token
}

/** A keychain that cannot be read means "sign in to sync", and nothing worse. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY)
    .then(token => token ?? migrateToken())
    .catch(logged('reading the token', null))
}

export async function dropToken(): Promise<void> {
  await SecureStore.deleteItemAsync(FIRST_KEY)
  await SecureStore.deleteItemAsync(KEY)
}
