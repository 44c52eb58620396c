import { z } from 'zod'
import { latitudeField, longitudeField } from '@/domain/records/apiary'
import { instantField } from '@/domain/records/fields'
import {
  coarseCoordinates,
  emptyForecast,
  forecastSchema,
  nearestHour,
} from '@/domain/weather/forecast'
import { requireUser } from '../auth/tokens'
import type { Routes } from '../context'
import { HttpError } from '../errors'
import { chooseProvider } from './chooseProvider'

// Coercion alone would read a blank as 0, which is a real place.
const degrees = z.string().trim().min(1).transform(Number)

const querySchema = z.object({
  lat: degrees.pipe(latitudeField),
  lon: degrees.pipe(longitudeField),
  at: instantField.optional(),
})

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
      const coordinates = coarseCoordinates(query)
      const answer = query.at
        ? provider.hour(coordinates, nearestHour(Date.parse(query.at)))
        : provider.week(coordinates)
      return answer.catch((error: unknown) => {
        log.warn({ err: error }, 'the weather provider failed')
        throw new HttpError(503, 'weather_failed', 'The weather provider did not answer.')
      })
    },
  )
}
