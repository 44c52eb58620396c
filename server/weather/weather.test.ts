import { createAccount } from '@test/support/account'
import {
  neverAnswers,
  noCoverage,
  startWeatherDouble,
  temperatureAt,
} from '@test/support/providers'
import { daysAgo } from '@test/support/records'
import { startTestServer } from '@test/support/server'

let provider
let server
let account
const get = (query = '') => account.call('GET', `/weather?lat=51.50449&lon=-1.2012${query}`)

async function start(settings) {
  server = await startTestServer(settings)
  account = await createAccount(server.url)
}
beforeEach(async () => (provider = await startWeatherDouble()))
afterEach(async () => {
  await server.stop()
  await provider.stop()
})

test('with no provider the weather is null', async () => {
  await start({})
  expect(await get()).toMatchObject({ status: 200, body: { weather: null, source: null } })
})

describe('with a provider', () => {
  beforeEach(() =>
    start({ WEATHER_URL: provider.url, WEATHER_KEY: 'k', WEATHER_TIMEOUT_MS: '3000' }),
  )

  test('the week comes from one call, for a rounded place, with its nulls kept', async () => {
    const [{ body }] = await Promise.all([get(), get(), get()])
    expect(body.weather).toMatchObject({ tempC: 20, windKph: 16, summary: 'partlyCloudy' })
    expect(Date.now() - Date.parse(body.weather.observedAt)).toBeLessThan(120_000)
    expect(body.days.map(day => day.precipitationChance)).toEqual([0, 10, 10, 10, 90, null, 10])
    expect(provider.requests).toMatchObject([
      { query: { latitude: '51.5', longitude: '-1.2', apikey: 'k' } },
    ])
  })

  test('`at` gives the nearest hour, in any zone, and nothing beyond reach', async () => {
    const day = daysAgo(3).slice(0, 10)
    const { body } = await get(`&at=${day}T15:10:00%2B05:30`)
    const observedAt = `${day}T10:00:00.000Z`
    expect(body.weather).toMatchObject({ observedAt, tempC: temperatureAt(observedAt) })
    for (const days of [93, -1]) expect((await get(`&at=${daysAgo(days)}`)).body.weather).toBeNull()
    expect(provider.requests).toHaveLength(1)
  })

  test('a null is no weather, never zero', async () => {
    provider.answer = request => {
      const [, reply] = provider.usual(request)
      if (reply.hourly) reply.hourly.temperature_2m = [null, 14]
      else reply.current.wind_speed_10m = null
      return [200, reply]
    }
    expect((await get(`&at=${daysAgo(1)}`)).body.weather).toBeNull()
    expect((await get()).body).toMatchObject({ weather: null, days: { length: 7 } })
  })

  test('no coverage is an empty answer, not a failure', async () => {
    provider.answer = noCoverage
    expect(await get()).toMatchObject({ status: 200, body: { weather: null, days: [] } })
  })

  test('after a 429 the provider is left alone', async () => {
    provider.answer = () => [429, { error: true, reason: 'Minutely API request limit exceeded.' }]
    expect([(await get()).status, (await get(`&at=${daysAgo(1)}`)).status]).toEqual([503, 503])
    expect(provider.requests).toHaveLength(1)
  })

  test.each([
    ['broken JSON', () => [200, '{"latitude":51.5,"current":{"temper']],
    ['another shape', () => [200, { hello: 'world' }]],
    ['an outage', () => [503, { error: true, reason: 'The service is overloaded' }]],
    ['a wrong key', () => [400, { error: true, reason: 'The supplied API key is invalid.' }]],
    ['a time-out', neverAnswers],
  ])('%s is a failure, and is not cached', async (_name, answer) => {
    provider.answer = answer
    expect(await get()).toMatchObject({ status: 503, body: { code: 'weather_failed' } })
    provider.answer = provider.usual
    expect((await get()).body.weather.tempC).toBe(20)
  })

  test('a bad question or a stranger never reaches the provider', async () => {
    for (const query of ['lat=&lon=', 'lat=91&lon=0', 'lat=x&lon=0', 'lat=1&lon=1&at=noon']) {
      expect((await account.call('GET', `/weather?${query}`)).status).toBe(400)
    }
    expect((await fetch(`${server.url}/weather?lat=1&lon=1`)).status).toBe(401)
    expect(provider.requests).toEqual([])
  })
})
