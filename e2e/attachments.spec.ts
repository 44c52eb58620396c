import path from 'node:path'
import Sqlite from 'better-sqlite3'
import { aPhoto, comb, download, upload } from '@test/support/photos'
import { noCoverage, startVisionDouble, startWeatherDouble } from '@test/support/providers'
import { createAccount } from '@test/support/account'
import { anInspection, aSettings, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  goOffline,
  goOnline,
  heading,
  returnToApp,
  row,
  screenshot,
  shown,
  signIn,
} from './support/app'
import { expect, test } from './support/fixtures'

const photo = page => page.getByRole('img', { name: 'Inspection photo' })
const imageWidth = async page => (await photo(page).boundingBox())?.width

async function openHive(page) {
  await row(page, 'Orchard').click()
  await row(page, 'Hive 1').click()
}

/** Moves each finger from its `[x, y]` in `from` to that in `to`. */
async function touch(page, from, to) {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= 10; step++) {
    const touchPoints = from.map(([x, y], id) => ({
      id,
      x: x + ((to[id][0] - x) * step) / 10,
      y: y + ((to[id][1] - y) * step) / 10,
    }))
    const type = step === 0 ? 'touchStart' : 'touchMove'
    await session.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

async function accountWithPhotos(server, count) {
  const { hives, records } = anApiaryWithHives(1)
  const visit = anInspection(hives[0])
  const photos = Array.from({ length: count }, () => aPhoto(visit))
  const account = await createAccount(server.url, [...records, visit, ...photos])
  const jpeg = await (await comb()).toBuffer()
  for (const { id } of photos) await upload(server.url, account, id, jpeg)
  return account
}

test('check 11: a photo saved offline is pending, and online its findings appear', async ({
  page,
  keeper,
  secondDevice,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await expect(shown(page, 'Forecast unavailable here')).toBeVisible()
  await row(page, 'Hive 1').click()
  await goOffline(page)
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 4, 3)
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Photo').click()
  const buffer = await (await comb()).blur(12).toBuffer()
  await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
  await button(page, 'Photo, added').waitFor()
  await button(page, 'Save').click()
  await button(page, 'Photo 1 of 1').click()
  await expect(shown(page, 'Analysis pending')).toBeVisible()

  await page.reload()
  await expect(shown(page, 'Analysis pending')).toBeVisible()
  await expect(photo(page)).toBeVisible()
  await screenshot(page, 'viewer-pending')
  await goOnline(page)
  await expect(shown(page, 'The photo looks blurred')).toBeVisible({ timeout: 40_000 })
  await expect(shown(page, 'not been checked for brood, queen, mites or disease')).toBeVisible()
  await screenshot(page, 'viewer-findings')

  const other = await secondDevice(account)
  await openHive(other)
  await expect(button(other, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 256)
  await button(other, 'Photo 1 of 1').click()
  await expect(photo(other)).toHaveJSProperty('naturalWidth', 1600)
  await expect(shown(other, 'The photo looks blurred')).toBeVisible()
})

test.describe(() => {
  test.use({ settings: {} })

  test('a server restored from an older backup gets its photo file back', async ({
    page,
    server,
  }) => {
    const account = await accountWithPhotos(server, 1)
    const [{ id }] = await account.pull('photo')
    await signIn(page, account)
    await openHive(page)
    await button(page, 'Photo 1 of 1').click()
    await expect(photo(page)).toBeVisible()
    await expect(shown(page, 'No blur, darkness or glare found.')).toBeVisible()

    const database = new Sqlite(path.join(server.dataFolder, 'beekeeping-log.sqlite'))
    database.exec(
      'delete from pictures; delete from analyses; delete from records; delete from heads',
    )
    database.close()
    await returnToApp(page)
    const status = async () => (await download(server.url, account, id)).status
    await expect.poll(status, { timeout: 60_000 }).toBe(200)
  })
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('the viewer swipes, zooms, deletes, and says when the limit is reached', async ({
    page,
    server,
  }) => {
    const account = await accountWithPhotos(server, 11)
    await signIn(page, account)
    await openHive(page)
    await button(page, 'Photo 1 of 11').click()
    await expect.poll(() => imageWidth(page)).toBe(360)
    await touch(page, [[300, 250]], [[60, 250]])
    await expect(heading(page, 'Photo 2 of 11')).toBeVisible()
    await expect.poll(() => imageWidth(page)).toBe(360)

    const together = [150, 210].map(x => [x, 250])
    const apart = [40, 320].map(x => [x, 250])
    await touch(page, together, apart)
    await expect.poll(() => imageWidth(page)).toBeGreaterThan(700)
    await touch(page, [[300, 250]], [[60, 250]])
    await screenshot(page, 'viewer-zoomed')
    await button(page, 'Zoom out').click()
    await expect.poll(() => imageWidth(page)).toBe(360)
    await expect(heading(page, 'Photo 2 of 11')).toBeVisible()
    await button(page, 'Previous').click()
    await button(page, 'Zoom in').click()
    await expect.poll(() => imageWidth(page)).toBe(1080)

    const limited = (await account.pull('analysis')).find(({ data }) => data.state === 'limited')
    await page.goto(`/hive/${limited.data.hiveId}/photo/${limited.id}`)
    await expect(shown(page, 'Monthly limit reached')).toBeVisible()
    await screenshot(page, 'viewer-limited')
    await button(page, 'Delete photo').click()
    await button(page, 'Delete').click()
    await expect(button(page, 'Photo 10 of 10')).toBeVisible()
    await screenshot(page, 'hive-photos')
  })
})

const withProviders = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  providers: async ({}, provide) => {
    const providers = { weather: await startWeatherDouble(), vision: await startVisionDouble() }
    await provide(providers)
    await Promise.all([providers.weather.stop(), providers.vision.stop()])
  },
  settings: ({ providers }, provide) =>
    provide({ WEATHER_URL: providers.weather.url, VISION_URL: providers.vision.url }),
})

withProviders('a failed analysis is tried again', async ({ page, server, providers }) => {
  const { vision } = providers
  vision.answer = () => [503, { error: { message: 'Loading model' } }]
  await signIn(page, await accountWithPhotos(server, 1))
  await openHive(page)
  await button(page, 'Photo 1 of 1').click()
  await expect(shown(page, 'The AI model gave no suggestions')).toBeVisible()
  await expect(shown(page, 'No blur, darkness or glare found.')).toBeVisible()
  await screenshot(page, 'viewer-no-suggestions')
  vision.answer = vision.usual
  await button(page, 'Try again').click()
  await expect(shown(page, 'Capped brood fills the centre.')).toBeVisible()
  await expect(shown(page, 'An AI model wrote these and may be wrong')).toBeVisible()
  await screenshot(page, 'viewer-suggestions')
})

withProviders(
  'weather attaches by itself, and the forecast is kept for offline',
  async ({ page, keeper, providers: { weather } }) => {
    weather.answer = request =>
      request.query.latitude === '-80' ? noCoverage() : weather.usual(request)
    const { apiary, hives } = anApiaryWithHives(1)
    const uncovered = anApiaryWithHives(0, { name: 'Ice', lat: -80 }).apiary
    const visit = anInspection(hives[0], { at: daysAgo(2) })
    await keeper([aSettings({ units: 'imperial' }), apiary, uncovered, ...hives, visit])
    await row(page, 'Ice').click()
    await expect(shown(page, 'Forecast unavailable here')).toBeVisible()
    await button(page, 'Back').click()
    await row(page, 'Orchard').click()
    await button(page, 'Seven-day forecast: 68 °F · Flow likely').click()
    await expect(page.getByRole('img', { name: /Good nectar day/ })).toHaveCount(3)
    await expect(shown(page, 'Partly cloudy, 68 °F, wind 10 mph, humidity 60%')).toBeVisible()
    await expect(shown(page, 'Good nectar days: 3 of')).toBeVisible()
    await expect(page.getByRole('link', { name: 'Weather data by Open-Meteo' })).toBeVisible()
    await screenshot(page, 'apiary-weather')

    await goOffline(page)
    await page.reload()
    await button(page, 'Seven-day forecast: Flow likely · Today').click()
    await expect(shown(page, 'Last forecast:')).toBeVisible()
    await screenshot(page, 'apiary-weather-offline')
    await button(page, 'Close').click()
    await goOnline(page)
    await row(page, 'Hive 1').click()
    await expect(shown(page, /^Rain, \d+ °F, wind 5 mph/)).toBeVisible({ timeout: 40_000 })
    await screenshot(page, 'hive-weather')

    await page.context().setOffline(true)
    await page.clock.setSystemTime(daysAgo(-6))
    await page.goto(`/apiary/${apiary.id}`)
    await page.getByRole('button', { name: /^Seven-day forecast.*6 days ago/ }).click()
    await expect(shown(page, 'The forecast is too old to judge')).toBeVisible()
    await expect(shown(page, 'Good nectar days')).toHaveCount(0)
    await screenshot(page, 'apiary-weather-old')
  },
)

test.describe('the stand-in', () => {
  test.use({ settings: { STAND_IN: 'true', DATABASE_URL: ':memory:' } })

  test('marks its weather and findings as samples', async ({ page, server }) => {
    await signIn(page, await accountWithPhotos(server, 1))
    await row(page, 'Orchard').click()
    await expect(shown(page, 'Sample weather')).toBeVisible()
    await row(page, 'Hive 1').click()
    await button(page, 'Photo 1 of 1').click()
    await expect(shown(page, 'Sample findings, not from this photo')).toBeVisible()
  })
})
