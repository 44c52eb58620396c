import { fold } from '../../typing/fold'

const TOKEN = /\p{L}+|\d+|[#%?+✓✔✅☑√✗✘❌]/gu
const LONGEST_PHRASE = 120
const LONGEST_WORD = 40
const LONGEST_ENDING = 3
/** Any other piece this short would let almost anything pass for a compound. */
const SHORT_PIECES = new Set('id nr no of fo kg lb at ei s'.split(' '))

const tokensOf = (text: string): string[] => fold(text).match(TOKEN) ?? []

/** The same for "Queen seen", "queen_seen" and "QueenSeen". */
export const squash = (text: string): string => tokensOf(text).join('')

/** Words, parted by spaces, under the concepts that they stand for. `*` allows a short ending. */
export type Words = Record<string, string>

/** Gives the concepts of a phrase, or null if any word is unknown: that one may change the sense. */
export type Lexicon = (phrase: string) => Set<string> | null

/** Words under "" carry no sense. Compounds such as "Brutwaben" or "hiveId" are taken apart. */
export function createLexicon(...lists: Words[]): Lexicon {
  const whole = new Map<string, string[]>()
  const stems = new Map<string, string[]>()
  for (const [name, words] of lists.flatMap(list => Object.entries(list))) {
    const concepts = name.split(' ').filter(Boolean)
    for (const word of fold(words).trim().split(/\s+/)) {
      whole.set(word.replace('*', ''), concepts)
      if (word.endsWith('*')) stems.set(word.slice(0, -1), concepts)
    }
  }

  function conceptsOf(word: string): string[] | undefined {
    if (whole.has(word) || word.length > LONGEST_WORD) return whole.get(word)
    if (/^\d/.test(word)) return ['figure']
    let inflected
    for (let length = word.length - 1; length > 0; length--) {
      const pieces = [word.slice(0, length), word.slice(length)] as const
      const first = pieces.every(p => p.length > 2 || SHORT_PIECES.has(p)) && whole.get(pieces[0])
      const rest = first && conceptsOf(pieces[1])
      if (first && rest) return [...first, ...rest]
      if (pieces[1].length <= LONGEST_ENDING) inflected ??= stems.get(pieces[0])
    }
    return inflected
  }

  return phrase => {
    if (phrase.length > LONGEST_PHRASE) return null
    const found = tokensOf(phrase).map(conceptsOf)
    return found.includes(undefined) ? null : new Set(found.flatMap(concepts => concepts ?? []))
  }
}

/** What a phrase means if it has all the `needed` concepts, and no others but the `allowed`. */
export type Rule<Meaning> = readonly [meaning: Meaning, needed: string, allowed?: string]

export function fits(concepts: Set<string> | null, [, needed, allowed]: Rule<unknown>): boolean {
  if (!concepts || !needed.split(' ').every(concept => concepts.has(concept))) return false
  const known = `${needed} ${allowed ?? ''}`.split(' ')
  return [...concepts].every(concept => known.includes(concept))
}
