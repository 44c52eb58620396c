import { allOfType, liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { HOUR_MS } from '../weather/forecast'

type InspectionRecord = RecordOf<'inspection'>
type WeatherRecord = RecordOf<'weather'>

/** Weather comes by the hour. After an inspection is back-dated, its old weather no longer fits. */
function fits(weather: WeatherRecord | undefined, { data }: InspectionRecord): boolean {
  if (!weather || weather.deletedAt) return false
  return Math.abs(Date.parse(weather.data.observedAt) - Date.parse(data.at)) <= HOUR_MS / 2
}

export function weatherOf(
  inspection: InspectionRecord,
  history: readonly AnyRecord[],
): WeatherRecord | undefined {
  const weather = allOfType(history, 'weather').find(({ id }) => id === inspection.id)
  return fits(weather, inspection) ? weather : undefined
}

export interface WeatherGap {
  inspectionId: string
  time: number
  /** The record that new weather must replace. */
  outdated: WeatherRecord | undefined
}

export function weatherGaps(history: readonly AnyRecord[]): WeatherGap[] {
  const weathers = new Map(allOfType(history, 'weather').map(record => [record.id, record]))
  return liveOfType(history, 'inspection')
    .filter(inspection => !fits(weathers.get(inspection.id), inspection))
    .map(({ id, data }) => ({
      inspectionId: id,
      time: Date.parse(data.at),
      outdated: weathers.get(id),
    }))
}
