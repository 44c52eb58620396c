import AsyncStorage from '@react-native-async-storage/async-storage'
import { openFileStorage } from './fileStorage'
import type { KeyValue } from './keyValue'
import { withSecondCopy } from './secondCopy'

// iOS keeps all values of up to 1,024 characters in one file, which it rewrites on every write.
const OWN_FILE_LENGTH = 1025
// multiGet's cost grows with the square of its key count.
const KEYS_PER_READ = 200
const UNREADABLE_FILE = /^(Failed to read|Incorrect encoding of) storage file/

/**
 * On iOS, AsyncStorage forgets a key whose file it could not read, as when it is cut in
 * mid-character. It would then pass for absent, so it is put back empty: that counts as damaged.
 */
async function read(keys: readonly string[]): Promise<(string | null)[]> {
  let forgotten: unknown[] = []
  const pairs = await AsyncStorage.multiGet(keys, errors => {
    forgotten = (errors ?? []).flatMap(error =>
      error && 'key' in error && UNREADABLE_FILE.test(error.message) ? [error.key] : [],
    )
  }).catch(async (error: unknown) => {
    if (forgotten.length === 0) throw error
    await asyncStorage.set(keys.filter(key => forgotten.includes(key)).map(key => [key, '']))
    return AsyncStorage.multiGet(keys)
  })
  return pairs.map(([, value]) => value ?? null)
}

const asyncStorage: KeyValue = {
  async get(keys) {
    const values: (string | null)[] = []
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      values.push(...(await read(keys.slice(start, start + KEYS_PER_READ))))
    }
    return values
  },
  // Not multiSet: iOS lists its new keys only at the end, which breaks the write order.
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
