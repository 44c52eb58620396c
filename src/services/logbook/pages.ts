import type { Entry } from '../storage/keyValue'

// In characters. New entries fill a page to the first size; edits may grow it to the second,
// which stays under 1 MB of UTF-8. Android cannot read back a value of about 2 MB.
const FILL_SIZE = 48_000
const LARGEST_SIZE = 256_000

interface Page<T> {
  entries: Map<string, T>
  size: number
}

/** A keyed collection kept as `<name>/<page>` values, so that a change rewrites one small page. */
export class Pages<T> {
  private readonly pages = new Map<number, Page<T>>()
  private readonly homes = new Map<string, number>()
  private readonly changed = new Set<number>()
  private last = 0

  /** `stored` holds each page's number and text, lowest first. */
  constructor(
    readonly name: string,
    private readonly keyOf: (entry: T) => string,
    stored: readonly (readonly [number, string])[] = [],
  ) {
    for (const [number, text] of stored) {
      const page = this.page(number)
      page.size = text.length
      for (const entry of JSON.parse(text) as T[]) {
        const key = keyOf(entry)
        // A kill in mid-move leaves two copies. Entries only move up, so this is the newer.
        this.delete(key)
        page.entries.set(key, entry)
        this.homes.set(key, number)
      }
    }
  }

  get isSaved(): boolean {
    return this.changed.size === 0
  }

  get(key: string): T | undefined {
    const home = this.homes.get(key)
    return home === undefined ? undefined : this.page(home).entries.get(key)
  }

  values(): T[] {
    return [...this.pages.values()].flatMap(page => [...page.entries.values()])
  }

  put(entry: T): void {
    const key = this.keyOf(entry)
    const size = JSON.stringify(entry).length
    let home = this.homes.get(key)
    this.delete(key)
    if (home === undefined || this.page(home).size + size > LARGEST_SIZE) {
      home = this.page(this.last).size < FILL_SIZE ? this.last : this.last + 1
    }
    const page = this.page(home)
    page.entries.set(key, entry)
    page.size += size
    this.homes.set(key, home)
    this.changed.add(home)
  }

  delete(key: string): void {
    const home = this.homes.get(key)
    if (home === undefined) return
    const page = this.page(home)
    page.size -= JSON.stringify(page.entries.get(key)).length
    page.entries.delete(key)
    this.homes.delete(key)
    this.changed.add(home)
  }

  /** Makes the next save overwrite these stored pages, whatever they hold. */
  overwrite(numbers: readonly number[]): this {
    numbers.forEach(number => {
      this.page(number)
      this.changed.add(number)
    })
    return this
  }

  /** Highest page first, so that a moved entry is in its new page before it leaves the old. */
  unsaved(): Entry[] {
    return [...this.changed]
      .sort((a, b) => b - a)
      .map(number => [
        `${this.name}/${number}`,
        JSON.stringify([...this.page(number).entries.values()]),
      ])
  }

  markSaved(): void {
    this.changed.clear()
  }

  private page(number: number): Page<T> {
    const page = this.pages.get(number) ?? { entries: new Map<string, T>(), size: 0 }
    this.pages.set(number, page)
    this.last = Math.max(this.last, number)
    return page
  }
}
