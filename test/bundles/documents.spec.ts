import { aBatch, aHarvest, aLabel } from '@test/support/honey'
import { anApiaryWithHives, anInspection } from '@test/support/records'
import { workbook } from '@test/support/workbook'
import { expect, test } from './fixtures'
import { onServer } from './steps'

test('tags print at true size, whatever the apiary is called', async ({ phone, keeper }) => {
  const { hives, records } = anApiaryWithHives(1, { name: 'Hill [top] ^ 50% a/b {Ö} 蜂' })
  await keeper(records)
  phone.open(`/hive/${hives[0].id}/edit`)
  await phone.tap('Print hive tags')
  await phone.tap('Print 1 tag')
  await expect
    .poll(() => phone.shared)
    .toMatchObject([
      { name: 'Hive tags, Hill -top- - 50- a-b {Ö} 蜂.pdf', mimeType: 'application/pdf' },
    ])
  expect(JSON.parse(phone.shared[0].text)).toMatchObject({ width: 595, height: 842, textZoom: 100 })
})

test('labels go to the share sheet, and reach buyers only once they were printed', async ({
  phone,
  keeper,
  server,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  const batch = aBatch()
  const account = await keeper([...records, batch, aHarvest(hives[0], batch), aLabel(batch)])
  const [{ data }] = await account.pull('batchNumber')
  const buyersPage = async () => (await fetch(`${server.url}/honey/${data.publicToken}`)).text()
  phone.open(`/batch/${batch.id}/label`)
  await phone.type('Region', 'Kent')
  async function print(answer) {
    await phone.tap('Print labels')
    await phone.tap(answer)
  }

  await print('Not printed')
  expect(phone.shared).toMatchObject([{ name: 'Labels 2025-001.pdf' }])
  await onServer(account, 'label').toMatchObject([{ data: { region: 'Kent' } }])
  expect(await buyersPage()).toContain('Oxfordshire')
  await print('Yes, printed')
  await expect.poll(buyersPage).toContain('Kent')
})

test('a CSV report goes to the share sheet, also a second time', async ({ phone, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  await keeper([...records, anInspection(hives[0], { notes: 'Żółta matka' })])
  phone.open('/reports')
  await phone.tap(/^Format/)
  await phone.tap('CSV')
  for (const count of [1, 2]) {
    await phone.tap('Export')
    await expect.poll(() => phone.shared).toHaveLength(count)
  }
  expect(phone.shared[1]).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining('Żółta matka'),
  })
})

const SHEET = [
  ['Date', 'Hive', 'Notes', 'Brood frames'],
  ['2024-05-17', 'Hive 1', 'Schöne Königin, große Fläche', 6],
]

for (const [name, buffer] of [
  ['cards.csv', Buffer.from(SHEET.map(row => row.join(';')).join('\r\n'), 'latin1')],
  ['cards.xlsx', workbook({ Cards: SHEET })],
]) {
  test(`${name} is imported from the file picker`, async ({ phone, keeper }) => {
    const account = await keeper(anApiaryWithHives(1).records)
    phone.picked = { name, buffer }
    phone.open('/import')
    await phone.tap(/^Choose .*file/)
    await phone.tap('Import 1 row')
    await phone.see(/^Import finished/)
    await onServer(account, 'inspection').toMatchObject([
      { data: { notes: SHEET[1][2], broodFrames: 6 } },
    ])
  })
}
