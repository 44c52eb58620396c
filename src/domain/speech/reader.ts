import { createCueFinder } from './cues'
import type { Heard } from './facts'
import { createMentionFinder } from './mentions'
import { resolve } from './resolve'
import { applyCues } from './scope'
import { createLexicon, toTerms } from './terms'
import { vet } from './vetting'
import type { Vocabulary } from './vocabulary'

/** With the hive's name, "hive 7" is known to be this hive or another. */
export type Reader = (text: string, hiveName?: string) => Heard

/** Builds the reader for one language. It is strict: a wrong fact is worse than a missed one. */
export function createReader(vocabulary: Vocabulary, lexicon = createLexicon(vocabulary)): Reader {
  const { verbLast = false } = vocabulary
  const findMentions = createMentionFinder(lexicon, verbLast)
  const findCues = createCueFinder(lexicon)
  return (text, hiveName = '') => {
    const terms = toTerms(text, lexicon)
    const hiveNumbers = toTerms(hiveName, lexicon).flatMap(({ value }) => value ?? [])
    const entry = { terms, mentions: findMentions(terms), verbLast, hiveNumbers }
    return resolve(vet(entry, applyCues(entry, findCues(terms))))
  }
}
