import assert from 'node:assert/strict'
import { summarizeHive } from '@/domain/hives/summary'
import { syncStateOf, toWire } from '@/services/logbook/logbookState'
import { factsOf, isSpoilt } from './keeper'

// What must hold, whatever happened. The order of versions is written again here, not imported.
const rank = ({ updatedAt, writeId }) => `${updatedAt} ${writeId}`
const plain = value => JSON.parse(JSON.stringify(value))
const inOrder = records => plain(records.map(toWire)).sort((a, b) => a.id.localeCompare(b.id))

// Other facts never come back to a value that they had.
const RECURRING = ['deleted', 'temperament']

/** A confirmed value of a field stands unless a later write changed that field. */
export function assertValuesStand(held, confirmed, { writes }, where) {
  const byId = new Map(held.map(record => [record.id, factsOf(record)]))
  for (const { record, before, changed } of confirmed) {
    const kept = byId.get(record.id)
    assert(kept, `A confirmed record is missing from ${where}`)
    const later = writes.filter(it => it.record.id === record.id && rank(it.record) > rank(record))
    for (const [fact, value] of Object.entries(changed)) {
      assert(
        kept[fact] === value ||
          later.some(it => fact in it.changed && it.changed[fact] === kept[fact]),
        `A confirmed value is missing from ${where}\n${record.id}: ${fact} is not ${value}`,
      )
      assert(
        RECURRING.includes(fact) || kept[fact] !== before[fact],
        'An edit lost to the version that it edited',
      )
    }
  }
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
