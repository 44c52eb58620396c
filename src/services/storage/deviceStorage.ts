import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValue } from './keyValue'

// iOS keeps all values of up to 1,024 characters in one file, which it rewrites on every write.
const OWN_FILE_LENGTH = 1025
// multiGet's cost grows with the square of its key count.
const KEYS_PER_READ = 200

export const deviceStorage: KeyValue = {
  async get(keys) {
    const values: (string | null)[] = []
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ))
      values.push(...pairs.map(([, value]) => value ?? null))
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

/** Takes the storage for this copy of the app. A phone runs only one. */
export async function claimStorage(_onLost: () => void): Promise<void> {}
