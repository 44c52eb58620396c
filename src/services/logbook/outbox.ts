import { recordKey, type AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import {
  DamagedValueError,
  parseJson,
  setAside,
  writeJson,
  type KeyValue,
} from '../storage/keyValue'
import { looksLikeRecord } from './repair'

/** One save. Writing it is the commit, and it stays unchanged until the server has it. */
export interface Op {
  number: number
  records: AnyRecord[]
}

export class DamagedOpError extends DamagedValueError {
  constructor(
    key: string,
    readonly text: string,
  ) {
    super(key)
  }
}

/** The sync queue: `op/<number>-<record count>` values, so that counting it reads none. */
export class Outbox {
  readonly counts = new Map<number, number>()
  /** The highest number ever given to an op. */
  newest: number
  /** The record keys of the ops that have been written or read since start-up. */
  private readonly known = new Map<number, string[]>()
  /** The ops that write each of those keys. It counts for the first of them, in `distinct`. */
  private readonly writers = new Map<string, number[]>()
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
    this.note(number, records)
    return { number, records }
  }

  async read(number: number): Promise<Op> {
    const key = this.keyOf(number)
    const text = (await this.storage.get([key]))[0] ?? ''
    const records = parseJson(text)
    if (!Array.isArray(records) || !records.every(looksLikeRecord)) {
      throw new DamagedOpError(key, text)
    }
    this.note(number, records)
    return { number, records }
  }

  async replaceDamaged({ number, records }: Op, damaged: string): Promise<void> {
    await setAside(this.storage, this.keyOf(number), damaged)
    await writeJson(this.storage, this.keyOf(number), records)
  }

  /**
   * The oldest ops after `after` that hold `size` records together, or the oldest alone if it holds
   * more. Those for which `read` gives null are passed over.
   */
  async nextChunk(
    after: number,
    size: number,
    read: (number: number) => Promise<Op | null>,
  ): Promise<Op[]> {
    const ops: Op[] = []
    let total = 0
    for (const [number, count] of this.counts) {
      if (number <= after) continue
      if (total > 0 && total + count > size) break
      const op = await read(number)
      if (!op) continue
      ops.push(op)
      total += count
    }
    return toChunks(ops)[0] ?? []
  }

  async remove(numbers: readonly number[]): Promise<void> {
    try {
      await this.storage.remove(numbers.map(number => this.keyOf(number)))
    } catch (error) {
      // Some may be gone, and would look damaged if they stayed listed.
      const left = new Set(await this.storage.keys('op/'))
      numbers.filter(op => !left.has(this.keyOf(op))).forEach(op => this.forget(op))
      throw error
    }
    numbers.forEach(number => this.forget(number))
  }

  /** Like `counts`, but a record that several known ops wrote (saved, undone, saved) counts once. */
  distinctCounts(): Map<number, number> {
    return new Map(this.distinct)
  }

  private note(number: number, records: readonly AnyRecord[]): void {
    if (this.known.has(number) || !this.counts.has(number)) return
    const keys = [...new Set(records.map(recordKey))]
    this.known.set(number, keys)
    this.distinct.set(number, keys.filter(key => !this.writers.has(key)).length)
    for (const key of keys) this.writers.set(key, [...(this.writers.get(key) ?? []), number])
  }

  private forget(number: number): void {
    for (const key of this.known.get(number) ?? []) {
      const writers = this.writers.get(key) ?? []
      const [next, ...rest] = writers.filter(other => other !== number)
      if (next === undefined) {
        this.writers.delete(key)
        continue
      }
      this.writers.set(key, [next, ...rest])
      if (writers[0] === number) this.distinct.set(next, (this.distinct.get(next) ?? 0) + 1)
    }
    for (const byOp of [this.counts, this.distinct, this.known]) byOp.delete(number)
  }

  private keyOf(number: number): string {
    return `op/${number}-${this.counts.get(number)}`
  }
}
