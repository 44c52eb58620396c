import assert from 'node:assert/strict'
import {
  deletedRecord,
  editedRecord,
  newRecord,
  restoredRecord,
} from '@/services/writes/recordWrites'
import { aHive, anInspection } from '../support/records'

const STEP_MS = 3 * 60_000

export const isSpoilt = record => record.data.temperament === 9

/** What a keeper can change in a record. A mite count means nothing without its sample. */
export function factsOf({ data, deletedAt }) {
  const { miteCount, sampleBees, at: _at, createdAt: _createdAt, ...fields } = data
  return { ...fields, mites: `${miteCount}/${sampleBees}`, deleted: !!deletedAt }
}

/** Each gives a value that no other write has, so that the value tells where it came from. */
const EDITS = {
  hive: [n => ({ name: `Name ${n}` }), n => ({ type: `Type ${n}` })],
  inspection: [
    n => ({ notes: `Note ${n}` }),
    n => ({ storesKg: n / 10 }),
    n => ({ miteCount: n }),
    n => ({ sampleBees: 1000 + n }),
  ],
}

function atTime(time, work) {
  const { now } = Date
  Date.now = () => time
  try {
    return work()
  } catch (error) {
    assert.fail(`A valid edit cannot be made\n${error}`)
  } finally {
    Date.now = now
  }
}

/** Makes saves with the app's own builders, under each phone's clock, and remembers them all. */
export class Keeper {
  /** Every confirmed write: its `record`, the facts that it `changed`, and those `before` it. */
  writes = []
  count = 0
  /** The true time, which is also the server's. */
  now = Date.now()
  hasServerLostData = false

  /** The server forgets when it received the writes that a phone will still send it. */
  noteRestore(devices) {
    this.hasServerLostData = true
    for (const device of devices) {
      const unanswered = device.confirmed.filter(({ op }) => device.holdsOp(op))
      const ids = new Set(unanswered.map(({ record }) => record.id))
      for (const write of device.confirmed) write.comesAgain ||= ids.has(write.record.id)
    }
  }

  edited(record, field = 0) {
    const edits = EDITS[record.type]
    const changes = edits[field % edits.length](this.count)
    return editedRecord(record, isSpoilt(record) ? { ...changes, temperament: 3 } : changes)
  }

  /** Gives `[record, the version it replaces]` pairs. Ids are counted, so that a seed replays. */
  compose({ act, pick, field }, held) {
    const choose = records => records[pick % records.length]
    const added = ({ type, data }) => newRecord(type, data, { id: `${type}-${this.count}` })
    const target = choose(held)
    const hive = choose(held.filter(({ type }) => type === 'hive'))
    if (act === 'addHive' || !hive) {
      const first = added(aHive({ id: 'apiary' }))
      return [[first], [added(anInspection(first))]]
    }
    if (act === 'inspect') return [[added(anInspection(hive))]]
    if (act === 'edit' || (act === 'delete' && isSpoilt(target)))
      return [[this.edited(target, field), target]]
    if (act === 'delete')
      return [[(target.deletedAt ? restoredRecord : deletedRecord)(target), target]]
    // As if an older release had let through what the server rejects.
    const live = held.filter(({ type, deletedAt }) => type !== 'hive' && !deletedAt)
    const previous = pick % 2 ? choose(live) : undefined
    const valid = previous ? editedRecord(previous, { temperament: 1 }) : added(anInspection(hive))
    return [[{ ...valid, data: { ...valid.data, temperament: 9 } }, previous]]
  }

  async write(device, salt, build) {
    this.count++
    this.now += STEP_MS
    const time = this.now + device.clockOffset
    const writes = atTime(time, build).map(([built, previous], index) => {
      const writeId = `${salt}-${this.count}-${index}`
      const record = JSON.parse(JSON.stringify(built).replaceAll(built.writeId, writeId))
      const before = previous ? factsOf(previous) : {}
      const changed = Object.entries(factsOf(record)).filter(([it, value]) => value !== before[it])
      return { record, before, changed: Object.fromEntries(changed), madeAt: this.now }
    })
    const op = await device.logbook.commit(writes.map(({ record }) => record))
    device.confirmed.push(...writes.map(write => Object.assign(write, { op })))
    this.writes.push(...writes)
  }

  async save(device, save) {
    const held = (await device.records()).sort((a, b) => a.id.localeCompare(b.id))
    await this.write(device, save.salt, () => this.compose(save, held))
  }

  correct(device, record) {
    return this.write(device, 0, () => [[this.edited(record), record]])
  }
}
