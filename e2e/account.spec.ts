import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { createAccount } from '@test/support/account'
import { anApiaryWithHives } from '@test/support/records'
import { answer, button, field, heading, row, screenshot, shown, signIn } from './support/app'
import { expect, test } from './support/fixtures'
import { storedValues } from './support/deviceStore'

test.use({ settings: {} })

const NEW_PASSWORD = 'fresh foundation'

const secret = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true })

function operatorCode(server, email) {
  const output = execFileSync(process.execPath, ['dist/server.js', 'reset-code', email], {
    env: { DATA_DIR: server.dataFolder },
  })
  return /: (\d+ \d+)$/m.exec(String(output))[1]
}

async function resetWith(page, code) {
  await field(page, 'Code').fill(code)
  await secret(page, 'New password').fill(NEW_PASSWORD)
  await button(page, 'Set password and sign in').click()
}

const storedKeys = async page => Object.keys(await storedValues(page))

test('a forgotten password is reset with the operator’s code', async ({ page, server }) => {
  const { email } = await createAccount(server.url, anApiaryWithHives(1).records)
  await page.goto('/')
  await button(page, 'Forgot your password?').click()
  await expect(heading(page, 'Reset password')).toBeVisible()
  await field(page, 'Email').fill(` ${email.toUpperCase()}`)
  await button(page, 'Get a code').click()
  await expect(shown(page, 'This server sends no email')).toBeVisible()
  await screenshot(page, 'reset-password')

  await resetWith(page, '123')
  await expect(shown(page, 'Enter the 10 digits')).toBeVisible()
  await resetWith(page, '12345 67890')
  await expect(shown(page, 'The code is wrong or has expired')).toBeVisible()
  await resetWith(page, operatorCode(server, email))
  await expect(row(page, 'Orchard')).toBeVisible()
})

test('a new password signs other devices out, and they lose nothing', async ({
  page,
  server,
  keeper,
  secondDevice,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  const tablet = await secondDevice(account)
  await row(tablet, 'Orchard').click()

  await page.goto('/settings')
  await button(page, 'Change password').click()
  await secret(page, 'Current password').fill('a guess')
  await secret(page, 'New password').fill('second password')
  await button(page, 'Save').click()
  await expect(shown(page, 'The current password is wrong')).toBeVisible()
  await screenshot(page, 'change-password')
  await secret(page, 'Current password').fill(account.password)
  await button(page, 'Save').click()
  await expect(shown(page, 'Password changed')).toBeVisible()
  await expect(heading(page, 'Settings')).toBeVisible()

  await button(tablet, 'Quick Log: Hive 1').click()
  await answer(tablet, 'Yes', 4, 3)
  await button(tablet, 'Save').click()
  await expect(shown(tablet, 'Saved locally').first()).toBeVisible()
  await tablet.goto('/')
  await button(tablet, 'Sign in').click()
  await button(tablet, 'Forgot your password?').click()
  const pushed = tablet.waitForResponse(
    reply => reply.ok() && !!reply.request().postData()?.includes('"inspection"'),
  )
  await resetWith(tablet, operatorCode(server, account.email))
  expect((await (await pushed).json()).results[0].status).toBe('ok')
  await expect(row(tablet, 'Orchard')).toBeVisible()
  await expect(shown(tablet, 'Sign in again to sync')).toHaveCount(0)

  // That reset revoked this page's token, which must not keep it from signing out and in.
  await button(page, 'Sign out').click()
  await button(page.getByRole('dialog'), 'Sign out').click()
  await expect(field(page, 'Email')).toBeVisible()
  await signIn(page, { email: account.email, password: NEW_PASSWORD })
  await expect(row(page, 'Orchard')).toBeVisible()
})

test('deleting offers the download, then empties the server and the device', async ({
  page,
  keeper,
}) => {
  const { records } = anApiaryWithHives(2)
  const account = await keeper(records)
  const ownKeys = async () => (await storedKeys(page)).filter(key => key.includes(account.userId))
  await page.goto('/settings')
  await button(page, 'Delete account').scrollIntoViewIfNeeded()
  await expect(shown(page, account.email)).toBeVisible()
  await screenshot(page, 'account')
  await button(page, 'Delete account').click()
  const sheet = page.getByRole('dialog')

  const download = page.waitForEvent('download')
  await button(sheet, 'Download my data').click()
  const files = unzipSync(readFileSync(await (await download).path()))
  const data = JSON.parse(strFromU8(files['account.json']))
  expect(data.records).toEqual(expect.arrayContaining(records))
  await screenshot(page, 'delete-account')

  await secret(page, 'Password').fill('a guess')
  await button(sheet, 'Delete everything').click()
  await expect(shown(page, 'The current password is wrong')).toBeVisible()
  await secret(page, 'Password').fill(account.password)

  // A captive portal answers 200 to anything.
  await page
    .context()
    .route('**/account', route => route.fulfill({ body: 'Welcome' }), { times: 1 })
  await button(sheet, 'Delete everything').click()
  await expect(shown(page, 'The server cannot be reached')).toBeVisible()
  expect(await ownKeys()).not.toEqual([])

  await button(sheet, 'Delete everything').click()
  await expect(field(page, 'Email')).toBeVisible()
  expect(await storedKeys(page)).toEqual(['owner'])
  expect((await account.call('GET', '/sync')).status).toBe(401)
})
