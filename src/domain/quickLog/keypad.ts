export type Key = number | 'half' | 'erase'

/** The count after a key. Erasing the last digit leaves it blank, which is not 0. */
export function afterKey(count: number | null, key: Key): number | null {
  const whole = Math.floor(count ?? 0)
  const hasFraction = count !== null && count !== whole
  if (hasFraction) return typeof key === 'number' ? count : whole || null
  if (key === 'erase') return Math.floor(whole / 10) || null
  return key === 'half' ? whole + 0.5 : whole * 10 + key
}
