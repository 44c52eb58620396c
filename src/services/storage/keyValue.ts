import type { z } from 'zod'
import { logError } from '../diagnostics/errorLog'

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

/** The read worked, but the value is not what was written. Unlike a failed read, this never passes. */
export class DamagedValueError extends Error {
  constructor(key: string) {
    super(`The stored value ${key} is damaged`)
  }
}

export const DAMAGED_PREFIX = 'damaged/'

/** Keeps a copy of a damaged value, for whoever wants to recover more of it by hand. */
export function setAside(storage: KeyValue, key: string, text: string): Promise<void> {
  logError('reading the device store', new DamagedValueError(key))
  // The ending keeps it from being taken for a page.
  return storage.set([[`${DAMAGED_PREFIX}${key}.txt`, text]])
}

/** Undefined if the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/**
 * Null means absent. A failed read rejects and changes nothing. A damaged value, or one that does
 * not fit `shape`, is moved aside and rejects once with `DamagedValueError`: then it is absent.
 */
export async function readJson<T>(
  storage: KeyValue,
  key: string,
  shape?: z.ZodType<T>,
): Promise<T | null> {
  const [text] = await storage.get([key])
  if (text == null) return null
  const value = parseJson(text)
  if (value === null) return null
  if (value !== undefined && (shape?.safeParse(value).success ?? true)) return value as T
  await setAside(storage, key, text)
  await storage.remove([key])
  throw new DamagedValueError(key)
}

export function writeJson(storage: KeyValue, key: string, value: unknown): Promise<void> {
  return storage.set([[key, JSON.stringify(value)]])
}
