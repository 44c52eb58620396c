import type { Command } from './commands'
import { isWord, tokenize, withoutAccents, type Token } from './tokens'

/**
 * The notes field during a spoken round. Its text cannot be cleared between hives, since that
 * would end dictation, so the part that has been dealt with is remembered.
 */
export interface Transcript {
  /** Earlier hives' words and commands. However they are rewritten, they are never read again. */
  closed: string
  /** What follows them. */
  open: string
}

/** A command has settled once so many words follow it, or the text has stood still for so long. */
const SETTLING_WORDS = 3
export const SETTLING_MS = 1000

const wordsOf = (text: string): Token[] =>
  tokenize(text)
    .filter(isWord)
    .map(word => ({ ...word, text: withoutAccents(word.text) }))

/** Whether a keyboard might write one for the other: "hive" and "five", or "twelve" and "12". */
function couldBecome(old: string, word: string): boolean {
  if (/^\d/.test(old) !== /^\d/.test(word)) return true
  return [...old.slice(1)].some((_, index) => word.includes(old.slice(index, index + 2)))
}

/** How far a rewrite may shift words, beyond the number that it adds or removes. */
const DRIFT = 30

/**
 * For each number of `words`, the edits that turn `old` into that many. A plain diff will not do:
 * one hive's words are much like the next one's, and it could pair them with each other.
 */
function editsToEachLength(old: string[], words: string[], band: number): Float32Array {
  let row = Float32Array.from({ length: words.length + 1 }, (_, length) =>
    length < band ? length : Infinity,
  )
  let above = new Float32Array(row.length).fill(Infinity)
  for (const [index, oldWord] of old.entries()) {
    // Only lengths within the band are worked out, and the two rows take turns.
    ;[above, row] = [row, above.fill(Infinity, Math.max(0, index - band - 2), index + band)]
    row[0] = index + 1
    const nearEnd = old.length - index <= SETTLING_WORDS
    const last = Math.min(words.length, index + band)
    for (let length = Math.max(1, index - band); length <= last; length++) {
      const word = words[length - 1] ?? ''
      const change = word === oldWord ? 0 : nearEnd && couldBecome(oldWord, word) ? 0.9 : 1.1
      const skip = Math.min(above[length] ?? Infinity, row[length - 1] ?? Infinity) + 1
      row[length] = Math.min(skip, (above[length - 1] ?? Infinity) + change)
    }
  }
  return row
}

/** Finds the closed part in a text that has rewritten it. */
function realigned({ closed, open }: Transcript, text: string): Transcript {
  let same = 0
  while (same < closed.length && closed[same] === text[same]) same++
  const from = Math.max(0, closed.lastIndexOf(' ', same - 1))
  const [old, words, following] = [
    wordsOf(closed.slice(from)),
    wordsOf(text.slice(from)),
    wordsOf(open),
  ]
  const spelt = (tokens: Token[]): string[] => tokens.map(token => token.text)
  const band = DRIFT + Math.abs(old.length + following.length - words.length)
  const edits = editsToEachLength(spelt(old), spelt(words), band).map(
    (count, length) =>
      count - (following[0] && words[length]?.text === following[0].text ? 0.5 : 0),
  )
  const length = edits.indexOf(edits.reduce((least, count) => Math.min(least, count)))
  const end = from + (words[length - 1]?.end ?? 0)
  // A keyboard may take words away only to write them again, so they are not forgotten at once.
  const isWhole = length >= old.length && words[length - 1]?.text === old.at(-1)?.text
  return { closed: isWhole ? text.slice(0, end) : closed, open: text.slice(end) }
}

/** Follows a change to the field. */
export function withText(transcript: Transcript, text: string): Transcript {
  const { closed } = transcript
  const isIntact = text.startsWith(closed) && !/^[\p{L}\d]{2}/u.test(text.slice(closed.length - 1))
  return !closed || isIntact
    ? { closed, open: text.slice(closed.length) }
    : realigned(transcript, text)
}

/** Closes so many characters more. Whatever is missing from `text` by now was really deleted. */
export function closedUpTo({ open }: Transcript, text: string, length: number): Transcript {
  const end = text.length - open.length + length
  return { closed: text.slice(0, end), open: text.slice(end) }
}

export function hasSettled(command: Command, { open }: Transcript, isAtRest: boolean): boolean {
  if (command.name === '') return false
  return isAtRest || wordsOf(open.slice(command.end)).length >= SETTLING_WORDS
}

/** Adds words to a note on a line of their own, without the full stop that a command left behind. */
export function noteWith(note: string, words: string): string {
  return [note, words.replace(/^[\s.,;:!?\uFFFC]+|[\s,\uFFFC]+$/g, '')].filter(Boolean).join('\n')
}

/** Words that may be another hive's are kept in square brackets, where they are not read. */
export function setAside(words: string): string {
  const line = noteWith('', words).replaceAll('\n', ' ')
  return line && `[${line}]`
}

export const withoutSetAside = (note: string): string => note.replace(/^\[.*\]/gm, '')
