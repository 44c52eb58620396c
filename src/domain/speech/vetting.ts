import { endsInKnownWords, followsKnownWords, isSetHere } from './checks/knownWords'
import {
  describesThisColony,
  hasOwnSubject,
  isLeftUndenied,
  isNoInference,
  wasFoundHere,
} from './checks/findings'
import {
  isKeepersPlan,
  isStillToDo,
  isUngoverned,
  wasDoneByKeeper,
  wasDoneToday,
} from './checks/work'
import { ADVERBS, contextOf, DETERMINERS, namesFact } from './context'
import type { Mention } from './mentions'
import type { Scoped } from './scope'
import { between, type Entry } from './surroundings'
import { isA } from './terms'

/** What fails one of these takes the rest of its list with it. */
const OPENING_CHECKS = [
  isSetHere,
  followsKnownWords,
  hasOwnSubject,
  describesThisColony,
  wasFoundHere,
  isNoInference,
  isUngoverned,
  wasDoneByKeeper,
]
const CLOSING_CHECKS = [endsInKnownWords, isLeftUndenied, wasDoneToday, isKeepersPlan, isStillToDo]

const isListedWith = (entry: Entry, first: Mention, second: Mention): boolean =>
  second.wording !== 'stated' &&
  between(entry, first, second).every(term =>
    isA(term, 'and', 'pause', 'with', 'number', ...ADVERBS, ...DETERMINERS),
  )

/**
 * No list of cues is complete, and any unlisted word may be one. So a mention that no cue took
 * away stands only where the words around it are known to be harmless.
 */
export function vet(entry: Entry, { today, planned }: Scoped): Scoped {
  const kept: Mention[] = []
  let doubted: Mention | undefined
  for (const mention of entry.mentions.filter(namesFact)) {
    const isJob = planned.includes(mention)
    if (!isJob && !today.includes(mention)) continue
    const context = contextOf(entry, mention, isJob, kept.at(-1)?.end)
    const sharesDoubt = !!doubted && isListedWith(entry, doubted, mention)
    if (sharesDoubt || !OPENING_CHECKS.every(check => check(context))) doubted = mention
    else if (CLOSING_CHECKS.every(check => check(context))) kept.push(mention)
  }
  const isKept = (mention: Mention): boolean => kept.includes(mention)
  return { today: today.filter(isKept), planned: planned.filter(isKept) }
}
