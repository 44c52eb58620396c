import type { HiveIndex } from '../hives/hiveIndex'
import type { HiveSummaries } from '../hives/summary'
import type { Hive } from '../records/hive'
import { liveOfType, type AnyRecord } from '../records/record'
import { dayOf } from '../time/days'
import { newestFirst } from '../time/newestFirst'
import type { ActionRecord } from './actions'

/** From this time on, the hive stood in this apiary. */
type Stay = [since: number, apiaryId: string]

/** Where a hive has stood, as far as its history tells. Lists are oldest first. */
export interface Itinerary {
  /** Where its first recorded move began. */
  origin?: string
  moves?: Stay[]
  /** The apiaries noted on its records before then. The first release kept no other trace. */
  noted?: Stay[]
}

/** What finding a place needs. None of it is history. */
export interface Places {
  hiveIndex: HiveIndex
  summaries: HiveSummaries
}

/** A record of a hive, with the apiary that was noted on it when it was saved, if any. */
export interface Placed {
  hiveId: string
  apiaryId?: string | null
  apiaryName?: string | null
}

const isDay = (when: string): boolean => !when.includes('T')
const endOf = (when: string): number => Date.parse(isDay(when) ? `${when}T23:59:59.999` : when)

export function movesOldestFirst(history: readonly AnyRecord[]): ActionRecord[] {
  const actions = liveOfType(history, 'action')
  return newestFirst(
    actions.filter(({ data }) => data.kind === 'moved' && data.toApiaryId),
  ).reverse()
}

function notedStays(history: readonly AnyRecord[], before: number): Stay[] {
  return [...liveOfType(history, 'inspection'), ...liveOfType(history, 'harvest')]
    .flatMap(({ data }): Stay[] => (data.apiaryId ? [[Date.parse(data.at), data.apiaryId]] : []))
    .sort((a, b) => a[0] - b[0])
    .filter(([since, id], index, all) => since < before && id !== all[index - 1]?.[1])
}

export function itineraryOf(history: readonly AnyRecord[]): Itinerary {
  const actions = movesOldestFirst(history).map(({ data }) => data)
  const moves = actions.map(({ at, toApiaryId }): Stay => [Date.parse(at), toApiaryId ?? ''])
  const noted = notedStays(history, moves[0]?.[0] ?? Infinity)
  return {
    ...(moves.length > 0 && { origin: actions[0]?.fromApiaryId ?? undefined, moves }),
    ...(noted.length > 0 && { noted }),
  }
}

/** The first stay has no start. Its apiary is "" if the hive left it under the first release. */
function staysOf(hive: Hive, { origin, moves = [] }: Itinerary): Stay[] {
  const stays: Stay[] = [[-Infinity, origin ?? ''], ...moves]
  const movedAt = hive.movedAt ? Date.parse(hive.movedAt) : Infinity
  if (movedAt < (moves[0]?.[0] ?? Infinity))
    stays.splice(0, 1, [-Infinity, ''], [movedAt, origin ?? ''])
  else if (hive.movedAt && moves.every(([since]) => since < movedAt)) stays.push([movedAt, ''])
  return stays.map(([since, id], index) => [since, index === stays.length - 1 ? hive.apiaryId : id])
}

/** Before a move that does not say where it began, only what was noted on records can tell. */
function notedPlace(
  noted: readonly Stay[],
  [left, arrivedIn]: Stay,
  time: number,
  own?: string,
): string {
  // What was typed in after the move noted the new apiary, whatever its date.
  const last = noted.findLast(([since, id]) => since < left && id !== arrivedIn)
  if (own && own !== arrivedIn) return own
  if (last && time >= last[0]) return last[1]
  const nearest =
    noted.findLast(([since]) => since <= time) ?? noted.find(([since]) => since < left)
  return own ?? nearest?.[1] ?? ''
}

/** As `apiaryIdOf`, but "" where nothing tells where the hive stood. */
export function knownApiaryId(
  { hiveIndex, summaries }: Places,
  record: Placed,
  when: string,
): string {
  const hive = hiveIndex.hiveById.get(record.hiveId)?.data
  if (!hive) return record.apiaryId ?? ''
  const itinerary = summaries.get(record.hiveId)?.itinerary ?? {}
  if (!itinerary.moves && !hive.movedAt) return hive.apiaryId

  const own =
    record.apiaryId ??
    (record.apiaryName
      ? [...hiveIndex.apiaryById.values()].find(({ data }) => data.name === record.apiaryName)?.id
      : undefined)
  const stays = staysOf(hive, itinerary)
  const time = endOf(when)
  // A record with only a date can be from any stay of that day, and its own note decides.
  const candidates = stays.flatMap(([since, id], index) => {
    const next = stays[index + 1]
    const lasted = !next || next[0] > time || (isDay(when) && dayOf(next[0]) === when)
    if (since > time || !lasted) return []
    return id || !next ? id : notedPlace(itinerary.noted ?? [], next, time, own)
  })
  return candidates.find(id => id === own) ?? candidates.at(-1) ?? ''
}

/** The apiary in which a record's hive stood at an instant or on a date. */
export function apiaryIdOf(places: Places, record: Placed, when: string): string {
  return (
    knownApiaryId(places, record, when) ||
    (places.summaries.get(record.hiveId)?.itinerary.origin ??
      places.hiveIndex.hiveById.get(record.hiveId)?.data.apiaryId ??
      '')
  )
}

/** That apiary's present name, or its last if it was deleted. */
export function apiaryNameOf(places: Places, record: Placed, when: string): string | undefined {
  const nameOf = (id: string): string | undefined => places.hiveIndex.apiaryById.get(id)?.data.name
  return (
    nameOf(knownApiaryId(places, record, when)) ??
    record.apiaryName ??
    nameOf(apiaryIdOf(places, record, when))
  )
}

/** What to note on a record that has only a date, since that cannot place it on the day of a move. */
export function apiaryNote(places: Places, hiveId: string, day: string): Omit<Placed, 'hiveId'> {
  return {
    apiaryId: apiaryIdOf(places, { hiveId }, day),
    apiaryName: apiaryNameOf(places, { hiveId }, day),
  }
}
