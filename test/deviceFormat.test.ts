import { rejectionReason } from '@/domain/records/validate'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { Logbook } from '@/services/logbook/logbook'
import { syncStateOf } from '@/services/logbook/logbookState'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { openQuickLog } from '@/stores/quickLog/quickLogStore'
import { liveOfType } from '@/domain/records/record'
import { createHttp } from '@/services/api/http'
import { createSyncApi } from '@/services/api/sync'
import { withPrefix } from '@/services/storage/keyValue'
import { exchange } from '@/services/sync/exchange'
import { openInspectionDraft } from '@/stores/inspectionDraft'
import { readAccount } from '@/stores/storedAccount'
import formatOne from './fixtures/device-format-1.json'
import browserOne from './fixtures/device-format-1-browser.json'
import browserTwo from './fixtures/device-format-2-browser.json'
import { createAccount } from './support/account'
import { startTestServer } from './support/server'

// The fixture is one user's keys as a phone held them. Never change it: add one for a new format.
const storageOf = stored =>
  createMemoryStorage(new Map(Object.entries(stored).map(([key, it]) => [key, JSON.stringify(it)])))

test('a device store of format 1 opens whole', async () => {
  const logbook = await Logbook.open(storageOf(formatOne))
  const held = await logbook.read(logbook.partitionNames())
  const state = logbook.state.getState()

  expect(Object.fromEntries(held.map(it => [it.id, syncStateOf(state, it)]))).toEqual({
    settings: 'synced',
    orchard: 'synced',
    'hive-1': 'synced',
    'hive-2': 'synced',
    frames: 'synced',
    synced: 'synced',
    refused: 'error',
    waiting: 'local',
    unfiled: 'local',
  })
  expect(held.flatMap(it => rejectionReason(it) ?? [])).toEqual([])
  expect(hiveIndexOf(state).hivesByApiary.get('orchard')).toMatchObject([{ id: 'hive-1' }])
  expect(state.summaries.get('hive-1')).toMatchObject({
    inspectionCount: 4,
    latest: { score: 100 },
    lastNote: { text: 'Über ruhig 🐝' },
  })
  expect(logbook.sync.checkpoint).toMatchObject({
    cursor: formatOne.meta.cursor,
    seen: formatOne.meta.seen,
  })
  expect(await logbook.sync.nextChunk(0)).toEqual([
    { number: 2, records: formatOne['op/2-1'] },
    { number: 3, records: formatOne['op/3-1'] },
  ])

  // On the day of the round: an older one is kept, but not reopened.
  const now = jest.spyOn(Date, 'now').mockReturnValue(formatOne['device/quick-log'].round.touchedAt)
  const quickLog = await openQuickLog(logbook, null)
  now.mockRestore()
  const { drafts, round, place } = formatOne['device/quick-log']
  expect(quickLog.state.getState()).toMatchObject({
    drafts,
    rounds: { orchard: round },
    screen: place,
    failure: null,
  })
  expect((await openQuickLog(logbook, null)).state.getState()).toMatchObject({
    oldDrafts: [{ ...drafts['hive-1'], hiveId: 'hive-1' }],
    screen: null,
  })
})

test.each([
  [1, browserOne],
  [2, browserTwo],
])(
  'a browser’s store of format %i keeps its account, unsent saves and drafts',
  async (_, stored) => {
    const storage = storageOf(stored)
    const { user } = await readAccount(storage)
    const logbook = await Logbook.open(withPrefix(storage, `${user.id}/`))
    const [renamed, drafted, quick] = liveOfType(await logbook.read(['core']), 'hive').sort(
      (a, b) =>
        a.data.name.replace('Renamed', '').localeCompare(b.data.name.replace('Renamed', '')),
    )
    await logbook.settled()
    expect(logbook.state.getState()).toMatchObject({ isComplete: true, repair: null, stuck: 0 })
    expect(logbook.state.getState().summaries.get(renamed.id).inspectionCount).toBe(2)

    expect(await openInspectionDraft(logbook, drafted.id, 'metric')).toMatchObject({
      origin: 'resumed',
      draft: { step: 'broodPattern', typed: { queenStatus: 'seen', broodPattern: 4 } },
    })
    const { drafts, oldDrafts } = (await openQuickLog(logbook, null)).state.getState()
    expect(drafts[quick.id] ?? oldDrafts[0]).toMatchObject({ answers: { temperament: 2 } })

    const server = await startTestServer()
    try {
      const account = await createAccount(server.url)
      await exchange(logbook, createSyncApi(createHttp(server.url, account.token)))
      expect((await account.pull('hive')).map(({ data }) => data.name)).toContain('Renamed')
      expect(await account.pull('inspection')).toHaveLength(2)
      expect(logbook.state.getState().waiting.size).toBe(0)
    } finally {
      await server.stop()
    }
  },
)

test('a store written by a newer release is rejected, not overwritten', async () => {
  const newer = storageOf({ ...formatOne, meta: { ...formatOne.meta, format: 99 } })
  await expect(Logbook.open(newer)).rejects.toThrow('newer release')
})
