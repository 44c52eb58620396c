import type { CueKind } from './cues'
import type { Mention } from './mentions'
import type { Span } from './patterns'
import { REACH, type Reach } from './reach'
import { sameTopic, type Entry } from './surroundings'

export interface Scoped {
  /** Said of this hive today. */
  today: Mention[]
  planned: Mention[]
}

/** Sorts mentions by the cues that reach them. Where a reach is in doubt, the mention is left out. */
export function applyCues(entry: Entry, cues: (Span & { meaning: CueKind | null })[]): Scoped {
  const reaches = cues.map(cue => (cue.meaning ? REACH[cue.meaning](entry, cue) : {}))
  const all = (key: keyof Reach): Set<Mention> => new Set(reaches.flatMap(one => one[key] ?? []))
  const [planned, earlier, voided] = [all('planned'), all('notToday'), all('voided')]
  const standing = entry.mentions.filter(one => !voided.has(one))
  const today = standing.filter(
    one => !planned.has(one) && !earlier.has(one) && one.wording !== 'toDo',
  )
  // Saying a rating again corrects it, unless a cue between the two might explain the difference.
  const ratings = today.filter(({ findings }) => findings?.temperament ?? findings?.strength)
  const isCorrected = (one: Mention): boolean =>
    ratings.some(
      later =>
        later.start > one.start &&
        sameTopic(one, later) &&
        !cues.some(
          ({ start, meaning }) => meaning !== 'denial' && start > one.start && start < later.start,
        ),
    )
  return {
    today: today.filter(one => !(ratings.includes(one) && isCorrected(one))),
    planned: standing.filter(one => planned.has(one)),
  }
}
