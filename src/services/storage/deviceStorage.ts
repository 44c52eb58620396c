import AsyncStorage from '@react-native-async-storage/async-storage'
import { openFileStorage } from './fileStorage'
import type { KeyValue } from './keyValue'
import { withSecondCopy } from './secondCopy'

// iOS keeps all values of up to 1,024 characters in one file, which it rewrites on every write.
const OWN_FILE_LENGTH = 1025
// multiGet's cost grows with the square of its key count.
const KEYS_PER_READ = 200
// How iOS fails on a file cut in mid-character. The codes are Cocoa's two for text encodings.
const NOT_TEXT = /Incorrect encoding|Code=26[14]\b/

/** Such a value would fail for ever. As empty text it is found damaged, and repaired. */
function emptyIfNotText(error: unknown): string {
  if (NOT_TEXT.test(String(error))) return ''
  throw error
}

async function read(keys: string[]): Promise<(string | null)[]> {
  try {
    return (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null)
  } catch (error) {
    if (!NOT_TEXT.test(String(error))) throw error
    return Promise.all(keys.map(key => AsyncStorage.getItem(key).catch(emptyIfNotText)))
  }
}

const asyncStorage: KeyValue = {
  async get(keys) {
    const values: (string | null)[] = []
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      values.push(...(await read(keys.slice(start, start + KEYS_PER_READ))))
    }
    return values
  },
  // Not multiSet: iOS lists a batch's new keys only at its end, which breaks the write order.
  async set(entries) {
    for (const [key, value] of entries) {
      await AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH))
    }
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
  keys: async prefix => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)),
}

export const deviceStorage: KeyValue = withSecondCopy(asyncStorage, openFileStorage('unsent'))

/** Takes the storage for this copy of the app. A phone runs only one. */
export async function claimStorage(_onLost: () => void): Promise<void> {}
