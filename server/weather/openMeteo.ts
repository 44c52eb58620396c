import pLimit from 'p-limit'
import { z } from 'zod'
import {
  emptyForecast,
  HOUR_MS,
  WEATHER_REACH_MS,
  type Forecast,
  type Coordinates,
} from '@/domain/weather/forecast'
import { DAILY_VARIABLES, HOURLY_VARIABLES, OPEN_METEO, readHour, readWeek } from './openMeteoReply'
import type { WeatherProvider } from './provider'

const CALLS_AT_ONCE = 3
const REST_AFTER_429_MS = 60_000

const errorSchema = z.object({ error: z.literal(true), reason: z.string() })

interface Options {
  url: string
  key: string | undefined
  timeoutMs: number
}

export function openMeteo({ url, key, timeoutMs }: Options): WeatherProvider {
  const endpoint = `${url.replace(/(\/v1(\/forecast)?)?\/*$/, '')}/v1/forecast`
  const limit = pLimit(CALLS_AT_ONCE)
  let restUntil = 0

  function ask(
    { lat, lon }: Coordinates,
    variables: Record<string, string>,
    read: (reply: unknown) => Forecast,
  ): Promise<Forecast> {
    const query = new URLSearchParams({ latitude: `${lat}`, longitude: `${lon}`, ...variables })
    if (key) query.set('apikey', key)
    // The wait for a turn counts too, so that a slow provider cannot grow an endless queue.
    const signal = AbortSignal.timeout(timeoutMs)
    return limit(async () => {
      if (Date.now() < restUntil) throw new Error('The provider asked for fewer calls')
      const response = await fetch(`${endpoint}?${query}`, { signal })
      if (response.status === 429) restUntil = Date.now() + REST_AFTER_429_MS
      const text = await response.text()
      if (response.ok) return read(JSON.parse(text))
      if (response.status !== 400) throw new Error(`The provider answered ${response.status}`)
      // 400 means no coverage, but also a wrong key, and devices remember "no data".
      if (/api.?key/i.test(errorSchema.parse(JSON.parse(text)).reason)) {
        throw new Error('The provider rejected WEATHER_KEY')
      }
      return emptyForecast(OPEN_METEO, Date.now())
    })
  }

  return {
    week: coordinates =>
      ask(
        coordinates,
        { timezone: 'auto', forecast_days: '7', current: HOURLY_VARIABLES, daily: DAILY_VARIABLES },
        reply => readWeek(reply, Date.now()),
      ),
    async hour(coordinates, hour) {
      const now = Date.now()
      // An hour that is still to come has only a forecast, which is not what the weather was.
      if (hour < now - WEATHER_REACH_MS || hour > now + HOUR_MS) {
        return emptyForecast(OPEN_METEO, now)
      }
      const stamp = (time: number): string => new Date(time).toISOString().slice(0, 16)
      const span = { start_hour: stamp(hour), end_hour: stamp(hour + HOUR_MS) }
      return ask(
        coordinates,
        { timezone: 'GMT', timeformat: 'unixtime', hourly: HOURLY_VARIABLES, ...span },
        reply => readHour(reply, hour, now),
      )
    },
  }
}
