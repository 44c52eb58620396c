import { logged } from '../diagnostics/errorLog'
import { deviceStorage } from './deviceStorage'
import { readJson, writeJson } from './keyValue'

const KEY = 'session-token'

export function readToken(): Promise<string | null> {
  return readJson<string>(deviceStorage, KEY).catch(logged('reading the token', null))
}

export function keepToken(token: string): Promise<void> {
  return writeJson(deviceStorage, KEY, token)
}

export function dropToken(): Promise<void> {
  return deviceStorage.remove([KEY])
}
