import { createAccount } from '@test/support/account'
import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { aHive, anApiary, anApiaryWithHives, anInspection, aSettings } from '@test/support/records'
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  option,
  row,
  screenshot,
  shown,
  signIn,
} from './support/app'
import { expect, test } from './support/fixtures'
import { confirmDelete, fill, signInAsPro } from './support/honey'

async function twoDevices({ page, server, secondDevice }, records) {
  const account = await signInAsPro(page, server, records)
  const devices = [page, await secondDevice(account)]
  for (const device of devices) {
    await row(device, 'Orchard').waitFor()
    await goOffline(device)
  }
  return [...devices, account]
}

/** A moment of signal for each in turn. A sync ends with its pull. */
async function sync(...devices) {
  for (const device of devices) {
    const pulled = device.waitForResponse(
      reply => reply.url().includes('/sync?') && reply.request().method() === 'GET',
    )
    await goOnline(device)
    await (await pulled).finished()
    await device.context().setOffline(true)
  }
}

async function save(device, texts = {}) {
  await fill(device, texts)
  await button(device, 'Save').click()
  await expect(button(device, 'Save')).toHaveCount(0)
}

async function edit(device, address, texts) {
  await device.goto(address)
  await save(device, texts)
}

/** Online, so that a pull which the reload cut short is made again. */
async function look(device, address) {
  await device.context().setOffline(false)
  await device.goto(address)
}

test('offline edits to one inspection, hive or apiary all stand', async ({
  page,
  server,
  secondDevice,
}) => {
  const { apiary, hives, records } = anApiaryWithHives(1)
  const visit = anInspection(hives[0])
  const [a, b, account] = await twoDevices({ page, server, secondDevice }, [...records, visit])
  const hive = `/hive/${hives[0].id}`
  const inspection = `${hive}/inspection/${visit.id}`

  await a.goto(`${inspection}/edit`)
  await option(a, 'Queen status', 'Queenless').click()
  await save(a, { 'Mite count': '15' })
  await edit(a, `${hive}/edit`, { 'Queen’s year': '2025' })
  await edit(a, `/apiary/${apiary.id}/edit`, { Notes: 'Shut the gate' })
  await edit(b, `${inspection}/edit`, { Notes: 'Roaring on the comb' })
  await edit(b, `${hive}/edit`, { 'Hive type': 'Dadant' })
  await edit(b, `/apiary/${apiary.id}/edit`, { Latitude: '52.5', Longitude: '1.5' })
  await sync(b, a)

  for (const device of [a, b]) {
    await look(device, inspection)
    for (const text of ['Queenless', /^15$/, 'Roaring on the comb'])
      await expect(shown(device, text).first()).toBeVisible()
  }
  expect(await account.pull('hive')).toMatchObject([{ data: { queenYear: 2025, type: 'Dadant' } }])
  expect(await account.pull('apiary')).toMatchObject([
    { data: { notes: 'Shut the gate', lat: 52.5, lon: 1.5 } },
  ])
  const [{ stamps }] = await account.pull('inspection')
  const following = ['eggsSeen', 'queenAnswer', 'sampleBees']
  const stamped = Object.keys(stamps.fields).filter(name => !following.includes(name))
  expect(stamped.sort()).toEqual(['miteCount', 'notes', 'queenStatus'])
})

test('a form that is open while a change syncs in saves only what was typed', async ({
  page,
  server,
  secondDevice,
}) => {
  const { hives, records } = anApiaryWithHives(200)
  const treatments = hives.map(hive => aSpringTreatment(hive))
  const [a, b, account] = await twoDevices({ page, server, secondDevice }, [
    ...records,
    ...treatments,
  ])
  const forAll = device => device.getByRole('checkbox', { name: /other hives.*\(199\)/ }).click()
  for (const device of [a, b])
    await device.goto(`/hive/${hives[0].id}/treatment/${treatments[0].id}`)

  await fill(a, { Notes: 'Strips between frames 3 and 4' })
  await fill(b, { 'Withdrawal days': '42' })
  await forAll(b)
  await save(b)
  await sync(b, a)
  await expect(field(a, 'Withdrawal days')).toHaveValue('42')
  await expect(field(a, 'Notes')).toBeFocused()
  await forAll(a)
  await save(a)
  await sync(a)
  const stored = await account.pull('treatment')
  expect(
    stored.map(({ data, stamps }) => [
      data.withdrawalDays,
      data.notes,
      Object.keys(stamps.fields).sort(),
    ]),
  ).toEqual(hives.map(() => [42, 'Strips between frames 3 and 4', ['notes', 'withdrawalDays']]))
})

test('deletions and names stand against what the other device did meanwhile', async ({
  page,
  server,
  secondDevice,
}) => {
  const { apiary, hives, records } = anApiaryWithHives(3)
  const heath = anApiary({ name: 'Heath' })
  const [a, b] = await twoDevices({ page, server, secondDevice }, [...records, heath, aHive(heath)])

  await edit(a, `/apiary/${apiary.id}/add-hives`, { 'Hive name': 'Hive 4' })
  await a.goto(`/hive/${hives[0].id}`)
  await button(a, 'Delete hive').click()
  await button(a, 'Delete').click()
  await expect(button(a, 'Delete hive')).toHaveCount(0)
  await a.goto(`/apiary/${heath.id}/edit`)
  await button(a, 'Delete apiary').click()
  await choose(a, 'Its hives', 'Delete')
  await button(a, 'Delete').click()
  await expect(row(a, 'Orchard')).toBeVisible()
  await expect(row(a, 'Heath')).toHaveCount(0)

  await edit(b, `/apiary/${apiary.id}/add-hives`, { 'Hive name': 'Hive 4' })
  await edit(b, `/hive/${hives[0].id}/edit`, { 'Hive type': 'Dadant' })
  await edit(b, `/apiary/${heath.id}/add-hives`, { 'Hive name': 'Swarm' })
  await sync(a, b)

  for (const device of [b, a]) {
    await look(device, '/')
    await expect(row(device, 'Heath')).toContainText('1 hive')
    await row(device, 'Orchard').click()
    await expect(row(device, 'Hive 4 (2)')).toBeVisible()
    await expect(row(device, 'Hive 1')).toHaveCount(0)
  }
  await screenshot(a, 'same-names')
  for (const name of ['Hive 4', 'Hive 4 (2)']) {
    await row(a, name).click()
    await button(a, 'Edit hive').click()
    await save(a, { 'Hive type': 'Nucleus' })
    await expect(shown(a, 'Nucleus')).toBeVisible()
    await button(a, 'Back').click()
  }
  await a.goto('/sync-status')
  await button(a, 'Restore Hive 1').click()
  await expect(button(a, 'Restore Hive 1')).toHaveCount(0)
  await a.goto(`/hive/${hives[0].id}`)
  await expect(shown(a, 'Dadant')).toBeVisible()
})

test('a batch keeps its jars, its warning and honey that was added elsewhere', async ({
  page,
  server,
  secondDevice,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  const [batch, empty] = [aBatch(), aBatch()]
  const honey = [batch, empty, aHarvest(hives[0], batch), aSpringTreatment(hives[1])]
  const [a, b] = await twoDevices({ page, server, secondDevice }, [...records, ...honey])

  await edit(a, `/batch/${batch.id}/jars`, { 'Jars filled': '58' })
  await a.goto(`/batch/${empty.id}`)
  await confirmDelete(a)
  await expect(row(a, 'Batch 2025-001')).toBeVisible()
  await expect(row(a, 'Batch 2025-002')).toHaveCount(0)
  await b.goto(`/hive/${hives[1].id}/harvest/new?batchId=${batch.id}`)
  await b.getByRole('checkbox').click()
  await save(b, { 'Weight (kg)': '8' })
  const lime = { 'Weight (kg)': '5', 'Honey type': 'Lime' }
  await edit(b, `/hive/${hives[0].id}/harvest/new?batchId=${empty.id}`, lime)
  await sync(a, b)

  for (const device of [a, b]) {
    await look(device, '/harvests')
    await expect(row(device, 'Batch 2025-002')).toContainText('Lime · Orchard')
    await row(device, 'Batch 2025-001').click()
    await expect(shown(device, /^58$/)).toBeVisible()
    await expect(shown(device, 'Hive 2 was harvested on 10 Jun 2025')).toBeVisible()
  }
})

test('changing units before the first sync changes only the units', async ({ page, server }) => {
  const own = { keeperName: 'Ann Bright', keeperAddress: '1 Mill Lane', hemisphere: 'S' }
  const account = await createAccount(server.url, [aSettings(own)])
  const isSync = url => url.pathname === '/sync'
  await page.context().route(isSync, route => route.abort())
  await signIn(page, account)
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Settings').click()
  await choose(page, 'Units', 'Imperial')
  await expect(page.getByRole('button', { name: /^Units: Imperial/ })).toBeVisible()
  await page.context().setOffline(true)
  await page.context().unroute(isSync)
  await sync(page)
  await expect(row(page, 'Name and address')).toContainText('Ann Bright')
  expect(await account.pull('settings')).toMatchObject([{ data: { ...own, units: 'imperial' } }])
})
