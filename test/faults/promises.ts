import assert from 'node:assert/strict'
import { summarizeHive } from '@/domain/hives/summary'
import { syncStateOf, toWire } from '@/services/logbook/logbookState'
import { factsOf, isSpoilt } from './keeper'

// What must hold, whatever happened. The order of versions is written again here, not imported.
const rank = ({ updatedAt, writeId }) => `${updatedAt} ${writeId}`
const isAhead = ({ record, madeAt }, time = madeAt) => Date.parse(record.updatedAt) > time + 5000
const near = ({ madeAt }, ms) => new Date(madeAt + ms).toISOString()
const plain = value => JSON.parse(JSON.stringify(value))
const inOrder = records => plain(records.map(toWire)).sort((a, b) => a.id.localeCompare(b.id))

// Other facts never come back to a value that they had.
const RECURRING = ['deleted', 'temperament']

/** A confirmed value of a field stands unless a later write changed that field. A deletion undoes an invalid write. */
export function assertValuesStand(held, confirmed, { writes, now }, where) {
  // A fast clock's write counts from when it was truly made, unless its time has come on arrival.
  const earliest = write => (isAhead(write) ? near(write, -999) : rank(write.record))
  const latest = write => (isAhead(write, now) ? near(write, 999) : rank(write.record))
  const byId = new Map(held.map(record => [record.id, factsOf(record)]))
  for (const write of confirmed) {
    const { record, before, changed } = write
    const kept = byId.get(record.id)
    assert(kept, `A confirmed record is missing from ${where}`)
    const others = writes.filter(it => it.record.id === record.id && it.record !== record)
    const later = others.filter(it => latest(it) > earliest(write))
    for (const [fact, value] of Object.entries(changed)) {
      const spoils = it => isSpoilt({ data: { [fact]: it.changed[fact] } })
      if ([write, ...later].some(spoils) && others.some(it => it.changed.deleted)) continue
      const gaveKept = it => fact in it.changed && it.changed[fact] === kept[fact]
      // A restored server cannot tell that an edit with almost the same time was laid on this one.
      const cameAgain = later.some(it => gaveKept(it) && isAhead(it) && it.comesAgain)
      assert(
        kept[fact] === value || later.some(gaveKept),
        `A confirmed value is missing from ${where}\n${record.id}: ${fact} is not ${value}`,
      )
      assert(
        RECURRING.includes(fact) || cameAgain || kept[fact] !== before[fact],
        'An edit lost to the version that it edited',
      )
    }
  }
}

export function assertNothingAhead(onServer, { now }) {
  const times = onServer.flatMap(({ updatedAt, data }) => [updatedAt, data.at ?? data.createdAt])
  assert(
    times.every(time => Date.parse(time) <= now + 1000),
    'A record counts as made later than the server received it',
  )
}

export function assertAgree(held, onServer) {
  assert.deepEqual(inOrder(held), inOrder(onServer), 'A phone and the server disagree')
}

export function assertQueueDrained({ logbook }, held) {
  const state = logbook.state.getState()
  assert.equal(state.waiting.size, 0, 'Saves still wait on a good connection')
  assert.deepEqual(
    held.map(record => syncStateOf(state, record)),
    held.map(record => (isSpoilt(record) ? 'error' : 'synced')),
    'Exactly the invalid records must be marked as errors',
  )
  assert.equal(state.rejections.size, held.filter(isSpoilt).length, 'An error outlived its record')
}

export function assertSummariesCurrent({ logbook }, held) {
  for (const hiveId of new Set(held.flatMap(({ data }) => data.hiveId ?? []))) {
    const history = held.filter(({ data }) => data.hiveId === hiveId)
    const stored = logbook.state.getState().summaries.get(hiveId) ?? null
    assert.deepEqual(plain(stored), plain(summarizeHive(history)), 'A summary is out of date')
  }
}
