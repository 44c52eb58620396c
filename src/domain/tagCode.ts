/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: a weathered tag must read one way. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY'

export const TAG_CODE_LENGTH = 10

/** The code printed on a hive's tag, from `TAG_CODE_LENGTH` random bytes. */
export function tagCodeFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte => ALPHABET[byte % ALPHABET.length]).join('')
}
