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
    this.show([...changed])
    return shelves
  }

  countWatchers(names: readonly string[], change: 1 | -1): void {
    for (const name of names) {
      const count = (this.watchers.get(name) ?? 0) + change
      if (count > 0) this.watchers.set(name, count)
      else this.watchers.delete(name)
    }
  }

  async openAndShow(names: readonly string[]): Promise<void> {
    const opened = new Map((await this.openReadable(names)).map(shelf => [shelf.name, shelf]))
    this.publish(names.map(name => [name, opened.get(name)?.values() ?? 'unreadable']))
  }

  show(shelves: readonly Shelf[]): void {
    const wanted = shelves.filter(({ name }) => this.isWanted(name))
    this.publish(wanted.map(shelf => [shelf.name, shelf.values()]))
  }

  release(): void {
    for (const [name, shelf] of this.held) {
      if (!this.isWanted(name) && shelf.isSaved) this.held.delete(name)
    }
    const shown = Object.entries(this.state.getState().shelves)
    const kept = shown.filter(([name]) => this.isWanted(name))
    if (kept.length < shown.length) this.state.setState({ shelves: Object.fromEntries(kept) })
  }

  /** As one change, so that a screen that watches many shelves is drawn once. */
  private publish(entries: readonly [string, LogbookState['shelves'][string]][]): void {
    if (entries.length === 0) return
    this.state.setState(({ shelves }) => ({
      shelves: { ...shelves, ...Object.fromEntries(entries) },
    }))
  }

  private isWanted(name: string): boolean {
    return !hiveOfShelf(name) || this.watchers.has(name)
  }
}
