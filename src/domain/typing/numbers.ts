export type NumberReading = { value: number } | { doubt: 'notANumber' | 'ambiguousNumber' }

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED = /^(-?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/**
 * Reads "2,5", "2.5", "1 250,5" and "1,250.50". "1,250" could be either of two numbers a
 * thousandfold apart, so it is a doubt unless `largest` rules the larger one out.
 */
export function readNumber(typed: string, largest = Infinity): NumberReading {
  const text = typed
    // Not all of NFKC, which would read "2²" as 22.
    .replace(/[\s\uFF0C-\uFF19]/g, wide => wide.normalize('NFKC'))
    .trim()
    .replace(/^[−–-]\s*/, '-')
    .replace(/^\+/, '')
    .replaceAll('’', "'")
  const asDecimal = PLAIN.test(text) ? Number(text.replace(',', '.')) : null
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? []
  const asGrouped = whole ? Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`) : null
  if (asDecimal !== null && asGrouped !== null && Math.abs(asGrouped) <= largest) {
    return { doubt: 'ambiguousNumber' }
  }
  const value = asDecimal ?? asGrouped
  return value === null ? { doubt: 'notANumber' } : { value }
}
