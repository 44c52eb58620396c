import { hasEvery, searchable, searchWords } from '../search/notes'
import { hivesForListing, type HiveRecord, type HiveIndex } from './hiveIndex'

/** "Hive 1" is a likelier aim of "1" than "Hive 12" is, so whole numbers come first. */
function fitOf(names: string, words: readonly string[]): 'exact' | 'partial' | null {
  if (!hasEvery(names, words)) return null
  const numbers = names.match(/\d+/g)?.map(Number) ?? []
  const typed = words.flatMap(word => word.match(/\d+/g) ?? [])
  return typed.every(number => numbers.includes(Number(number))) ? 'exact' : 'partial'
}

/** Hives that have every typed word in their own name or their apiary's. */
export function searchHives(hiveIndex: HiveIndex, typed: string): HiveRecord[] {
  const words = searchWords(typed)
  const found: Record<'exact' | 'partial', HiveRecord[]> = { exact: [], partial: [] }
  for (const apiary of hiveIndex.apiaries) {
    for (const hive of hivesForListing(hiveIndex, apiary.id)) {
      const fit = words.length
        ? fitOf(searchable(`${hive.data.name} ${apiary.data.name}`), words)
        : 'exact'
      if (fit) found[fit].push(hive)
    }
  }
  return [...found.exact, ...found.partial]
}
