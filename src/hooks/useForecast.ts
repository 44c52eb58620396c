import { useQuery } from '@tanstack/react-query'
import {
  forecastSchema,
  coordinatesKey,
  type Forecast,
  type Coordinates,
} from '@/domain/weather/forecast'
import { sampleWeek } from '@/domain/weather/sampleWeek'
import { fetchWeather } from '@/services/api/weather'
import { readJson, writeJson } from '@/services/storage/keyValue'
import { logged } from '@/services/diagnostics/errorLog'
import { useSession } from './useSession'

const REFRESH_MS = 15 * 60_000
const RETRY_MS = 30_000

interface ForecastView {
  forecast: Forecast | undefined
  /** "kept": the last forecast that this device got. "failed": there is not even that. */
  status: 'loading' | 'current' | 'kept' | 'failed'
  /** When this was last looked up, for telling which of the forecast's days are past. */
  now: number
}

export function useForecast(coordinates: Coordinates): ForecastView {
  const { logbook, http } = useSession()
  const key = `forecast@${coordinatesKey(coordinates)}`
  const live = useQuery({
    queryKey: [key],
    async queryFn() {
      if (logbook.readOnly) return sampleWeek(Date.now())
      const forecast = await fetchWeather(http, coordinates)
      // Only the offline copy is lost if this fails.
      writeJson(logbook.deviceOnly, key, forecast).catch(logged('storing a forecast'))
      return forecast
    },
    retry: false,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : REFRESH_MS),
  })
  const kept = useQuery({
    queryKey: [key, 'kept'],
    queryFn: async () =>
      forecastSchema.safeParse(await readJson(logbook.deviceOnly, key)).data ?? null,
    staleTime: 0,
  })
  const now = Math.max(live.dataUpdatedAt, live.errorUpdatedAt, kept.dataUpdatedAt)
  if (live.isSuccess) return { forecast: live.data, status: 'current', now }
  const forecast = live.data ?? kept.data ?? undefined
  if (forecast) return { forecast, status: 'kept', now }
  return { forecast, status: live.errorUpdatedAt && !kept.isPending ? 'failed' : 'loading', now }
}
