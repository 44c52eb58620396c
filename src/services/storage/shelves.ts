import type { StoreApi } from 'zustand/vanilla'
import { isNewer, recordKey } from '@/domain/records/record'
import type { LogbookState, StoredRecord } from './logbookState'
import type { PageFiles } from './pageFiles'
import type { Pages } from './pages'
import { hiveOfShelf, isShelf, shelfOf } from './shelfNames'

export type Shelf = Pages<StoredRecord>

/** The shelves in memory. A hive's stays only while it is watched or has unsaved changes. */
export class Shelves {
  private readonly held = new Map<string, Shelf>()
  private readonly watchers = new Map<string, number>()

  constructor(
    private readonly files: PageFiles,
    private readonly state: StoreApi<LogbookState>,
  ) {}

  names(): string[] {
    return [...new Set([...this.files.names().filter(isShelf), ...this.held.keys()])]
  }

  /** Opens all or none, so that a failure leaves no read still running. */
  async open(names: readonly string[]): Promise<Shelf[]> {
    const shelves = await Promise.all(
      names.map(name => this.held.get(name) ?? this.files.load<StoredRecord>(name, recordKey)),
    )
    shelves.forEach(shelf => this.held.set(shelf.name, shelf))
    return shelves
  }

  /** Opens those that can be read. */
  async openReadable(names: readonly string[]): Promise<Shelf[]> {
    return (await Promise.all(names.map(name => this.open([name]).catch(() => [])))).flat()
  }

  /** Puts each record on its shelf unless a later version is there. Gives the shelves touched. */
  async merge(records: readonly StoredRecord[]): Promise<Shelf[]> {
    const shelves = await this.open([...new Set(records.map(shelfOf))])
    const changed = new Set<Shelf>()
    for (const record of records) {
      const shelf = this.held.get(shelfOf(record))
      const current = shelf?.get(recordKey(record))
      if (!shelf || (current && !isNewer(record, current))) continue
      shelf.put(record)
      changed.add(shelf)
    }
    changed.forEach(shelf => this.show(shelf))
    return shelves
  }

  countWatcher(name: string, change: 1 | -1): void {
    const count = (this.watchers.get(name) ?? 0) + change
    if (count > 0) this.watchers.set(name, count)
    else this.watchers.delete(name)
  }

  show(shelf: Shelf): void {
    if (this.isWanted(shelf.name)) this.publish(shelf.name, shelf.values())
  }

  publish(name: string, content: LogbookState['shelves'][string]): void {
    const { [name]: _old, ...others } = this.state.getState().shelves
    this.state.setState({ shelves: content ? { ...others, [name]: content } : others })
  }

  release(): void {
    for (const [name, shelf] of this.held) {
      if (!this.isWanted(name) && shelf.isSaved) this.held.delete(name)
    }
    for (const name of Object.keys(this.state.getState().shelves)) {
      if (!this.isWanted(name)) this.publish(name, undefined)
    }
  }

  private isWanted(name: string): boolean {
    return !hiveOfShelf(name) || this.watchers.has(name)
  }
}
