/** A word, a figure or a punctuation mark, in lower case. */
export interface Token {
  text: string
  start: number
  end: number
}

// "3.5", "3-4" and "3rd" stay whole, so that they never read as 3. Apostrophes and hyphens divide.
const TOKEN = /\d+(?: 1\/2|(?:[.,:]\d+| ?[–-] ?\d+)*)[\p{L}½]*|[\p{L}\p{M}]+|[.,;!?\n%/—]| [–-] /gu
const WORD = /^[\p{L}\d]/u

export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: found, index }) => ({
    text: found.toLowerCase(),
    start: index,
    end: index + found.length,
  }))
}

export const isWord = ({ text }: Token): boolean => WORD.test(text)

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', œ: 'oe', ı: 'i', ł: 'l', ς: 'σ', ʼ: '' }

export function withoutAccents(word: string): string {
  if (/^[ -~]*$/.test(word)) return word
  return word
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[ßœıłςʼ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
}
