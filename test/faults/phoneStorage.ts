const ANDROID_ROW_BYTES = 2 * 1024 * 1024
const IOS_INLINE_LENGTH = 1024

/**
 * AsyncStorage 2.2.0 with the worst of both platforms. Android caps the store, and writes a large
 * value that it cannot read back. iOS writes `multiSet` one value at a time, and keeps short values
 * in one file. The disk can fill, and a read can throw. iOS forgets a file that it cannot read.
 */
export function createPhoneStorage() {
  const values = new Map()
  const sizes = new Map()
  let used = 0

  const phone = {
    values,
    /** In bytes: Android's default, until the app's config raises it. */
    capacity: 6 * 1024 * 1024,
    failsToRead: _key => false,
    cutInMidCharacter: new Set(),
    mostKeysInOneRead: 0,
    usedBytes: () => used,
    valuesInSharedFile: () => [...values.values()].filter(it => it.length <= IOS_INLINE_LENGTH),

    async setItem(key, value) {
      const size = Buffer.byteLength(value)
      const growth = size - (sizes.get(key) ?? 0)
      if (used + growth > phone.capacity) throw new Error('database or disk is full')
      used += growth
      values.set(key, value)
      sizes.set(key, size)
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await phone.setItem(key, value)
    },
    async multiGet(keys, callback) {
      const cut = keys.filter(key => phone.cutInMidCharacter.delete(key))
      if (cut.length > 0) {
        await phone.multiRemove(cut)
        const errors = cut.map(key =>
          Object.assign(new Error('Failed to read storage file.'), { key }),
        )
        callback?.(errors)
        throw errors[0]
      }
      phone.mostKeysInOneRead = Math.max(phone.mostKeysInOneRead, keys.length)
      if (keys.some(key => phone.failsToRead(key))) throw new Error('disk I/O error')
      if (keys.some(key => sizes.get(key) > ANDROID_ROW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow')
      }
      return keys.map(key => [key, values.get(key) ?? null])
    },
    async multiRemove(keys) {
      for (const key of keys) {
        used -= sizes.get(key) ?? 0
        values.delete(key)
        sizes.delete(key)
      }
    },
    getAllKeys: async () => [...values.keys()],
  }
  return phone
}
