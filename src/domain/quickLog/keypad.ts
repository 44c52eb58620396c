/** The count after a key. Erasing the last digit leaves it blank, which is not 0. */
export function afterKey(count: number | undefined, key: number | 'erase'): number | undefined {
  const digits = String(count ?? '')
  const typed = key === 'erase' ? digits.slice(0, -1) : (digits + key).slice(0, 3)
  return typed ? Number(typed) : undefined
}
