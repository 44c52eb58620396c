import { createAccount } from '@test/support/account'
import { button, choose, field, heading, row, screenshot } from './support/app'
import { expect, test } from './support/fixtures'
import { wordsIn } from './support/languages'

test.use({ geolocation: { latitude: -33.9, longitude: 151.2 }, permissions: ['geolocation'] })

test('the demo’s language and a picked location last through onboarding', async ({
  page,
  server,
}) => {
  const t = wordsIn('de')
  const account = await createAccount(server.url)
  await page.goto('/')
  await button(page, 'Explore the demo apiary').click()
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Settings').click()
  await choose(page, 'Language', 'Deutsch')
  await expect(button(page, `${t('preferences.language')}: Deutsch`)).toBeVisible()
  await expect(page.getByRole('status')).toHaveCount(0)
  await button(page, t('common.back')).click()
  await page.getByRole('tab', { name: t('tabs.apiaries') }).click()
  await expect(row(page, t('demo.sample.apiary'))).toBeVisible()
  await button(page, t('demo.leave')).click()

  await field(page, t('auth.email')).fill(account.email)
  await field(page, t('auth.password')).fill(account.password)
  await button(page, t('auth.signIn')).click()
  await button(page, t('common.continue')).click()
  await button(page, t('apiary.useLocation')).click()
  await expect(field(page, t('apiary.latitude'))).toHaveValue('-33.90000')
  await field(page, t('common.notes')).fill('Am Bach')
  await button(page, t('common.back')).click()
  await expect(heading(page, t('onboarding.preferencesTitle'))).toBeVisible()
  await button(page, t('common.continue')).click()
  await expect(field(page, t('common.notes'))).toHaveValue('Am Bach')
  await screenshot(page, 'onboarding-back')
  await button(page, t('common.skip')).click()

  await expect(row(page, t('onboarding.apiaryName'))).toBeVisible()
  await expect.poll(() => account.pull('apiary')).toMatchObject([{ data: { lat: -33.9 } }])
  expect(await account.pull('settings')).toMatchObject([{ data: { locale: 'de' } }])
})

test('the email carries over from sign-in to the reset', async ({ page }) => {
  await page.goto('/')
  await field(page, 'Email').fill('ann+bees@example.org')
  await button(page, 'Forgot your password?').click()
  await button(page, 'Get a code').waitFor()
  await expect(field(page, 'Email')).toHaveValue('ann+bees@example.org')
})
