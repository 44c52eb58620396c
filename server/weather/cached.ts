import { coordinatesKey, type Forecast } from '@/domain/weather/forecast'
import type { WeatherProvider } from './provider'

const FRESH_MS = 15 * 60_000
const MOST_ENTRIES = 5000

/** Callers who ask the same thing share one call. A failure is not kept. */
export function cached(provider: WeatherProvider): WeatherProvider {
  const entries = new Map<string, { until: number; answer: Promise<Forecast> }>()

  function once(key: string, ask: () => Promise<Forecast>): Promise<Forecast> {
    const now = Date.now()
    // All entries live equally long, so the map's order is the order in which they expire.
    for (const [oldest, { until }] of entries) {
      if (until > now && entries.size < MOST_ENTRIES) break
      entries.delete(oldest)
    }
    const known = entries.get(key)
    if (known) return known.answer
    const answer = ask()
    entries.set(key, { until: now + FRESH_MS, answer })
    answer.catch(() => entries.delete(key))
    return answer
  }

  return {
    week: coordinates => once(coordinatesKey(coordinates), () => provider.week(coordinates)),
    hour: (coordinates, hour) =>
      once(`${coordinatesKey(coordinates)}@${hour}`, () => provider.hour(coordinates, hour)),
  }
}
