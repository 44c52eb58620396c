import { z } from 'zod'
import { latitudeField, longitudeField } from '@/domain/records/apiary'
import { instantField } from '@/domain/records/fields'
import { coarsePlace, emptyForecast, forecastSchema, nearestHour } from '@/domain/weather/forecast'
import { requireUser } from '../auth/tokens'
import { readSettings, type Environment } from '../config'
import type { Routes } from '../context'
import { Refusal } from '../errors'
import { isStandIn } from '../standIn/environment'
import { sampleWeather } from '../standIn/samples'
import { cached } from './cached'
import { openMeteo } from './openMeteo'
import type { WeatherProvider } from './provider'

const settingsSchema = z.object({
  WEATHER_URL: z.url({ protocol: /^https?$/ }).optional(),
  WEATHER_KEY: z.string().optional(),
  WEATHER_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
})

// Coercion alone would read a blank as 0, which is a real place.
const degrees = z.string().trim().min(1).transform(Number)

const querySchema = z.object({
  lat: degrees.pipe(latitudeField),
  lon: degrees.pipe(longitudeField),
  at: instantField.optional(),
})

export function chooseProvider(environment: Environment): WeatherProvider | null {
  if (isStandIn(environment)) return sampleWeather
  const settings = readSettings(settingsSchema, environment)
  const { WEATHER_URL: url, WEATHER_KEY: key, WEATHER_TIMEOUT_MS: timeoutMs } = settings
  return url ? cached(openMeteo({ url, key, timeoutMs })) : null
}

export const weatherRoutes: Routes = async (app, { db, environment }) => {
  const provider = chooseProvider(environment)

  app.get(
    '/weather',
    {
      onRequest: requireUser(db),
      schema: { querystring: querySchema, response: { 200: forecastSchema } },
    },
    async ({ query, log }) => {
      if (!provider) return emptyForecast(null, Date.now())
      const place = coarsePlace(query)
      const answer = query.at
        ? provider.hour(place, nearestHour(Date.parse(query.at)))
        : provider.week(place)
      return answer.catch((error: unknown) => {
        log.warn({ err: error }, 'the weather provider failed')
        throw new Refusal(503, 'weather_failed', 'The weather provider did not answer.')
      })
    },
  )
}
