import { recordKey, type AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import { PUSH_LIMIT } from '@/domain/sync/wire'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'

/** One save. Writing it is the commit, and it stays unchanged until the server has it. */
export interface Op {
  number: number
  records: AnyRecord[]
}

/** The sync queue: `op/<number>-<record count>` values, so that counting it reads none. */
export class Outbox {
  readonly counts = new Map<number, number>()
  private newest: number
  /** The record keys of the ops that have been written or read since start-up. */
  private readonly known = new Map<number, string[]>()
  /** All of those keys, and how many each op adds to them. Kept up, so that a save walks neither. */
  private readonly knownKeys = new Set<string>()
  private readonly distinct: Map<number, number>

  /** `floor` is the highest number ever used, which the keys alone may no longer show. */
  constructor(
    private readonly storage: KeyValue,
    keys: readonly string[],
    floor: number,
  ) {
    const ops = keys
      .flatMap(key => {
        const [, number, count] = /^op\/(\d+)-(\d+)$/.exec(key) ?? []
        return number ? [[Number(number), Number(count)] as const] : []
      })
      .sort(([a], [b]) => a - b)
    for (const [number, count] of ops) this.counts.set(number, count)
    this.distinct = new Map(this.counts)
    this.newest = Math.max(floor, ops.at(-1)?.[0] ?? 0)
  }

  async add(records: AnyRecord[]): Promise<Op> {
    const number = ++this.newest
    await writeJson(this.storage, `op/${number}-${records.length}`, records)
    this.counts.set(number, records.length)
    this.note(number, records.map(recordKey))
    return { number, records }
  }

  async read(number: number): Promise<Op> {
    const records = await readJson<AnyRecord[]>(this.storage, this.keyOf(number))
    if (!records) throw new Error(`Op ${number} is listed but cannot be read`)
    this.note(number, records.map(recordKey))
    return { number, records }
  }

  /** The oldest ops after `after` that fit one push, less those for which `read` gives null. */
  async nextChunk(after: number, read: (number: number) => Promise<Op | null>): Promise<Op[]> {
    const ops: Op[] = []
    let count = 0
    for (const [number, size] of this.counts) {
      if (number <= after) continue
      if (count + size > PUSH_LIMIT) break
      const op = await read(number)
      if (!op) continue
      ops.push(op)
      count += size
    }
    return toChunks(ops)[0] ?? []
  }

  async remove(numbers: readonly number[]): Promise<void> {
    await this.storage.remove(numbers.map(number => this.keyOf(number)))
    for (const number of numbers) {
      this.counts.delete(number)
      this.distinct.delete(number)
    }
    const known = [...this.known]
    this.known.clear()
    this.knownKeys.clear()
    for (const [number, keys] of known) this.note(number, keys)
  }

  /** Like `counts`, but a record that several known ops wrote (saved, undone, saved) counts once. */
  distinctCounts(): Map<number, number> {
    return new Map(this.distinct)
  }

  private note(number: number, keys: string[]): void {
    if (this.known.has(number) || !this.counts.has(number)) return
    const before = this.knownKeys.size
    keys.forEach(key => this.knownKeys.add(key))
    this.known.set(number, keys)
    this.distinct.set(number, this.knownKeys.size - before)
  }

  private keyOf(number: number): string {
    return `op/${number}-${this.counts.get(number)}`
  }
}
