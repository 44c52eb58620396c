import { readFileSync } from 'node:fs'
import { anApiaryWithHives, anInspection } from '@test/support/records'
import { aJuneTreatment } from '@test/support/treatments'
import {
  button,
  field,
  goOffline,
  goOnline,
  heading,
  returnToApp,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'

const day = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true })
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true })

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test('check 5: ending 1 June with 14 days gives 15 June, on screen and in the calendar file', async ({
      page,
      keeper,
    }) => {
      await page.clock.setSystemTime('2024-06-10T12:00:00Z')
      const account = await keeper(anApiaryWithHives(1).records)
      await goOffline(page)
      await row(page, 'Orchard').click()
      await row(page, 'Hive 1').click()
      await button(page, 'Add treatment').click()
      await field(page, 'Product').fill('apiv')
      await screenshot(page, 'treatment-form')
      await button(page, 'Apivar (amitraz)').click()
      await expect(field(page, 'Active ingredient')).toHaveValue('amitraz')
      await field(page, 'Dose').fill('2 strips')
      await day(page, 'Start date').fill('2024-05-01')
      await day(page, 'End date').fill('2024-06-01')
      await button(page, 'Save').click()
      await expect(shown(page, 'This is needed.')).toHaveCount(1)
      await field(page, 'Withdrawal days').fill('14')
      await shown(page, 'Withdrawal runs through 15 Jun 2024').scrollIntoViewIfNeeded()
      await screenshot(page, 'treatment-dates')
      await button(page, 'Save').click()

      await expect(shown(page, 'In withdrawal after Apivar through 15 Jun 2024')).toBeVisible()
      await screenshot(page, 'treatment-banner')
      const download = page.waitForEvent('download')
      await button(page, 'Calendar file (.ics)').click()
      const file = readFileSync(await (await download).path(), 'utf8')
      expect(file.match(/DTSTART.*/g)).toEqual(['DTSTART;VALUE=DATE:20240615'])

      await goOnline(page)
      await expect
        .poll(() => account.pull('treatment'), { timeout: 40_000 })
        .toMatchObject([
          {
            data: {
              endAt: '2024-06-01',
              withdrawalDays: 14,
              hiveName: 'Hive 1',
              apiaryName: 'Orchard',
            },
          },
        ])
      await page.getByRole('button', { name: /^Quick Log/ }).click()
      await expect(page.getByTestId('brief')).toContainText('Withdrawal through 15 Jun 2024')
    })
  })
}

test('several hives are treated from one pack, and one record is then edited and deleted', async ({
  page,
  keeper,
}) => {
  await page.clock.setSystemTime('2024-08-01T12:00:00Z')
  const { hives, records } = anApiaryWithHives(3)
  const account = await keeper(records)
  await row(page, 'Orchard').click()
  await button(page, 'Treat hives').click()
  await button(page, 'Hives: 3 of 3').click()
  await checkbox(page, 'Hive 2').click()
  await screenshot(page, 'treatment-hives')
  await button(page, 'Done').click()

  await button(page, 'Add purchase').click()
  await expect(heading(page, 'Add purchase')).toBeVisible()
  await field(page, 'Product').fill('VarroMed')
  await field(page, 'Product batch number').fill('L-77')
  await button(page, 'Save').click()
  await expect(page.getByRole('button', { name: /^Purchase: VarroMed · L-77/ })).toBeVisible()
  await expect(field(page, 'Product batch number')).toHaveValue('L-77')
  await expect(field(page, 'Active ingredient')).toHaveValue('formic and oxalic acid')

  await field(page, 'Dose').fill('30 ml')
  await button(page, 'Add a repeat application').click()
  await day(page, 'Date of application 2').fill('2024-08-07')
  await day(page, 'End date').fill('2024-08-06')
  await field(page, 'Withdrawal days').fill('0')
  await button(page, 'Save').click()
  await expect(shown(page, 'no later than the end date')).toBeVisible()
  await day(page, 'End date').fill('2024-08-07')
  await button(page, 'Save').click()

  const treated = async () =>
    (await account.pull('treatment')).map(({ data }) => data.hiveId).sort()
  await expect.poll(treated).toEqual([hives[0].id, hives[2].id].sort())
  const [pack] = await account.pull('medicinePurchase')
  expect((await account.pull('treatment'))[0].data).toMatchObject({
    purchaseId: pack.id,
    withdrawalDays: 0,
    applications: [{ at: '2024-08-07', quantity: '30 ml' }],
  })

  await row(page, 'Hive 3').click()
  await row(page, 'VarroMed').click()
  await field(page, 'Withdrawal days').fill('3')
  await button(page, 'Save').click()
  await expect(shown(page, 'until 7 Aug 2024. Withdrawal runs through 10 Aug 2024')).toBeVisible()
  await row(page, 'VarroMed').click()
  await field(page, 'Dose').fill('Typed, then deleted anyway')
  await button(page, 'Delete treatment').click()
  await button(page, 'Delete').click()
  await expect(heading(page, 'Hive 3')).toBeVisible()
  await expect(shown(page, 'VarroMed')).toHaveCount(0)
  await expect.poll(treated).toEqual([hives[0].id])

  await page.goto('/medicines')
  await row(page, 'VarroMed').click()
  await checkbox(page, 'Some or all was disposed of').click()
  await field(page, 'How and where').fill('Returned to the vet')
  await screenshot(page, 'medicine-form')
  await button(page, 'Save').click()
  await expect(shown(page, 'Disposal on 1 Aug 2024')).toBeVisible()
  await screenshot(page, 'medicines')
  await row(page, 'VarroMed').click()
  await button(page, 'Delete purchase').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'No medicines yet')).toBeVisible()
})

test('reminders show in the app, follow a sync and open their hive or apiary', async ({
  page,
  keeper,
}) => {
  await page.clock.setSystemTime('2024-06-15T12:00:00Z')
  const { hives, records } = anApiaryWithHives(5)
  const visits = hives.map(hive => anInspection(hive, { at: '2024-06-10T12:00:00Z' }))
  const account = await keeper([...records, ...visits])
  await expect(row(page, 'Orchard')).toBeVisible()
  await expect(shown(page, /reminders? due/)).toHaveCount(0)

  await account.push([
    ...hives.map(hive => aJuneTreatment(hive, 2024)),
    anInspection(hives[1], { at: '2024-06-14T12:00:00Z', swarmCells: true }),
  ])
  await returnToApp(page)
  await expect(button(page, '2 reminders due')).toBeVisible({ timeout: 60_000 })
  await screenshot(page, 'reminders-due')
  await button(page, '2 reminders due').click()
  await expect(row(page, 'Last day of withdrawal after Apivar')).toContainText('Orchard: 5 hives')
  await screenshot(page, 'reminders')
  await row(page, 'Last day of withdrawal after Apivar').click()
  await expect(heading(page, 'Orchard')).toBeVisible()

  await page.goto('/health-board')
  await expect(row(page, 'Last day of withdrawal after Apivar')).toContainText('Today')
  await screenshot(page, 'reminders-health')
  await row(page, 'Swarm risk: swarm cells recorded').click()
  await expect(heading(page, 'Hive 2')).toBeVisible()
})
