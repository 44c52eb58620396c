import { z } from 'zod'
import { idHash } from '@/domain/records/idHash'
import { searchWords, stampOf, type Note } from '@/domain/search/notes'
import { logged } from '../diagnostics/errorLog'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'

const FILES = 64
/** Keeps a file small enough for Android to read back. A hive with more is read at every search. */
const LONGEST_ENTRY = 12_000

const fileShape = z.record(z.string(), z.object({ stamp: z.string(), words: z.string() }))
type IndexFile = z.infer<typeof fileShape>

const fileOf = (hiveId: string): number => parseInt(idHash(hiveId), 36) % FILES
const keyOf = (file: number): string => `note-words:${file}`

/**
 * The words in each hive's notes, so that a search reads only the histories that can match.
 * It is a cache: an entry counts only while its stamp is the one in the hive's summary.
 */
export class WordIndex {
  private readonly entries = new Map<string, IndexFile[string]>()
  private readonly changed = new Set<number>()

  private constructor(private readonly storage: KeyValue) {}

  static async open(storage: KeyValue): Promise<WordIndex> {
    const index = new WordIndex(storage)
    const reads = Array.from({ length: FILES }, async (_, file) => {
      const stored = await readJson(storage, keyOf(file), fileShape).catch(
        logged('reading the search index'),
      )
      for (const [hiveId, entry] of Object.entries(stored ?? {})) index.entries.set(hiveId, entry)
    })
    await Promise.all(reads)
    return index
  }

  /** Undefined if the hive's history must be read to tell. */
  wordsOf(hiveId: string, stamp: string | undefined): string | undefined {
    if (stamp === '') return ''
    const entry = this.entries.get(hiveId)
    return entry?.stamp === stamp ? entry?.words : undefined
  }

  learn(hiveId: string, notes: readonly Note[]): void {
    const stamp = stampOf(notes)
    if (this.entries.get(hiveId)?.stamp === stamp) return
    const words = searchWords(notes.map(({ text }) => text).join(' ')).join(' ')
    if (words.length > LONGEST_ENTRY) return
    this.entries.set(hiveId, { stamp, words })
    this.changed.add(fileOf(hiveId))
  }

  /** Never rejects: what is not stored is learnt again. */
  async save(): Promise<void> {
    if (this.changed.size === 0) return
    const files = new Map<number, IndexFile>([...this.changed].map(file => [file, {}]))
    this.changed.clear()
    for (const [hiveId, entry] of this.entries) {
      const file = files.get(fileOf(hiveId))
      if (file) file[hiveId] = entry
    }
    for (const [file, entries] of files) {
      await writeJson(this.storage, keyOf(file), entries).catch(logged('storing the search index'))
    }
  }
}
