import { HIVE_NAME_LIMIT } from '../records/hive'

export const HIVES_AT_ONCE_LIMIT = 200

export const foldName = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase()

export function isNameTaken(name: string, taken: readonly string[]): boolean {
  return taken.some(other => foldName(other) === foldName(name))
}

/**
 * "Hive" × 3 gives Hive 1, 2 and 3. A trailing number is where counting starts, and keeps its
 * zeros ("A07"). Names already in the apiary are passed over.
 */
export function numberedNames(typed: string, count: number, taken: readonly string[]): string[] {
  const name = typed.trim()
  const [, stem = `${name} `, first = '1'] = /^(.*?)(\d{1,9})$/.exec(name) ?? []
  const used = new Set(taken.map(foldName))
  const names: string[] = []
  for (let number = Number(first); names.length < count; number++) {
    const candidate = stem + String(number).padStart(first.length, '0')
    if (!used.has(foldName(candidate))) names.push(candidate)
  }
  return names
}

/** Gives each name, or "Name (2)" and so on where it is taken. What it gives is then taken too. */
export function nameGiver(taken: readonly string[]): (name: string) => string {
  const used = new Set(taken.map(foldName))
  return name => {
    let free = name
    for (let number = 2; used.has(foldName(free)); number++) {
      const suffix = ` (${number})`
      free = name.slice(0, HIVE_NAME_LIMIT - suffix.length).trimEnd() + suffix
    }
    used.add(foldName(free))
    return free
  }
}
