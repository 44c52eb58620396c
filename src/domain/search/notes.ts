import { liveOfType, type AnyRecord } from '../records/record'
import { fold } from '../typing/fold'
import { notedAt } from '../work/jobs'

const WORDS_BEFORE = 5
const EXCERPT_WORDS = 30

export interface Note {
  type: 'inspection' | 'action' | 'job'
  id: string
  hiveId: string
  time: number
  text: string
}

/** What the keeper wrote on inspections, work and jobs. */
export function notesIn(records: readonly AnyRecord[]): Note[] {
  const visits = [...liveOfType(records, 'inspection'), ...liveOfType(records, 'action')]
  const notes: Note[] = []
  for (const { type, id, data } of visits) {
    const { hiveId, at, notes: text } = data
    if (text) notes.push({ type, id, hiveId, text, time: Date.parse(at) })
  }
  for (const job of liveOfType(records, 'job')) {
    const { hiveId, text } = job.data
    if (text) notes.push({ type: 'job', id: job.id, hiveId, text, time: Date.parse(notedAt(job)) })
  }
  return notes
}

/** Changes when a note is added, reworded or deleted. Empty if there is none. */
export function stampOf(notes: readonly Note[]): string {
  const all = notes.map(({ text }) => text).join(' ')
  // FNV-1a, in whole numbers: it runs over a hive's notes whenever its summary is made.
  let hash = 0x811c9dc5
  for (let at = 0; at < all.length; at++) hash = Math.imul(hash ^ all.charCodeAt(at), 0x01000193)
  return all && (hash >>> 0).toString(36)
}

/** Each word once, without letter case or accents. Keyboards differ in their apostrophes. */
export function searchWords(text: string): string[] {
  return [...new Set(searchable(text).split(/\s+/))].filter(Boolean)
}

export function searchable(text: string): string {
  return fold(text).replace(/[‘’ʼ]/g, "'")
}

export function hasEvery(searched: string, words: readonly string[]): boolean {
  return words.every(word => searched.includes(word))
}

export function notesWith(words: readonly string[], notes: readonly Note[]): Note[] {
  return notes.filter(({ text }) => hasEvery(searchable(text), words))
}

/** A few lines of a text, beginning shortly before the first of `words` in it. */
export function excerptAround(text: string, words: readonly string[] = []): string {
  const all = text.trim().split(/\s+/)
  const first = all.findIndex(written => isSought(written, words))
  const from = first > 2 * WORDS_BEFORE ? first - WORDS_BEFORE : 0
  const to = from + EXCERPT_WORDS
  return (from > 0 ? '… ' : '') + all.slice(from, to).join(' ') + (to < all.length ? ' …' : '')
}

export function isSought(written: string, words: readonly string[]): boolean {
  const searched = searchable(written)
  return words.some(word => searched.includes(word))
}
