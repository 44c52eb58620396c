export const HIVES_AT_ONCE_LIMIT = 200

const fold = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase()

export function isNameTaken(name: string, taken: readonly string[]): boolean {
  return taken.some(other => fold(other) === fold(name))
}

/**
 * "Hive" × 3 gives Hive 1, 2 and 3. A trailing number is where counting starts, and keeps its
 * zeros ("A07"). Names already in the apiary are passed over.
 */
export function numberedNames(typed: string, count: number, taken: readonly string[]): string[] {
  const name = typed.trim()
  const [, stem = `${name} `, first = '1'] = /^(.*?)(\d{1,9})$/.exec(name) ?? []
  const used = new Set(taken.map(fold))
  const names: string[] = []
  for (let number = Number(first); names.length < count; number++) {
    const candidate = stem + String(number).padStart(first.length, '0')
    if (!used.has(fold(candidate))) names.push(candidate)
  }
  return names
}
