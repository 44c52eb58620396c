import { z } from 'zod'
import { emptyForecast, type Forecast, type Reading } from '@/domain/weather/forecast'
import { skyOf } from '@/domain/weather/sky'

export const OPEN_METEO = 'Open-Meteo'

const value = z.number().nullish()
const series = z.array(z.number().nullable()).default([])

const valuesSchema = z.object({
  temperature_2m: value,
  relative_humidity_2m: value,
  wind_speed_10m: value,
  weather_code: value,
})

const dailySchema = z.object({
  time: z.array(z.iso.date()),
  temperature_2m_max: series,
  precipitation_probability_max: series,
  wind_speed_10m_max: series,
})

const weekSchema = z.object({
  utc_offset_seconds: z.number(),
  current: valuesSchema.extend({ time: z.iso.datetime({ local: true }) }),
  daily: dailySchema,
})

const hoursSchema = z.object({
  hourly: z.object({
    time: z.array(z.number()),
    temperature_2m: series,
    relative_humidity_2m: series,
    wind_speed_10m: series,
    weather_code: series,
  }),
})

export const HOURLY_VARIABLES = Object.keys(valuesSchema.shape).join()
export const DAILY_VARIABLES = Object.keys(dailySchema.omit({ time: true }).shape).join()

function toReading(values: z.infer<typeof valuesSchema>, time: number): Reading | null {
  const { temperature_2m: tempC, relative_humidity_2m: humidity } = values
  const { wind_speed_10m: windKph, weather_code: code } = values
  if (tempC == null || humidity == null || windKph == null || code == null) return null
  const observedAt = new Date(time).toISOString()
  return { tempC, humidity, windKph, code, summary: skyOf(code), source: OPEN_METEO, observedAt }
}

export function readWeek(reply: unknown, now: number): Forecast {
  const { utc_offset_seconds: utcOffsetSeconds, current, daily } = weekSchema.parse(reply)
  const days = daily.time.map((date, index) => ({
    date,
    tempC: daily.temperature_2m_max[index] ?? null,
    precipitationChance: daily.precipitation_probability_max[index] ?? null,
    windKph: daily.wind_speed_10m_max[index] ?? null,
  }))
  return {
    ...emptyForecast(OPEN_METEO, now),
    // The provider's times are local and carry no offset.
    weather: toReading(current, Date.parse(`${current.time}Z`) - utcOffsetSeconds * 1000),
    days: days.some(({ tempC }) => tempC !== null) ? days : [],
    utcOffsetSeconds,
  }
}

export function readHour(reply: unknown, hour: number, now: number): Forecast {
  const { time, ...variables } = hoursSchema.parse(reply).hourly
  const index = time.indexOf(hour / 1000)
  const values = Object.entries(variables).map(([name, list]) => [name, list[index]] as const)
  return { ...emptyForecast(OPEN_METEO, now), weather: toReading(Object.fromEntries(values), hour) }
}
