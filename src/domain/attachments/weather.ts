import type { Inspection } from '../records/inspection'
import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { HOUR_MS } from '../weather/forecast'

type InspectionRecord = RecordOf<'inspection'>
type WeatherRecord = RecordOf<'weather'>

/**
 * Weather comes by the hour and the apiary. It no longer fits after its inspection is back-dated,
 * or a move is corrected. Without `apiaryId`, only the time is checked.
 */
function fits(
  weather: WeatherRecord | undefined,
  { data }: InspectionRecord,
  apiaryId?: string,
): boolean {
  if (!weather || weather.deletedAt) return false
  const takenIn = weather.data.apiaryId ?? data.apiaryId
  if (apiaryId && takenIn && takenIn !== apiaryId) return false
  return Math.abs(Date.parse(weather.data.observedAt) - Date.parse(data.at)) <= HOUR_MS / 2
}

/** `apiaryId` is where the hive stood at the inspection. */
export function weatherOf(
  inspection: InspectionRecord,
  history: readonly AnyRecord[],
  apiaryId: string,
): WeatherRecord | undefined {
  const weather = allOfType(history, 'weather').find(({ id }) => id === inspection.id)
  return fits(weather, inspection, apiaryId) ? weather : undefined
}

export interface WeatherGap {
  inspectionId: string
  time: number
  apiaryId: string | undefined
  /** The record that new weather must replace. */
  outdated: WeatherRecord | undefined
}

export function weatherGaps(
  history: readonly AnyRecord[],
  placeOf?: (inspection: Inspection) => string,
): WeatherGap[] {
  const weathers = new Map(allOfType(history, 'weather').map(record => [record.id, record]))
  return liveOfType(history, 'inspection').flatMap(inspection => {
    const { id, data } = inspection
    const [outdated, apiaryId] = [weathers.get(id), placeOf?.(data)]
    if (data.imported || fits(outdated, inspection, apiaryId)) return []
    return { inspectionId: id, time: Date.parse(data.at), apiaryId, outdated }
  })
}
