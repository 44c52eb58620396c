import { logged } from '../diagnostics/errorLog'
import { deviceStorage } from './deviceStorage'
import { readJson, writeJson } from './keyValue'

const KEY = 'language'

/** The language last picked on this device, for Sign-in. An account has its own. */
export function readSignInLanguage(): Promise<string | null> {
  return readJson<string>(deviceStorage, KEY).catch(logged('reading the language', null))
}

export function keepSignInLanguage(locale: string): Promise<void> {
  return writeJson(deviceStorage, KEY, locale).catch(logged('storing the language'))
}
