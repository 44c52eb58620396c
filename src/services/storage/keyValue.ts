export type Entry = readonly [key: string, value: string]

/** What the logbook needs of a device. Values are JSON, and may come back padded with spaces. */
export interface KeyValue {
  /** Null means absent. A failed read rejects. */
  get(keys: readonly string[]): Promise<(string | null)[]>
  /** Each entry is written whole, in order. A kill may stop between two. */
  set(entries: readonly Entry[]): Promise<void>
  remove(keys: readonly string[]): Promise<void>
  keys(prefix: string): Promise<string[]>
}

/** The part of a storage that belongs to one user. */
export function withPrefix(storage: KeyValue, prefix: string): KeyValue {
  const full = (key: string): string => prefix + key
  return {
    get: keys => storage.get(keys.map(full)),
    set: entries => storage.set(entries.map(([key, value]) => [full(key), value])),
    remove: keys => storage.remove(keys.map(full)),
    keys: async start => (await storage.keys(full(start))).map(key => key.slice(prefix.length)),
  }
}

export async function readJson<T>(storage: KeyValue, key: string): Promise<T | null> {
  const [text] = await storage.get([key])
  return text == null ? null : (JSON.parse(text) as T)
}

export function writeJson(storage: KeyValue, key: string, value: unknown): Promise<void> {
  return storage.set([[key, JSON.stringify(value)]])
}
