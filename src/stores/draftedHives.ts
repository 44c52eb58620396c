import { createStore, type StoreApi } from 'zustand/vanilla'
import { logged } from '@/services/diagnostics/errorLog'
import type { Logbook } from '@/services/logbook/logbook'
import { parseJson } from '@/services/storage/keyValue'

export const INSPECTION_DRAFT_PREFIX = 'inspection-draft:'

type Drafted = StoreApi<Record<string, boolean>>

const stores = new WeakMap<Logbook, Drafted>()

async function findDrafts({ deviceOnly }: Logbook, drafted: Drafted): Promise<void> {
  const keys = await deviceOnly.keys(INSPECTION_DRAFT_PREFIX)
  const texts = await deviceOnly.get(keys)
  const found = keys
    .filter((_, index) => parseJson(texts[index] ?? ''))
    .map(key => [key.slice(INSPECTION_DRAFT_PREFIX.length), true] as const)
  drafted.setState(since => ({ ...Object.fromEntries(found), ...since }))
}

/** By hive, whether a full inspection waits unsaved. Read when a list first asks, not at start-up. */
export function draftedHives(logbook: Logbook): Drafted {
  let drafted = stores.get(logbook)
  if (!drafted) {
    drafted = createStore(() => ({}))
    stores.set(logbook, drafted)
    findDrafts(logbook, drafted).catch(logged('listing drafts'))
  }
  return drafted
}
