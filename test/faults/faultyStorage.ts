import { createMemoryStorage } from '@/services/storage/memoryStorage'

/**
 * A storage over `values` that asks `fails('read' | 'write', key)` before each single access, and
 * throws if it says yes. So a batch can stop between any two of its entries.
 */
export function faultyStorage(values, fails) {
  const memory = createMemoryStorage(values)
  function check(access, key) {
    if (fails(access, key)) throw new Error(`Cannot ${access} ${key}`)
  }
  return {
    keys: memory.keys,
    async get(keys) {
      keys.forEach(key => check('read', key))
      return memory.get(keys)
    },
    async set(entries) {
      for (const entry of entries) {
        check('write', entry[0])
        await memory.set([entry])
      }
    },
    async remove(keys) {
      for (const key of keys) {
        check('write', key)
        await memory.remove([key])
      }
    },
  }
}
