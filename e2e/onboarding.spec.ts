import { createAccount } from '@test/support/account'
import { startMailServer } from '@test/support/mailServer'
import { aSettings } from '@test/support/records'
import { button, choose, field, heading, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { textsIn, wordsIn } from './support/languages'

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

test('a sign-up after the demo, and a restart in onboarding, keep the demo’s language', async ({
  page,
}) => {
  const t = wordsIn('de')
  await page.goto('/')
  await button(page, 'Explore the demo apiary').click()
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Settings').click()
  await choose(page, 'Language', 'Deutsch')
  await button(page, t('common.back')).click()
  await page.getByRole('tab', { name: t('tabs.apiaries') }).click()
  await button(page, t('demo.leave')).click()

  await button(page, t('auth.newHere')).click()
  await heading(page, t('auth.signUpTitle')).waitFor()
  await field(page, t('auth.email')).fill('ann@example.org')
  await field(page, t('auth.password')).fill('a veil and a smoker')
  await button(page, t('auth.signUp')).click()
  await heading(page, t('onboarding.preferencesTitle')).waitFor()
  await page.reload()
  await expect(button(page, `${t('preferences.language')}: Deutsch`)).toBeVisible()
  await button(page, t('common.continue')).click()
  await button(page, t('common.skip')).click()
  await shown(page, t('apiary.none')).waitFor()
  await page.reload()
  await expect(shown(page, t('apiary.none'))).toBeVisible()
})

const withMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  mail: async ({}, provide) => {
    const mail = await startMailServer()
    await provide(mail)
    mail.stop()
  },
  settings: ({ mail }, provide) => provide({ SMTP_URL: mail.url, MAIL_FROM: 'bees@example.org' }),
})

withMail(
  'the app in Greek gets a Greek reset mail, whatever the account last synced',
  async ({ page, server, mail }) => {
    const t = wordsIn('el')
    const { email } = await createAccount(server.url, [aSettings({ locale: 'en' })])
    await page.goto('/')
    await choose(page, 'Language', 'Ελληνικά')
    await field(page, t('auth.email')).fill(email)
    await button(page, t('passwordReset.link')).click()
    await button(page, t('passwordReset.getCode')).click()
    await shown(page, t('passwordReset.email')).waitFor()
    const [, body] = mail.mailbox.messages[0].text.split('\n\n')
    const [opening] = textsIn('el').resetMail.text.split('{{code}}')
    expect(Buffer.from(body, 'base64').toString()).toContain(opening)
  },
)

test('the email carries over from sign-in to the reset', async ({ page }) => {
  await page.goto('/')
  await field(page, 'Email').fill('ann+bees@example.org')
  await button(page, 'Forgot your password?').click()
  await button(page, 'Get a code').waitFor()
  await expect(field(page, 'Email')).toHaveValue('ann+bees@example.org')
})
