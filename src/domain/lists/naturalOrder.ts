// One collator for all: on Hermes, localeCompare with options builds a new one for each call.
let collator: Intl.Collator | undefined

export function compareNames(a: string, b: string): number {
  // Slow to make, and a start with one apiary has nothing to compare.
  collator ??= new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })
  return collator.compare(a, b)
}

interface Named {
  id: string
  data: { name: string }
}

/** "hive 1", "Hive 2", "Hive 10". */
export function sortByName<T extends Named>(records: readonly T[]): T[] {
  return [...records].sort(
    (a, b) => compareNames(a.data.name, b.data.name) || (a.id < b.id ? -1 : 1),
  )
}
