import { deletedRecord, editedRecord, newRecord } from '@/services/writes/recordWrites'
import { aHive, anInspection } from '../support/records'

export const isSpoilt = record => record.data.temperament === 9

function atTime(time, work) {
  const { now } = Date
  Date.now = () => time
  try {
    return work()
  } finally {
    Date.now = now
  }
}

/** Makes saves with the app's own builders, under each phone's clock, and remembers them all. */
export class Keeper {
  /** For each confirmed write id, the write id of the version that it was made from. */
  parents = new Map()
  count = 0
  startedAt = Date.now()

  edited(record) {
    const text = `Edit ${this.count}`
    return editedRecord(
      record,
      record.type === 'hive' ? { name: text } : { notes: text, temperament: 3 },
    )
  }

  /** Gives `[record, the version it replaces]` pairs. Ids are counted, so that a seed replays. */
  compose({ act, pick }, held) {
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
      return [[this.edited(target), target]]
    if (act === 'delete') return [[deletedRecord(target), target]]
    // As if an older release had let through what the server rejects.
    const previous = pick % 2 ? choose(held.filter(({ type }) => type !== 'hive')) : undefined
    const valid = previous ? this.edited(previous) : added(anInspection(hive))
    return [[{ ...valid, data: { ...valid.data, temperament: 9 } }, previous]]
  }

  async write(device, salt, build) {
    const time = this.startedAt + ++this.count * 1000 + device.clockOffset
    const writes = atTime(time, build).map(([record, previous], index) => ({
      record: { ...record, writeId: `${salt}-${this.count}-${index}` },
      previous,
    }))
    await device.logbook.commit(writes.map(({ record }) => record))
    for (const { record, previous } of writes) {
      device.confirmed.push(record)
      this.parents.set(record.writeId, previous?.writeId)
    }
  }

  async save(device, save) {
    const held = (await device.records()).sort((a, b) => a.id.localeCompare(b.id))
    await this.write(device, save.salt, () => this.compose(save, held))
  }

  correct(device, record) {
    return this.write(device, 0, () => [[this.edited(record), record]])
  }
}
