import pLimit from 'p-limit'
import { logError, logged } from '../diagnostics/errorLog'
import { parseJson, writeJson, type KeyValue } from './keyValue'

/** What the server cannot give back: who is signed in, unsent ops and rejected records. */
const IRREPLACEABLE = /^account$|^[^/]+\/(op|rejected)\//
/** An op never changes, so its copy is never out of date. */
const OP = /^[^/]+\/op\//
/** The rest of a user's logbook, less what stays on the device. */
const DOWNLOADABLE = /^[^/]+\/(?!(op|rejected|device)\/)/
/** Stored before the first copy is made, so copies without it mean that the storage was wiped. */
const MARK = 'second-copy'
// After the save's frames, and before the phone can be pocketed, when Android pauses timers.
const AFTER_WRITE_MS = 300

/**
 * On Android, AsyncStorage deletes its whole database when one attempt to open it fails. This
 * keeps unsent work in `copies` as well, and puts it back when it finds `storage` wiped.
 */
export function withSecondCopy(storage: KeyValue, copies: KeyValue): KeyValue {
  const serially = pLimit(1)
  const changed = new Set<string>()
  let marked = false
  let opened: Promise<void> | undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  let compared = false

  async function mark(): Promise<void> {
    if (!marked) await writeJson(storage, MARK, true)
    marked = true
  }

  async function restore(): Promise<void> {
    const copied = await copies.keys('')
    if (copied.length === 0) return
    const left = await storage.keys('')
    // After a wipe in mid-run, a cursor written since would hide that the records are gone.
    await storage.remove(left.filter(key => DOWNLOADABLE.test(key)))
    for (const key of copied.filter(key => !left.includes(key))) {
      const [text] = await copies.get([key])
      // A kill may have cut it short.
      if (text && parseJson(text) !== undefined) await storage.set([[key, text]])
    }
    await mark()
  }

  async function open(): Promise<void> {
    marked = (await storage.get([MARK]))[0] != null
    if (!marked) await restore()
    copySoon()
  }

  /** Finds what a kill kept the last run from copying or removing. */
  async function compare(): Promise<void> {
    const copied = new Set(await copies.keys(''))
    for (const key of await storage.keys('')) {
      if (IRREPLACEABLE.test(key) && !copied.delete(key)) changed.add(key)
    }
    for (const key of copied) changed.add(key)
    compared = true
  }

  async function copy(): Promise<void> {
    timer = undefined
    if (!compared) await compare()
    for (const key of changed) {
      changed.delete(key)
      const [value] = await storage.get([key])
      if (value == null) await copies.remove([key])
      else await mark().then(() => copies.set([[key, value]]))
    }
  }

  function copySoon(): void {
    timer ??= setTimeout(() => {
      serially(copy).catch((error: unknown) => {
        compared = false
        logError('copying unsent work', error)
      })
    }, AFTER_WRITE_MS)
  }

  async function get(keys: readonly string[]): Promise<(string | null)[]> {
    const texts = await storage.get(keys)
    for (const [index, key] of keys.entries()) {
      if (!OP.test(key) || Array.isArray(parseJson(texts[index] ?? ''))) continue
      const [copied] = await copies.get([key]).catch(logged('reading a copy', []))
      if (copied && parseJson(copied)) texts[index] = copied
    }
    return texts
  }

  const dropCopies = (keys: string[]): Promise<void> =>
    serially(() => copies.remove(keys)).catch(logged('removing a copy'))

  const ready = (): Promise<void> =>
    (opened ??= open().catch((error: unknown) => {
      opened = undefined
      throw error
    }))

  return {
    get: keys => ready().then(() => get(keys)),
    keys: prefix => ready().then(() => storage.keys(prefix)),
    async set(entries) {
      await ready()
      // A kill must not leave one user's account to come back beside another's token.
      if (entries.some(([key]) => key === 'account')) await dropCopies(['account'])
      await storage.set(entries)
      for (const [key] of entries) if (IRREPLACEABLE.test(key)) changed.add(key)
      if (changed.size > 0) copySoon()
    },
    async remove(keys) {
      await ready()
      await storage.remove(keys)
      // At once, so that an erased account leaves no copy behind.
      await dropCopies(keys.filter(key => IRREPLACEABLE.test(key)))
    },
  }
}
