import { z } from 'zod'
import { readSettings, webAddress, type Environment } from '../config'
import { isStandIn } from '../standIn/environment'
import { sampleWeather } from '../standIn/samples'
import { cached } from './cached'
import { openMeteo } from './openMeteo'
import type { WeatherProvider } from './provider'

const settingsSchema = z.object({
  WEATHER_URL: webAddress.optional(),
  WEATHER_KEY: z.string().optional(),
  WEATHER_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
})

export function chooseProvider(environment: Environment): WeatherProvider | null {
  if (isStandIn(environment)) return sampleWeather
  const settings = readSettings(settingsSchema, environment)
  const { WEATHER_URL: url, WEATHER_KEY: key, WEATHER_TIMEOUT_MS: timeoutMs } = settings
  return url ? cached(openMeteo({ url, key, timeoutMs })) : null
}
