const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ı: 'i', œ: 'oe', ß: 'ss', ς: 'σ' }

/** Without letter case, accents or full-width forms. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łıœßς]/g, letter => PLAIN_LETTERS[letter] ?? letter)
}
