import type { QueenAnswer } from '../records/inspection'

/** Each entry lists its phrases, split by "|". The words live in the locale file. */
export type VoiceWords = Record<
  | 'queenYes'
  | 'queenNo'
  | 'queenUnsure'
  | 'temperament'
  | 'strength'
  | 'one'
  | 'two'
  | 'three'
  | 'four'
  | 'five'
  /** May stand between a rating's name and its number: "strength is 3". */
  | 'filler'
  /** May follow the number: "3 out of five". */
  | 'outOfFive'
  /** Replaces the number just said: "three, I mean four". */
  | 'correction'
  /** Voids a phrase later in its clause: "if queen seen", "last week strength 3". */
  | 'voidsNext'
  /** Corrects a number ("three, no, four"), and voids a "yes" in its clause: "no new queen seen". */
  | 'negation'
  /** Voids the phrase just before it: "queen seen yesterday", "strength 3 frames". */
  | 'voidsPrevious'
  /** Starts a new clause, as a comma does. */
  | 'joiner',
  string
>

export interface SpokenAnswers {
  queen?: QueenAnswer
  temperament?: number
  strength?: number
}

type Meaning = keyof VoiceWords | 'voidsBoth' | 'pause' | 'question' | 'otherNumber' | 'other'

const QUEEN_ANSWERS: Partial<Record<Meaning, QueenAnswer>> = {
  queenYes: 'yes',
  queenNo: 'no',
  queenUnsure: 'unsure',
}
const CLAUSE_BREAKS: Meaning[] = ['pause', 'question', 'joiner', 'correction']
const HEDGES: Meaning[] = ['negation', 'voidsNext']
const RATINGS: Meaning[] = ['one', 'two', 'three', 'four', 'five']

// "3.5", "3-4" and "3rd" stay one token, so that they never read as 3.
const TOKEN = /\d+(?:[.,/:–-]\d+)*[\p{L}%½]*|[\p{L}\p{M}]+(?:'\p{L}+)*|[.,;!?\n]/gu

function tokenize(text: string): string[] {
  const folded = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('ı', 'i')
    .replace(/[’ʼ]/g, "'")
    .replace(/\b([1-5])\s*\/\s*5\b/g, '$1')
    .replace(/(\d)\s*[/–-]\s*(?=\d)/g, '$1-')
  return (folded.match(TOKEN) ?? []).map(token => token.replace(/^[,!\n]$/, '.'))
}

function meaningOfToken(token: string): Meaning {
  if (token === '?') return 'question'
  if (token === '.' || token === ';') return 'pause'
  if (/^[1-5]$/.test(token)) return RATINGS[Number(token) - 1] ?? 'other'
  return /^\d/.test(token) ? 'otherNumber' : 'other'
}

/** One meaning for each stretch of the text, taking the longest phrase that fits. */
function toMeanings(text: string, phrases: Map<string, Meaning>, longest: number): Meaning[] {
  // A phrase that ends in a full stop fits only at the end of a clause, or of the text.
  const tokens = tokenize(`${text} .`)
  const meanings: Meaning[] = []
  for (let start = 0; start < tokens.length;) {
    const phraseOf = (length: number): Meaning | undefined =>
      phrases.get(tokens.slice(start, start + length).join(' '))
    let length = Math.min(longest, tokens.length - start)
    while (length > 1 && !phraseOf(length)) length--
    meanings.push(phraseOf(length) ?? meaningOfToken(tokens[start] ?? ''))
    start += length
  }
  return meanings
}

function skip(meanings: Meaning[], from: number, ...kinds: Meaning[]): number {
  let index = from
  while (kinds.includes(meanings[index] ?? 'other')) index++
  return index
}

const isVoided = (next: Meaning | undefined): boolean =>
  next === 'voidsPrevious' || next === 'voidsBoth' || next === 'question'

const isScale = (meaning: Meaning | undefined): meaning is 'temperament' | 'strength' =>
  meaning === 'temperament' || meaning === 'strength'

/** The number said from `from` on, after its corrections. */
function readRating(meanings: Meaning[], from: number): { rating?: number; end: number } {
  const ratingAt = (index: number): number => RATINGS.indexOf(meanings[index] ?? 'other') + 1
  const isNumber = (index: number): boolean =>
    ratingAt(index) > 0 || meanings[index] === 'otherNumber'

  const at = skip(meanings, from, 'filler')
  if (!isNumber(at)) return { end: from }
  const end = skip(meanings, at + 1, 'outOfFive')
  const afterPause = skip(meanings, end, 'pause')
  if (skip(meanings, afterPause, 'correction', 'negation') > afterPause) {
    const corrected = skip(meanings, afterPause, 'correction', 'negation', 'pause', 'filler')
    // "Strength 3, no 2 frames of brood" is a new remark, not a correction.
    if (isNumber(corrected) && !isVoided(meanings[corrected + 1])) {
      return readRating(meanings, corrected)
    }
  }
  const unclear = isVoided(meanings[end]) || isNumber(end)
  return { rating: (!unclear && ratingAt(at)) || undefined, end }
}

/** A bare "no" follows: "queen seen, no". */
function isTakenBack(meanings: Meaning[], from: number): boolean {
  const next = skip(meanings, from, 'pause', 'correction')
  return meanings[next] === 'negation' && meanings[next + 1] === 'pause'
}

function readAnswers(meanings: Meaning[]): SpokenAnswers {
  const answers: SpokenAnswers = {}
  let doubted = false
  let negated = false
  for (let index = 0; index < meanings.length; index++) {
    const meaning = meanings[index] ?? 'other'
    const queen = QUEEN_ANSWERS[meaning]
    if (queen) {
      // "Queen seen no strength 3" could be either answer, unlike "queen seen no eggs".
      const torn = HEDGES.includes(meanings[index + 1] ?? 'other') && isScale(meanings[index + 2])
      if (!doubted && !((negated || torn) && queen === 'yes') && !isVoided(meanings[index + 1]))
        answers.queen = queen === 'yes' && isTakenBack(meanings, index + 1) ? 'no' : queen
    } else if (isScale(meaning)) {
      const { rating, end } = readRating(meanings, index + 1)
      if (rating && !doubted) answers[meaning] = rating
      index = end - 1
    } else if (meaning === 'voidsNext' || meaning === 'voidsBoth') doubted = true
    else if (meaning === 'negation') negated = true
    else if (CLAUSE_BREAKS.includes(meaning)) doubted = negated = false
  }
  return answers
}

/** Builds the reader for one language. It is strict: a wrong answer is worse than none. */
export function createVoiceReader(words: VoiceWords): (text: string) => SpokenAnswers {
  const phrases = new Map<string, Meaning>()
  const yeses = words.queenYes.split('|')
  let longest = 1
  for (const meaning of Object.keys(words) as (keyof VoiceWords)[]) {
    for (const phrase of words[meaning].split('|')) {
      // "Queen seen, no" is an answer only where the clause ends: not in "queen seen no eggs".
      const amendsYes = meaning !== 'queenYes' && yeses.some(yes => phrase.startsWith(`${yes} `))
      const tokens = tokenize(amendsYes ? phrase.replace(/[.,]?$/, '.') : phrase)
      const key = tokens.join(' ')
      const voidsBoth = [phrases.get(key), meaning].every(one => one?.startsWith('voids'))
      phrases.set(key, voidsBoth ? 'voidsBoth' : meaning)
      longest = Math.max(longest, tokens.length)
    }
  }
  return text => readAnswers(toMeanings(text, phrases, longest))
}
