import { fieldStamp } from '@/domain/records/merge'
import { hiveIdOf, recordKey, type AnyRecord, type Version } from '@/domain/records/record'
import { instantField } from '@/domain/records/fields'
import type { Database } from '../database/tables'
import { findVersions } from './versions'

// Clocks that are set by the network differ by less.
const TOLERANCE_MS = 5000
// A push travels for no longer, so a time that is worked out from `sentAt` is at most this late.
const TRAVEL_MS = 2 * 60_000
// A longer wait more likely means that the clock was changed in between.
const LONGEST_WAIT_MS = 30 * 86_400_000

/** The fields of `data` that say when something was done, whatever the record's type. */
const PAST_INSTANTS = ['at', 'createdAt', 'addedAt', 'movedAt', 'doneAt', 'earnedAt', 'issuedAt']

const timeOf = ({ updatedAt }: Version): number => Date.parse(updatedAt)
const instantAt = (time: number): string => new Date(time).toISOString()

/** The writes that a record is made of, oldest first. */
function writesIn(record: AnyRecord): Version[] {
  if (!record.stamps) return [record]
  const { base, deletion = base, fields } = record.stamps
  const writes = [base, deletion, ...Object.values(fields), record]
  return [...new Map(writes.map(write => [write.writeId, write])).values()].sort(
    (a, b) => timeOf(a) - timeOf(b) || (a.writeId < b.writeId ? -1 : 1),
  )
}

/** A day, such as a harvest's `at`, has no time of day and is left alone. */
function factsAfter(limit: number, { data }: AnyRecord): [field: string, time: number][] {
  return PAST_INSTANTS.flatMap(field => {
    const value = data[field]
    const time = typeof value === 'string' ? Date.parse(value) : NaN
    return time > limit && instantField.safeParse(value).success ? [[field, time]] : []
  })
}

function timesAfter(limit: number, record: AnyRecord): number[] {
  const stamps = timeOf(record) > limit ? writesIn(record).map(timeOf) : []
  return [...stamps.filter(time => time > limit), ...factsAfter(limit, record).map(fact => fact[1])]
}

/** What in the record's data must change, if the server had already received it at that time. */
export function factsPulledBack(record: AnyRecord, receivedAt: number): Record<string, string> {
  const ahead = factsAfter(receivedAt + TOLERANCE_MS, record)
  return Object.fromEntries(ahead.map(([field]) => [field, instantAt(receivedAt)]))
}

/** Each time is as long before `now` as it was before `sentAt`. They keep their order. */
function pulledBack(claims: Iterable<number>, now: number, sentAt: number): Map<number, number> {
  const times = new Map<number, number>()
  let time = now + 1
  for (const claimed of [...claims].sort((a, b) => b - a)) {
    const waited = sentAt - claimed
    time = Math.min(time - 1, waited <= LONGEST_WAIT_MS ? now - waited : now)
    times.set(claimed, time)
  }
  return times
}

function restamped(record: AnyRecord, times: ReadonlyMap<string, number>): AnyRecord {
  const moved = (write: Version): Version => ({
    updatedAt: instantAt(times.get(write.writeId) ?? timeOf(write)),
    writeId: write.writeId,
  })
  const { stamps, deletedAt } = record
  const fields = Object.entries(stamps?.fields ?? {}).map(([name, write]) => [name, moved(write)])
  return {
    ...record,
    ...moved(record),
    deletedAt: deletedAt && moved(stamps?.deletion ?? stamps?.base ?? record).updatedAt,
    stamps: stamps && {
      base: moved(stamps.base),
      fields: Object.fromEntries(fields),
      deletion: stamps.deletion && moved(stamps.deletion),
    },
  }
}

/**
 * Makes nothing in one push count as made later than the server first received it. A write that
 * the server has seen keeps the time that it was given, so a push is still safe to repeat.
 */
export class FastClockGuard {
  private readonly limit: number
  /** By hive: what each time still to come is pulled back to. */
  private readonly receipts = new Map<string | null, Map<number, number>>()
  private readonly earlyKeys: string[] = []
  private readonly olderVersions = new Map<string, AnyRecord[]>()

  private constructor(
    records: readonly AnyRecord[],
    private readonly now: number,
    sentAt: number,
  ) {
    this.limit = now + TOLERANCE_MS
    const claimsByHive = new Map<string | null, Set<number>>()
    for (const record of records) {
      const times = timesAfter(this.limit, record)
      if (times.length === 0) continue
      const claims = claimsByHive.get(hiveIdOf(record)) ?? new Set()
      times.forEach(time => claims.add(time))
      claimsByHive.set(hiveIdOf(record), claims)
      this.earlyKeys.push(recordKey(record))
    }
    for (const [hiveId, claims] of claimsByHive) {
      this.receipts.set(hiveId, pulledBack(claims, now, sentAt))
    }
  }

  static async open(
    db: Database,
    userId: string,
    records: readonly AnyRecord[],
    sentAt?: string | null,
  ): Promise<FastClockGuard> {
    const now = Date.now()
    const guard = new FastClockGuard(records, now, sentAt ? Date.parse(sentAt) : now)
    for (const version of await findVersions(db, userId, guard.earlyKeys)) guard.remember(version)
    return guard
  }

  /** The record itself, unless something in it is pulled back. Call it in the push's order. */
  clamp(record: AnyRecord, stored: AnyRecord | undefined): AnyRecord {
    if (!stored && this.receipts.size === 0) return record
    const seen = [...(stored ? [stored] : []), ...(this.olderVersions.get(recordKey(record)) ?? [])]
    const clamped = this.clampFacts(this.clampStamps(record, seen), seen)
    if (clamped !== record) this.remember(clamped)
    return clamped
  }

  private remember(version: AnyRecord): void {
    const versions = this.olderVersions.get(recordKey(version)) ?? []
    this.olderVersions.set(recordKey(version), versions)
    versions.push(version)
  }

  private receiptOf(record: AnyRecord, claimed: number): number {
    return this.receipts.get(hiveIdOf(record))?.get(claimed) ?? this.now
  }

  /** An edit outranks all that it may have seen, even within one millisecond. */
  private afterAllSeen(madeAt: number, others: Iterable<number>): number {
    const cameLater = (time: number): boolean => time > madeAt + TRAVEL_MS && time <= this.limit
    return [...others].reduce(
      (time, other) => (cameLater(other) ? time : Math.max(time, other + 1)),
      madeAt,
    )
  }

  private clampStamps(record: AnyRecord, seen: readonly AnyRecord[]): AnyRecord {
    const given = new Map<string, number>()
    for (const write of seen.flatMap(writesIn).reverse()) given.set(write.writeId, timeOf(write))
    const writes = writesIn(record)
    const times = new Map<string, number>()
    let latest = 0
    for (const write of writes) {
      const claimed = timeOf(write)
      const fresh = (): number =>
        claimed > this.limit
          ? this.afterAllSeen(Math.max(this.receiptOf(record, claimed), latest + 1), given.values())
          : claimed
      const time = Math.min(claimed, given.get(write.writeId) ?? fresh())
      if (time < claimed) times.set(write.writeId, time)
      latest = Math.max(latest, time)
    }
    if (times.size === 0) return record

    let next = Infinity
    for (const write of writes.reverse()) {
      next = Math.min(times.get(write.writeId) ?? timeOf(write), next - 1)
      times.set(write.writeId, next)
    }
    return restamped(record, times)
  }

  private clampFacts(record: AnyRecord, seen: readonly AnyRecord[]): AnyRecord {
    const changes = factsAfter(0, record).flatMap(([field, claimed]) => {
      const write = fieldStamp(record, field)
      if (claimed <= Math.min(this.limit, timeOf(write) + TOLERANCE_MS)) return []
      const before = seen.find(version => fieldStamp(version, field).writeId === write.writeId)
      const receipt = claimed > this.limit ? instantAt(this.receiptOf(record, claimed)) : null
      const value = before?.data[field] ?? receipt
      return value && value !== record.data[field] ? [[field, value] as const] : []
    })
    if (changes.length === 0) return record
    return { ...record, data: { ...record.data, ...Object.fromEntries(changes) } }
  }
}
