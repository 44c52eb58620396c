import { groupedBy } from '@/domain/lists/grouping'
import { recordKey, type AnyRecord } from '@/domain/records/record'
import { partitionOf } from '../logbook/partitionNames'
import { readJson, writeJson, type KeyValue } from '../storage/keyValue'

// Which records each import added, so that it can be undone. It stays on this device.

export interface PastImport {
  /** The same for the same file, so that a run after a kill carries on the same import. */
  id: string
  fileName: string
  at: string
  finished: boolean
}

/** Record keys, by partition. */
type Page = [partition: string, keys: string[]][]

const LIST_KEY = 'imports'
const MOST_KEPT = 10

const pagesOf = (storage: KeyValue, id: string): Promise<string[]> => storage.keys(`import/${id}/`)

/** Newest first. */
export async function pastImports(storage: KeyValue): Promise<PastImport[]> {
  return (await readJson<PastImport[]>(storage, LIST_KEY)) ?? []
}

export async function noteImport(storage: KeyValue, entry: PastImport): Promise<void> {
  const list = [entry, ...(await pastImports(storage)).filter(({ id }) => id !== entry.id)]
  await writeJson(storage, LIST_KEY, list)
  for (const { id } of list.slice(MOST_KEPT)) await forgetImport(storage, id)
}

export async function forgetImport(storage: KeyValue, id: string): Promise<void> {
  await storage.remove(await pagesOf(storage, id))
  await writeJson(
    storage,
    LIST_KEY,
    (await pastImports(storage)).filter(entry => entry.id !== id),
  )
}

/** Gives the way to note records. Call that before they are saved, so that a kill hides none. */
export async function openJournal(
  storage: KeyValue,
  id: string,
): Promise<(records: readonly AnyRecord[]) => Promise<void>> {
  let count = (await pagesOf(storage, id)).length
  return records => {
    const groups = [...groupedBy(records, partitionOf)]
    const page: Page = groups.map(([name, group]) => [name, group.map(recordKey)])
    return writeJson(storage, `import/${id}/page${count++}`, page)
  }
}

/** The keys of the records that an import added, by partition. */
export async function importedKeys(
  storage: KeyValue,
  id: string,
): Promise<Map<string, Set<string>>> {
  const found = new Map<string, Set<string>>()
  for (const name of await pagesOf(storage, id)) {
    for (const [partition, keys] of (await readJson<Page>(storage, name)) ?? []) {
      const known = found.get(partition) ?? new Set()
      keys.forEach(key => known.add(key))
      found.set(partition, known)
    }
  }
  return found
}
