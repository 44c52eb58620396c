import type { Units } from '../records/settings'
import { isAmong, OWN_FIELDS, type Field } from './fields'
import { namesDisease, namesWork } from './meanings'
import { headerConcepts } from './words/headerWords'
import { fits, squash, type Rule } from './words/lexicon'
import type { OwnWords } from './words/ownWords'

const RATED = 'hive bees rating figure'
const COUNTED = 'number amount hive'
const BY_BOX = `${COUNTED} box figure`
const WASHED = `${COUNTED} wash bees sample figure`

/** Where two columns could be one field, the earlier rule has it. */
const RULES: Rule<Field>[] = [
  ['date', 'date', 'visit time sample day'],
  ['date', 'visit'],
  ['date', 'created', 'date'],
  ['time', 'time', 'visit start'],
  ['time', 'start'],
  ['apiary', 'apiary', 'name'],
  ['apiary', 'place', 'name apiary hive'],
  ['apiary', 'apiary', 'id number'],
  ['apiary', 'place', 'id number'],
  ['hive', 'hive name'],
  ['hive', 'hive', 'bees'],
  ['hive', 'hive', 'number name'],
  ['hive', 'hive', 'id tag number name'],
  ['hive', 'tag', 'id number'],
  ['hive', 'name'],
  ['queen', 'queen', 'seen status right less bees'],
  ['eggs', 'eggs', 'seen status larvae'],
  ['broodPattern', 'pattern', `brood laying eggs ${RATED}`],
  ['broodPattern', 'brood rating', RATED],
  ['broodPattern', 'brood figure'],
  ['temperament', 'temper', `aggression ${RATED}`],
  ['strength', 'strength', RATED],
  ['framesBees', 'frames bees', `strength size ${BY_BOX}`],
  ['framesBees', 'frames strength', COUNTED],
  ['framesBees', 'bees', 'number amount'],
  ['framesBees', 'frames'],
  ['broodFrames', 'frames brood', BY_BOX],
  ['broodFrames', 'brood'],
  ['stores', 'stores', 'honey amount weight kg lb'],
  ['miteDrop', 'mites day', `drop ${COUNTED}`],
  ['miteDrop', 'mites tag', `drop ${COUNTED}`],
  ['miteDrop', 'drop day'],
  ['mitesPer100', 'mites percent', WASHED],
  ['miteCount', 'mites amount', WASHED],
  ['miteCount', 'mites', WASHED],
  ['sampleBees', 'sample bees', `size ${COUNTED}`],
  ['sampleBees', 'sample size'],
  ['swarmCells', 'swarm cells', `queen seen ${COUNTED}`],
  ['swarmCells', 'queen cells', `seen ${COUNTED}`],
  ['disease', 'disease', 'signs seen health'],
  ['disease', 'health', 'hive status'],
  ['weight', 'weight', 'hive amount kg lb'],
  ['work', 'work', 'done'],
  ['notes', 'notes', 'visit hive figure work'],
]

export interface Guess {
  field: Field
  /** Lower is surer. */
  rank: number
}

/** The header without a remark in brackets, and the end of a path such as "Colony > Queen > Seen". */
function readingsOf(header: string): string[] {
  const known = headerConcepts(header) ? header : header.replace(/[([][^]*/, '')
  const path = known.split('>')
  return path.length > 1 ? [path.slice(-2).join(' '), path.at(-1) ?? ''] : [known]
}

/** What a column is, to judge by its header alone. */
export function guessField(header: string, own: OwnWords): Guess | null {
  const reported = own.headers.get(squash(header))
  if (reported && !isAmong(OWN_FIELDS, reported)) return { field: reported, rank: -1 }
  for (const reading of readingsOf(header)) {
    const concepts = headerConcepts(reading)
    const index = RULES.findIndex(rule => fits(concepts, rule))
    const [field] = RULES[index] ?? []
    if (field) return { field, rank: index + (header.includes('>') ? RULES.length : 0) }
    if (namesWork(reading)) return { field: 'work', rank: 0 }
    if (namesDisease(reading, own)) return { field: 'disease', rank: 0 }
  }
  return null
}

/** The unit of weight that a header or a cell names. */
export function unitsNamedIn(text: string): Units | null {
  const words = text.split(/[\s\d_()[\].,]+/).map(headerConcepts)
  const [metric, imperial] = ['kg', 'lb'].map(unit => words.some(word => word?.has(unit)))
  return metric === imperial ? null : metric ? 'metric' : 'imperial'
}
