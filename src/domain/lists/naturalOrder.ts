// One collator for all: on Hermes, localeCompare with options builds a new one for each call.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })

export const compareNames: (a: string, b: string) => number = collator.compare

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
