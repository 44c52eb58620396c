import assert from 'node:assert/strict'
import { summarizeHive } from '@/domain/hives/summary'
import { syncStateOf, toWire } from '@/services/logbook/logbookState'
import { isSpoilt } from './keeper'

// What must hold, whatever happened. The order of versions is written again here, not imported.
const rank = ({ updatedAt, writeId }) => `${updatedAt} ${writeId}`
const plain = value => JSON.parse(JSON.stringify(value))
const inOrder = records => plain(records.map(toWire)).sort((a, b) => a.id.localeCompare(b.id))

export function assertNoneMissing(held, confirmed, { parents }, where) {
  const byId = new Map(held.map(record => [record.id, record]))
  for (const saved of confirmed) {
    const kept = byId.get(saved.id)
    assert(kept && rank(kept) >= rank(saved), `A confirmed save is missing from ${where}`)
    assert(
      kept.writeId !== parents.get(saved.writeId),
      'An edit lost to the version that it edited',
    )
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
