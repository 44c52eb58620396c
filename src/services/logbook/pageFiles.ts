import { setAside, type KeyValue } from '../storage/keyValue'
import { Pages } from './pages'
import { salvage } from './repair'

type Savable = Pick<Pages<unknown>, 'unsaved' | 'markSaved'>
type StoredPage = readonly [number: number, text: string]
/** Throws for an entry that is not whole. */
type KeyOf<T> = (entry: T) => string

/** Null if one of the pages is damaged. */
function parsePages<T>(name: string, keyOf: KeyOf<T>, stored: StoredPage[]): Pages<T> | null {
  try {
    return new Pages(name, keyOf, stored)
  } catch {
    return null
  }
}

/** Reads and writes `Pages`. It knows every page's key, so opening one never lists the storage. */
export class PageFiles {
  /** Must store how the entries of a damaged page will be got back, which is then overwritten. */
  onDamage = async (_name: string): Promise<void> => {}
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

  /** A failed read rejects and changes nothing. A damaged page is cut down to its whole entries. */
  async load<T>(name: string, keyOf: KeyOf<T>): Promise<Pages<T>> {
    const numbers = [...(this.numbers.get(name) ?? [])].sort((a, b) => a - b)
    const texts = numbers.length ? await this.storage.get(numbers.map(n => `${name}/${n}`)) : []
    const stored = numbers.map((number, index): StoredPage => [number, texts[index] ?? ''])
    const pages = parsePages(name, keyOf, stored)
    if (pages) return pages
    const mended: StoredPage[] = []
    for (const page of stored) {
      mended.push(parsePages(name, keyOf, [page]) ? page : await this.mend(name, keyOf, page))
    }
    return new Pages(name, keyOf, mended)
  }

  /** An empty collection in place of one that can be made again. No old page outlives its save. */
  blank<T>(name: string, keyOf: KeyOf<T>): Pages<T> {
    return new Pages(name, keyOf).overwrite([...(this.numbers.get(name) ?? [])])
  }

  async save(collections: readonly Savable[]): Promise<void> {
    const entries = collections.flatMap(pages => pages.unsaved())
    if (entries.length === 0) return
    await this.storage.set(entries)
    entries.forEach(([key]) => this.note(key))
    collections.forEach(pages => pages.markSaved())
  }

  /** Lets the screen have a turn. Unlike a timer, a read is not held back in the background. */
  async giveTurn(): Promise<void> {
    await this.storage.get(['turn']).catch(() => {})
  }

  private async mend<T>(name: string, keyOf: KeyOf<T>, page: StoredPage): Promise<StoredPage> {
    const [number, damaged] = page
    const key = `${name}/${number}`
    const isWhole = (entry: unknown): boolean =>
      !!parsePages(name, keyOf, [[number, JSON.stringify([entry])]])
    const text = JSON.stringify(salvage(damaged).filter(isWhole))
    // In this order, a kill at any point leaves damage that is found again or a repair under way.
    await setAside(this.storage, key, damaged)
    await this.onDamage(name)
    await this.storage.set([[key, text]])
    return [number, text]
  }

  private note(key: string): void {
    const [, name, number] = /^(.+)\/(\d+)$/.exec(key) ?? []
    if (!name) return
    this.numbers.set(name, (this.numbers.get(name) ?? new Set<number>()).add(Number(number)))
  }
}
