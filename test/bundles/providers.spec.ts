import { createAccount } from '@test/support/account'
import { startMailServer } from '@test/support/mailServer'
import { startVisionDouble, startWeatherDouble } from '@test/support/providers'
import { anApiaryWithHives } from '@test/support/records'
import { test as base, expect } from './fixtures'
import { saveQuickLog } from './steps'

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  providers: async ({}, provide) => {
    const providers = {
      weather: await startWeatherDouble(),
      vision: await startVisionDouble(),
      mail: await startMailServer(),
    }
    await provide(providers)
    await Promise.all(Object.values(providers).map(provider => provider.stop()))
  },
  settings: ({ providers: { weather, vision, mail } }, provide) =>
    provide({
      WEATHER_URL: weather.url,
      VISION_URL: vision.url,
      SMTP_URL: mail.url,
      MAIL_FROM: 'bees@example.org',
    }),
})

const { apiary, hives, records } = anApiaryWithHives(1)

test('an apiary shows the weather provider’s forecast', async ({ phone, keeper }) => {
  await keeper(records)
  phone.open(`/apiary/${apiary.id}`)
  await phone.see(/\b20\s°C/)
})

test('a photo from the camera reaches the vision model, whose words come back', async ({
  phone,
  keeper,
}) => {
  await keeper(records)
  await saveQuickLog(phone, hives[0], { photo: true })
  phone.open(`/hive/${hives[0].id}`)
  await phone.tap('Photo 1 of 1')
  await phone.see(/Capped brood fills the centre/)
})

test('a forgotten password is reset with the code that is mailed', async ({
  phone,
  server,
  providers: { mail },
}) => {
  const { email } = await createAccount(server.url, records)
  phone.launch()
  await phone.tap('Forgot your password?')
  await phone.see('Reset password')
  await phone.type('Email', email)
  await phone.tap('Get a code')
  await expect.poll(() => mail.mailbox.messages).toMatchObject([{ to: email }])
  await phone.type('Code', /\d{5} \d{5}/.exec(mail.mailbox.messages[0].text)[0])
  await phone.type('New password', 'a veil and a smoker')
  await phone.tap('Set password and sign in')
  await phone.see(apiary.data.name)
})
