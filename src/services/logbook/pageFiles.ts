import type { KeyValue } from '../storage/keyValue'
import { Pages } from './pages'

type Savable = Pick<Pages<unknown>, 'unsaved' | 'markSaved'>

/** Reads and writes `Pages`. It knows every page's key, so opening one never lists the storage. */
export class PageFiles {
  private readonly numbers = new Map<string, Set<number>>()

  constructor(
    private readonly storage: KeyValue,
    keys: readonly string[],
  ) {
    keys.forEach(key => this.note(key))
  }

  names(): string[] {
    return [...this.numbers.keys()]
  }

  async load<T>(name: string, keyOf: (entry: T) => string): Promise<Pages<T>> {
    const numbers = [...(this.numbers.get(name) ?? [])].sort((a, b) => a - b)
    const texts = numbers.length ? await this.storage.get(numbers.map(n => `${name}/${n}`)) : []
    const stored = numbers.map((number, index) => {
      const text = texts[index]
      // Taking it for empty would overwrite it with the next save.
      if (text == null) throw new Error(`Page ${name}/${number} is listed but cannot be read`)
      return [number, text] as const
    })
    return new Pages(name, keyOf, stored)
  }

  /** An empty collection in place of one that can be made again. No old page outlives its save. */
  blank<T>(name: string, keyOf: (entry: T) => string): Pages<T> {
    return new Pages(name, keyOf).overwrite([...(this.numbers.get(name) ?? [])])
  }

  async save(collections: readonly Savable[]): Promise<void> {
    const entries = collections.flatMap(pages => pages.unsaved())
    if (entries.length === 0) return
    await this.storage.set(entries)
    entries.forEach(([key]) => this.note(key))
    collections.forEach(pages => pages.markSaved())
  }

  private note(key: string): void {
    const [, name, number] = /^(.+)\/(\d+)$/.exec(key) ?? []
    if (!name) return
    this.numbers.set(name, (this.numbers.get(name) ?? new Set<number>()).add(Number(number)))
  }
}
