export type NumberReading = { value: number } | { doubt: 'notANumber' | 'ambiguousNumber' }

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED = /^(-?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/**
 * Reads "2,5", "2.5", "1 250,5" and "1,250.50". "1,250" could be either of two numbers a
 * thousandfold apart, so it is a doubt, unless the number must be whole or is as round as "1,000".
 */
export function readNumber(typed: string, mustBeWhole = false): NumberReading {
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
  if (asDecimal !== null && asGrouped !== null && !mustBeWhole && !Number.isInteger(asDecimal)) {
    return { doubt: 'ambiguousNumber' }
  }
  const value = asGrouped ?? asDecimal
  return value === null ? { doubt: 'notANumber' } : { value }
}

/** A stored number as its field first shows it. 1.125 is "1.1250", which raises no doubt. */
export function typedNumber(value: number | null | undefined): string {
  const text = String(value ?? '')
  return GROUPED.test(text) ? `${text}0` : text
}
