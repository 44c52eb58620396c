import { eachInSteps, type Steps } from './steps'

export type Group<T> = [T, ...T[]]

function addTo<T>(groups: Map<string, Group<T>>, key: string, item: T): void {
  const group = groups.get(key)
  if (group) group.push(item)
  else groups.set(key, [item])
}

/** Groups in the order of their first members. Hermes has no `Map.groupBy`. */
export function groupedBy<T>(
  items: readonly T[],
  keyOf: (item: T) => string,
): Map<string, Group<T>> {
  const groups = new Map<string, Group<T>>()
  for (const item of items) addTo(groups, keyOf(item), item)
  return groups
}

export function* groupedInSteps<T>(
  items: readonly T[],
  keyOf: (item: T) => string,
): Steps<Map<string, Group<T>>> {
  const groups = new Map<string, Group<T>>()
  yield* eachInSteps(items, item => addTo(groups, keyOf(item), item))
  return groups
}

export function groupsOf<T>(items: readonly T[], keyOf: (item: T) => string): Group<T>[] {
  return [...groupedBy(items, keyOf).values()]
}
