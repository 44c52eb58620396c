import type { Term } from './terms'
import { isWordClass } from './vocabulary'

/** Terms from `start` up to, but not including, `end`. */
export interface Span {
  start: number
  end: number
}

/**
 * A regular expression whose letters are word classes: `queen [is was]? seen` is a queen word,
 * perhaps a form of "to be", then a word for "seen". Spaces mean nothing, and no group captures.
 * Give every repeat a bound, so that no text can be slow to read.
 */
export type Pattern = string

export type Matcher<Meaning> = (terms: readonly Term[]) => (Span & { meaning: Meaning })[]

const FIRST_LETTER = 0x100

/** Finds patterns from left to right, without overlaps. Where two begin together, the first wins. */
export function createMatcher<Meaning>(
  allTerms: readonly Term[],
  rules: readonly (readonly [Pattern, Meaning])[],
): Matcher<Meaning> {
  // Each set of classes becomes one letter, so that the engine's own RegExp does the matching.
  const letters = new Map<string, string>()
  const lettersByClass = new Map<string, string>()
  for (const { classes } of allTerms) {
    if (letters.has(classes.join())) continue
    const letter = String.fromCharCode(FIRST_LETTER + letters.size)
    letters.set(classes.join(), letter)
    for (const name of classes) lettersByClass.set(name, (lettersByClass.get(name) ?? '') + letter)
  }

  function lettersOf(name: string): string {
    if (!isWordClass(name)) throw new Error(`There is no word class "${name}"`)
    return lettersByClass.get(name) ?? ''
  }
  const compile = (pattern: Pattern): string =>
    pattern
      .replace(/\[([^\]]*)\]|[a-z]+/gi, (name, names?: string) => `[${names ?? name}]`)
      .replace(/[a-z]+/gi, lettersOf)
      .replace(/\s/g, '')
      .replace(/\((?!\?)/g, '(?:')
  const anyRule = new RegExp(rules.map(([pattern]) => `(${compile(pattern)})`).join('|'), 'g')

  return terms => {
    const spelt = terms.map(({ classes }) => letters.get(classes.join())).join('')
    return Array.from(spelt.matchAll(anyRule)).flatMap(match => {
      const rule = rules.find((_, index) => match[index + 1])
      const start = match.index
      return rule ? { start, end: start + match[0].length, meaning: rule[1] } : []
    })
  }
}
