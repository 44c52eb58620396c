import { unitSymbol } from '@/domain/display/units'
import { toCsv } from '@/domain/reports/csv'
import { inspectionsTable } from '@/domain/reports/inspections'
import { findTag } from '@/domain/tags/findTag'
import { LANGUAGES } from '@/locales/languages'
import { loadTexts } from '@/locales/texts'
import { createAccount } from '@test/support/account'
import { anImporter } from '@test/support/importer'
import { aPhoto, comb, download, upload } from '@test/support/photos'
import { aHive, anAction, anApiary, anInspection, aSettings, record } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { createHttp } from '../api/http'
import { createSyncApi } from '../api/sync'
import { Uploader } from '../attachments/uploader'
import { hiveIndexOf } from '../logbook/coreRecords'
import { exchange } from '../sync/exchange'
import { finished } from '@/domain/lists/steps'
import { packDownload } from './packDownload'

const [orchard, hill] = [anApiary(), anApiary({ name: 'Hill, "top"' })]
const hives = [
  aHive(orchard, { name: '1.0' }),
  aHive(hill, { name: 'NA' }),
  aHive(hill, { name: '=A' }),
]
const at = time => `2024-05-${time}Z`
const full = anInspection(hives[0], {
  ...{
    at: at('13T10:20:05'),
    mode: 'full',
    eggsSeen: true,
    broodPattern: 2,
    framesBees: 8.5,
    broodFrames: 0,
  },
  ...{ storesKg: 12.345, miteCount: 7, sampleBees: 280, miteDropPerDay: 1.125, swarmCells: false },
  ...{
    diseaseSigns: ['foulbrood', 'other'],
    checkNextVisit: true,
    notes: '- fed; said, "ok"\n\nthen 🐝, ',
  },
})
const blank = { queenStatus: null, temperament: null, strength: null }
const RECORDS = [
  ...[orchard, hill, ...hives, full],
  record(
    'weather',
    {
      hiveId: hives[0].id,
      tempC: -1.3,
      humidity: 60,
      windKph: 11.2,
      code: 3,
      source: 'Open-Meteo',
      observedAt: at('13T10:00:00'),
    },
    { id: full.id },
  ),
  anInspection(hives[1], {
    at: at('13T10:20:40'),
    queenStatus: 'not_seen',
    queenAnswer: 'unsure',
    notes: 'NA',
  }),
  anInspection(hives[2], {
    at: at('14T00:00:00'),
    ...blank,
    miteCount: 0,
    diseaseSigns: ['unspecified'],
  }),
  anAction(hives[2], 'moved', {
    at: at('15T09:00:00'),
    fromApiaryId: orchard.id,
    toApiaryId: hill.id,
  }),
  anInspection(hives[2], {
    at: at('16T09:00:00'),
    queenStatus: 'queenless',
    queenAnswer: 'no',
    diseaseSigns: [],
  }),
  anInspection(hives[1], { at: at('17T09:00:00'), ...blank, eggsSeen: true }),
  anInspection(hives[1], { at: at('18T09:00:00'), ...blank }),
]

async function csvOf(device, language, units) {
  const texts = await loadTexts(language)
  const quantities = { unit: 'weight', degrees: 'temperature', speed: 'speed' }
  const words = key =>
    key
      .split('.')
      .reduce((group, name) => group[name], texts)
      .replace(/{{(\w+)}}/, (_, name) => unitSymbol(quantities[name], units))
  const state = device.logbook.state.getState()
  const places = { hiveIndex: hiveIndexOf(state), summaries: state.summaries }
  const steps = inspectionsTable(await device.all(), {
    from: '2000-01-01',
    to: '2999-01-01',
    units,
    words,
    ...places,
  })
  return toCsv(finished(steps), key => words(`reports.column.${key}`))
}

describe.each(Object.keys(LANGUAGES))('the inspections report in %s', language => {
  test.each(['metric', 'imperial'])('comes back the same in %s units', async units => {
    const [old, fresh] = [await anImporter(RECORDS), await anImporter()]
    const csv = await csvOf(old, language, units)
    expect((await fresh.bring(csv)).count).toBe(6)
    expect(await csvOf(fresh, language, units)).toBe(csv)
    expect((await old.preview(csv)).writes).toEqual([])
  })
})

describe('"Download my data"', () => {
  let servers
  beforeAll(async () => (servers = [await startTestServer(), await startTestServer()]))
  afterAll(() => Promise.all(servers.map(server => server.stop())))

  test('comes into an empty account on another server, with its tags and photos', async () => {
    const [from, to] = servers
    const photos = [aPhoto(full), aPhoto(full), aPhoto(full)]
    const batch = record('batch', { jarsFilled: 0 })
    const harvest = record('harvest', {
      hiveId: hives[0].id,
      at: '2023-07-01',
      weightKg: 9,
      honeyType: '',
      batchId: batch.id,
    })
    const old = await createAccount(from.url, [
      aSettings({ keeperName: 'Ann', locale: 'de' }),
      ...RECORDS,
      ...photos,
      batch,
      harvest,
    ])
    const jpeg = await (await comb(320, 240)).toBuffer()
    for (const { id } of photos.slice(1)) await upload(from.url, old, id, jpeg)
    const parts = []
    const lacking = await packDownload(
      createHttp(from.url, old.token),
      async zip => parts.push(zip),
      () => {},
      1,
    )
    expect(lacking).toBe(1)

    const device = await anImporter([aSettings()])
    await device.bring(parts[0])
    await device.undo()
    expect(await device.live('hive')).toEqual([])
    for (const part of parts) await device.bring(part)
    expect((await device.preview(parts[0])).count).toBe(0)
    expect([await device.live('batchNumber'), await device.live('analysis')]).toEqual([[], []])
    expect(findTag(hiveIndexOf(device.logbook.state.getState()), hives[1].data.qrCode).id).toBe(
      hives[1].id,
    )

    const account = await createAccount(to.url)
    const http = createHttp(to.url, account.token)
    await exchange(device.logbook, createSyncApi(http))
    await new Uploader(device.logbook, device.photos).run(
      http,
      () => false,
      () => {},
    )
    const dataOf = async (owner, type) =>
      Object.fromEntries((await owner.pull(type)).map(({ id, data }) => [id, data]))
    for (const type of ['apiary', 'hive', 'inspection', 'action', 'weather', 'photo', 'harvest']) {
      expect(await dataOf(account, type)).toEqual(await dataOf(old, type))
    }
    expect(await device.live('settings')).toEqual([
      { locale: 'en', units: 'metric', keeperName: 'Ann' },
    ])
    expect((await account.pull('batchNumber'))[0].data.number).toBe('2023-001')
    for (const { id } of photos.slice(1))
      expect((await download(to.url, account, id)).status).toBe(200)
  })

  test('is read as bare JSON too, which cannot raise the plan or bring in a broken record', async () => {
    const records = [
      orchard,
      ...Array.from({ length: 6 }, (_, n) => aHive(orchard, { name: `H${n}` })),
      aHive(orchard, { name: '' }),
    ]
    const device = await anImporter()
    const file = JSON.stringify({ formatVersion: 1, user: { plan: 'pro' }, records })
    expect((await device.bring(file, { plan: 'free' })).unread).toHaveLength(1)
    expect((await device.live('hive')).map(({ status }) => status)).toEqual([
      ...Array(5).fill('active'),
      'archived',
    ])
  })
})
