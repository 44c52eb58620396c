import { DISEASE_SIGNS } from '../inspection/diseases'
import { QUEEN_STATUSES, queenAnswerField } from '../records/inspection'
import { FEEDS } from '../records/work'
import { figureIn } from './cells'
import type { Column, Scale } from './columns'
import { isAmong, RATING_FIELDS, type Field, type RatingField } from './fields'
import { COMMON_WORDS, headerConcepts } from './words/headerWords'
import { createLexicon, fits, squash, type Lexicon, type Rule } from './words/lexicon'
import type { OwnWords } from './words/ownWords'
import {
  ANSWER_WORDS,
  DISEASE_WORDS,
  QUEEN_WORDS,
  RATING_WORDS,
  WORK_WORDS,
} from './words/valueWords'

/** The codes that a value stands for. None leaves it blank, and `KEEP` puts its text in the note. */
export type Meaning = readonly string[]

export const KEEP = 'keep'

const QUEEN_RULES: Rule<string>[] = [
  ['queenless', 'less', 'queen'],
  ['unsure', 'unsure', 'queen'],
  ['not_seen', 'no', 'queen yes seen'],
  ['seen', 'yes', 'queen seen'],
  ['eggs_only', 'eggs', 'yes seen'],
  ['eggs_only', 'eggs', 'queen'],
  [`seen ${KEEP}`, 'queen yes eggs', 'seen'],
]

const WORK_RULES: Rule<string>[] = [
  ...FEEDS.map((feed): Rule<string> => [`fed ${feed}`, `fed ${feed}`, 'added figure kg lb']),
  ['fed', 'fed', 'added figure kg lb'],
  ['super_added', 'super added', 'figure'],
  ['super_removed', 'super removed', 'figure'],
  ['brood_box_added', 'box added'],
  ['cells_removed', 'cells removed', 'queen figure'],
  ['queen_marked', 'queen marked'],
  ['requeened', 'queen new', 'added'],
  ...['split', 'united', 'swarmed', 'died'].map((kind): Rule<string> => [kind, kind]),
]

const WORK_KINDS = WORK_RULES.map(([kind]) => kind).filter(kind => !kind.includes(' '))

const DISEASE_RULES: Rule<string>[] = [
  ['no', 'healthy'],
  ...DISEASE_SIGNS.map((sign): Rule<string> => [sign, sign]),
]

const ANSWER_RULES: Rule<string>[] = [
  ['yes', 'yes', 'seen eggs'],
  ['no', 'no', 'yes seen eggs'],
]

const reader =
  (lexicon: Lexicon, rules: Rule<string>[]) =>
  (text: string): string | undefined => {
    const concepts = lexicon(text)
    return rules.find(rule => fits(concepts, rule))?.[0]
  }

const answerIn = reader(createLexicon(COMMON_WORDS, ANSWER_WORDS), ANSWER_RULES)
const queenConcepts = createLexicon(COMMON_WORDS, ANSWER_WORDS, QUEEN_WORDS)
const queenIn = reader(queenConcepts, QUEEN_RULES)
const workIn = reader(createLexicon(COMMON_WORDS, WORK_WORDS), WORK_RULES)
const signIn = reader(createLexicon(DISEASE_WORDS), DISEASE_RULES)
const RATINGS = new Map(
  RATING_FIELDS.map(field => [field, createLexicon(RATING_WORDS.any, RATING_WORDS[field])]),
)

const diseaseIn = (text: string, own: OwnWords): string | undefined =>
  own.disease.get(squash(text)) ?? signIn(text)

/** As headers, "Queen marked" and "Supers on" tell how things stand, and not what was done. */
export function namesWork(header: string): boolean {
  const kind = workIn(header.replace('?', ''))
  return !!kind && kind !== 'queen_marked' && !/\bon\b/i.test(header)
}

export const namesDisease = (header: string, own: OwnWords): boolean =>
  !['no', 'other', undefined].includes(diseaseIn(header, own))

/** What a keeper can say that a value means; undefined for a field that holds figures or text. */
export function codesOf(field: Field): readonly string[] | undefined {
  if (isAmong(RATING_FIELDS, field)) return ['1', '2', '3', '4', '5']
  if (field === 'queen') return [...QUEEN_STATUSES, 'unsure']
  if (field === 'disease') return ['yes', 'no', ...DISEASE_SIGNS]
  if (field === 'work') return WORK_KINDS
  if (field === 'queenAnswer') return queenAnswerField.options
  return isAmong(['eggs', 'swarmCells', 'checkNextVisit', 'full'], field)
    ? ['yes', 'no']
    : undefined
}

function ratingOn({ low, high, backward }: Scale, value: number): number | undefined {
  if (value < low || value > high) return undefined
  const share = (backward ? high - value : value - low) / (high - low)
  return 1 + Math.round(4 * share)
}

export function wordRating(field: RatingField, text: string): number | undefined {
  const concepts = RATINGS.get(field)?.(text)
  const very = concepts?.delete('very')
  const rating = concepts?.size === 1 ? Number([...concepts][0]) : NaN
  if (!rating) return undefined
  return very && rating !== 3 ? (rating > 3 ? 5 : 1) : rating
}

function ratingIn(field: RatingField, scale: Scale, text: string): Meaning {
  const [, figure = text, outOf] = /^(\S+)\s?\/\s?(5|10)$/.exec(text) ?? []
  const value = /^[*★]+☆*$/.test(text) ? text.replaceAll('☆', '').length : figureIn(figure)
  const range = outOf ? { ...scale, high: Number(outOf) } : scale
  const rating = value === null ? wordRating(field, text) : ratingOn(range, value)
  if (!rating) return [KEEP]
  return Number.isInteger(value ?? 0) ? [String(rating)] : [String(rating), KEEP]
}

/** Reads "fed, added a super" piece by piece. The text is kept if it says more than its codes. */
function listIn(text: string, read: (piece: string) => string | undefined): Meaning {
  const pieces = text.split(/[,;&+\n]|\. | and /).filter(piece => piece.trim())
  const codes = pieces.flatMap(piece => (read(piece) ?? KEEP).split(' '))
  return [...new Set(/\d/.test(text) || codes.length === 0 ? [...codes, KEEP] : codes)]
}

/** What "yes" and "no" mean under a header: under "Queenless", yes is not "queen seen". */
function answersUnder({ field, header }: Column, own: OwnWords): Record<string, string> {
  const name = (header.split('>').at(-1) ?? '').replace(/[?([][^]*/, '')
  if (field === 'work') return { yes: workIn(name) ?? KEEP, no: workIn(name) ? '' : KEEP }
  if (field === 'disease') {
    const sign = diseaseIn(name, own)
    // A tick under "Health" says that all is well.
    if (headerConcepts(name)?.has('health')) return { yes: 'no' }
    return { yes: sign ?? 'yes', no: 'no' }
  }
  if (field !== 'queen')
    return { yes: 'yes', no: 'no', unsure: field === 'queenAnswer' ? 'unsure' : KEEP }
  const asked = queenIn(name)
  if (asked === 'queenless') return { yes: asked }
  return asked === 'eggs_only' ? { yes: asked, no: 'queenless' } : { yes: 'seen', no: 'not_seen' }
}

/** The same for values that differ only in letter case or a closing full stop. */
export const valueKey = (text: string): string =>
  text.normalize('NFKC').trim().replace(/\.$/, '').toLowerCase()

/** Suggests the meaning of a column's values. `values` are the commonest, which settle an "x". */
export function meaningSuggester(
  column: Column,
  values: readonly string[],
  own: OwnWords,
): (text: string) => Meaning {
  const { field, scale } = column
  if (isAmong(RATING_FIELDS, field)) return text => ratingIn(field, scale, text)

  const plainAnswer = (text: string): string | undefined =>
    own.answers.get(squash(text)) ?? (/^[so]$/i.test(text) ? 'yes' : answerIn(text))
  // Some tick with a cross, and some tick for yes and cross for no.
  const given = new Set(values.map(plainAnswer))
  const cross = !given.has('yes') ? 'yes' : given.has('no') ? undefined : 'no'
  const answers = answersUnder(column, own)

  /** A tick, a cross or a count. A count past 1 stays in the note as well. */
  function asAnswer(text: string): Meaning | undefined {
    const count = figureIn(text)
    if (count && count !== 1) {
      const counts = count > 0 && field !== 'queen' && field !== 'disease'
      return [...new Set([...(counts ? (answers.yes ?? KEEP).split(' ') : []), KEEP])]
    }
    const written = /^[x×]$/.test(text) ? cross : plainAnswer(text)
    const answer = count === null ? written : count ? 'yes' : 'no'
    return answer ? (answers[answer] ?? KEEP).split(' ').filter(Boolean) : undefined
  }

  function asQueen(text: string): Meaning {
    const reported = own.queen.get(squash(text))
    if (reported) return [reported]
    // "Not seen" says the same under any header.
    const plain = !['seen', 'eggs', 'unsure'].some(concept => queenConcepts(text)?.has(concept))
    const codes = (plain && asAnswer(text)) || listIn(text, queenIn)
    return codes.length > 1 ? [...new Set([...codes, KEEP])] : codes
  }

  function asWork(text: string): Meaning {
    const kind = own.work.get(squash(text)) ?? ''
    if (WORK_KINDS.includes(kind)) return [kind]
    return (
      asAnswer(text) ?? listIn(text, piece => workIn(piece) ?? workIn(`${column.header} ${piece}`))
    )
  }

  function asDisease(text: string): Meaning {
    return (!diseaseIn(text, own) && asAnswer(text)) || listIn(text, piece => diseaseIn(piece, own))
  }

  if (field === 'queen') return asQueen
  if (field === 'work') return asWork
  return field === 'disease' ? asDisease : text => asAnswer(text) ?? [KEEP]
}
