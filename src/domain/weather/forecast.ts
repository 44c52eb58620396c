import { z } from 'zod'
import type { Apiary } from '../records/apiary'
import { weatherSchema } from '../records/attachments'
import { dayField, instantField } from '../records/fields'

export const HOUR_MS = 3_600_000
/** How far back a provider can say what the weather was. */
export const WEATHER_REACH_MS = 92 * 24 * HOUR_MS
export const SAMPLE_SOURCE = 'sample'

export interface Coordinates {
  lat: number
  lon: number
}

const readingSchema = weatherSchema.omit({ hiveId: true }).extend({ summary: z.string() })

/** Daily maxima. Null where the provider gave none. */
const forecastDaySchema = z.object({
  date: dayField,
  tempC: z.number().nullable(),
  precipitationChance: z.number().nullable(),
  windKph: z.number().nullable(),
})

/** The reply to `GET /weather`. With `at`, `weather` is of that hour and there are no `days`. */
export const forecastSchema = z.object({
  weather: readingSchema.nullable(),
  days: z.array(forecastDaySchema),
  /** Null when the server has no provider. */
  source: z.string().nullable(),
  /** The zone in which `days` are dated. */
  utcOffsetSeconds: z.number(),
  fetchedAt: instantField,
})

export type Reading = z.infer<typeof readingSchema>
export type ForecastDay = z.infer<typeof forecastDaySchema>
export type Forecast = z.infer<typeof forecastSchema>

export function emptyForecast(source: string | null, now: number): Forecast {
  const fetchedAt = new Date(now).toISOString()
  return { weather: null, days: [], source, utcOffsetSeconds: 0, fetchedAt }
}

/** To about a kilometre: enough for weather, and no provider learns where the hives stand. */
export function coarseCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 }
}

export function coordinatesOf({ lat, lon }: Pick<Apiary, 'lat' | 'lon'>): Coordinates | null {
  return lat == null || lon == null ? null : coarseCoordinates({ lat, lon })
}

export function coordinatesKey({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`
}

export function nearestHour(time: number): number {
  return Math.round(time / HOUR_MS) * HOUR_MS
}
