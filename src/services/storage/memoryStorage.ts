import type { KeyValue } from './keyValue'

export function createMemoryStorage(values = new Map<string, string>()): KeyValue {
  return {
    get: async keys => keys.map(key => values.get(key) ?? null),
    set: async entries => entries.forEach(([key, value]) => values.set(key, value)),
    remove: async keys => keys.forEach(key => values.delete(key)),
    keys: async prefix => [...values.keys()].filter(key => key.startsWith(prefix)),
  }
}
