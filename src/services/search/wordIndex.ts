import { z } from 'zod'
import { idHash } from '@/domain/records/idHash'
import { searchWords, stampOf, type Note } from '@/domain/search/notes'
import { logged } from '../diagnostics/errorLog'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'

const FILES = 64
/** Keeps a file small enough for Android to read back. */
const LONGEST_ENTRY = 12_000

const entryShape = z.object({ stamp: z.string(), words: z.string().nullable() })
const fileShape = z.record(z.string(), entryShape)
type Entry = z.infer<typeof entryShape>

const fileOf = (hiveId: string): number => parseInt(idHash(hiveId), 36) % FILES
const keyOf = (file: number): string => `note-words:${file}`

/**
 * The words in each hive's notes, so that a search reads only the histories that can match.
 * It is a cache: an entry counts only while its stamp is the one in the hive's summary.
 */
export class WordIndex {
  private readonly entries = new Map<string, Entry>()
  private readonly changed = new Set<number>()
  private loading: Promise<unknown> | undefined

  constructor(private readonly storage: KeyValue) {}

  /** Adds the stored entries to those learnt since the start. Never rejects. */
  async load(): Promise<void> {
    this.loading ??= Promise.all(Array.from({ length: FILES }, (_, file) => this.loadFile(file)))
    await this.loading
  }

  /** Undefined if they are not known, and null if they are too many to keep. */
  wordsOf(hiveId: string, stamp: string | undefined): string | null | undefined {
    if (stamp === '') return ''
    const entry = this.entries.get(hiveId)
    return entry?.stamp === stamp ? entry?.words : undefined
  }

  learn(hiveId: string, notes: readonly Note[]): void {
    const stamp = stampOf(notes)
    if (this.entries.get(hiveId)?.stamp === stamp) return
    const words = searchWords(notes.map(({ text }) => text).join(' ')).join(' ')
    this.entries.set(hiveId, { stamp, words: words.length > LONGEST_ENTRY ? null : words })
    this.changed.add(fileOf(hiveId))
  }

  /** Never rejects: what is not stored is learnt again. */
  async save(shouldYield: () => boolean): Promise<void> {
    await this.load()
    if (this.changed.size === 0) return
    const files = new Map<number, Record<string, Entry>>([...this.changed].map(file => [file, {}]))
    this.changed.clear()
    for (const [hiveId, entry] of this.entries) {
      const file = files.get(fileOf(hiveId))
      if (file) file[hiveId] = entry
    }
    for (const [file, entries] of files) {
      if (shouldYield()) this.changed.add(file)
      else
        await writeJson(this.storage, keyOf(file), entries).catch(
          logged('storing the search index'),
        )
    }
  }

  private async loadFile(file: number): Promise<void> {
    const stored = await readJson(this.storage, keyOf(file), fileShape).catch(
      logged('reading the search index'),
    )
    for (const [hiveId, entry] of Object.entries(stored ?? {})) {
      if (!this.entries.has(hiveId)) this.entries.set(hiveId, entry)
    }
  }
}
