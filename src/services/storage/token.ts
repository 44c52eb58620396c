import * as SecureStore from 'expo-secure-store'

const KEY = 'session-token'

/** A keychain that cannot be read means "sign in to sync", and nothing worse. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY).catch(() => null)
}

export function keepToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token)
}

export function dropToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY)
}
