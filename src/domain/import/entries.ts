import { NOTES_LIMIT } from '../records/fields'
import type { AnyRecord } from '../records/record'
import type { DataOf } from '../records/registry'
import { nearestHour } from '../weather/forecast'
import { importedId } from './fingerprint'
import type { Visit } from './visits'

type EntryType = 'inspection' | 'action' | 'weather'

/** A record that is yet to be written. */
export type Entry = { [T in EntryType]: { type: T; id: string; data: DataOf<T> } }[EntryType]

/** A note past the limit goes on in further notes. No emoji is cut in half. */
function piecesOf(note: string): string[] {
  const pieces = []
  for (let start = 0; start < note.length;) {
    const end =
      start + NOTES_LIMIT - Number(/[\udc00-\udfff]/.test(note[start + NOTES_LIMIT] ?? ''))
    pieces.push(note.slice(start, end))
    start = end
  }
  return pieces
}

/** A row with no finding makes no inspection: it is work, a mite count or a note. */
function contentsOf(visit: Visit, hiveId: string): Entry[] {
  const at = new Date(visit.at).toISOString()
  const { answers } = visit
  const [notes = '', ...more] = piecesOf(visit.note)
  const counted = answers.miteCount === undefined ? [] : ['miteCount', 'sampleBees']
  const inspected = Object.keys(answers).some(name => !counted.includes(name))
  const work = [...visit.work]
  if (!inspected && counted.length > 0) work.unshift({ kind: 'mite_count', ...answers })
  if (!inspected) work[0] = { kind: 'note', ...work[0], ...(notes && { notes }) }
  work.push(...more.map(text => ({ kind: 'note' as const, notes: text })))

  const entries = work.map((data): Entry => ({
    type: 'action',
    id: '',
    data: { hiveId, at, ...data },
  }))
  const data = { hiveId, at, mode: 'full' as const, imported: true, notes, ...answers }
  return inspected ? [{ type: 'inspection', id: '', data }, ...entries] : entries
}

/** The app's own report lists what was recorded here, so there the minute alone tells. */
function likeness({ type, data }: Pick<AnyRecord, 'type' | 'data'>, byMinute: boolean): string {
  const { at, ...facts } = data
  const stated = byMinute ? [] : Object.entries(facts).filter(([, value]) => value != null)
  return `${type} ${Math.floor(Date.parse(String(at)) / 60_000)} ${JSON.stringify(stated.sort())}`
}

/**
 * For each of one hive's visits, the entries that its history lacks. An entry is there already if
 * the same row was imported before, however it was edited since, or if a record says just the same.
 */
export function missingEntries(
  visits: readonly Visit[],
  hiveId: string,
  history: readonly AnyRecord[],
  isOwnReport: boolean,
): Entry[][] {
  const records = history.filter(({ type }) => type === 'inspection' || type === 'action')
  const deleted = new Set(records.filter(({ deletedAt }) => deletedAt).map(({ id }) => id))
  const live = new Map(records.filter(({ deletedAt }) => !deletedAt).map(one => [one.id, one]))

  const repeats = new Map<string, number>()
  const unknown = visits.map(visit => {
    const { cells, heading } = visit.row
    const text = `${hiveId}${heading.year ?? ''}${cells.filter(Boolean).join('\t')}`
    const repeat = repeats.get(text) ?? 0
    repeats.set(text, repeat + 1)
    const entries = contentsOf(visit, hiveId)
    entries.forEach((entry, index) => {
      entry.id = importedId(`${repeat} ${index} ${text}`, id => deleted.has(id))
    })
    return entries.filter(({ id }) => !live.delete(id))
  })

  const alike = new Map<string, number>()
  for (const record of live.values()) {
    const key = likeness(record, isOwnReport)
    alike.set(key, (alike.get(key) ?? 0) + 1)
  }
  function isNew(entry: Entry): boolean {
    if (alike.size === 0) return true
    const key = likeness(entry, isOwnReport)
    const count = alike.get(key)
    if (count) alike.set(key, count - 1)
    return !count
  }
  return visits.map(({ weather, at }, index) => {
    const entries = unknown[index]?.filter(isNew) ?? []
    if (!weather || entries[0]?.type !== 'inspection') return entries
    const data = { hiveId, ...weather, observedAt: new Date(nearestHour(at)).toISOString() }
    return [...entries, { type: 'weather', id: entries[0].id, data }]
  })
}
