/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: a weathered tag must read one way. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY'

export const TAG_CODE_LENGTH = 10

/** The code printed on a hive's tag, from `TAG_CODE_LENGTH` random bytes. */
export function tagCodeFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, byte => ALPHABET[byte % ALPHABET.length]).join('')
}

/** A code as typed or scanned, less its case, spaces and dashes. */
export function plainTagCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
}

/** In halves, which are easier to read out and to type: "7KQ4M-XC9HT". */
export function printedTagCode(code: string): string {
  const half = TAG_CODE_LENGTH / 2
  return code.length === TAG_CODE_LENGTH ? `${code.slice(0, half)}-${code.slice(half)}` : code
}
