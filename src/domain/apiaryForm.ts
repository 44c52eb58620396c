import { z } from 'zod'
import { apiarySchema, latitudeField, longitudeField, type Apiary } from './records/apiary'
import { readCoordinate } from './typing/coordinates'
import { optionalNumber, problem, typedNotes } from './typing/formFields'

export const apiaryFormSchema = z
  .object({
    name: apiarySchema.shape.name,
    lat: optionalNumber(latitudeField, text => readCoordinate(text, 'lat')),
    lon: optionalNumber(longitudeField, text => readCoordinate(text, 'lon')),
    notes: typedNotes,
  })
  .refine(({ lat, lon }) => lat !== null || lon === null, problem('halfCoordinates', 'lat'))
  .refine(({ lat, lon }) => lon !== null || lat === null, problem('halfCoordinates', 'lon'))

export type ApiaryTyped = z.input<typeof apiaryFormSchema>
export type ApiaryValues = z.output<typeof apiaryFormSchema>

/** What the form starts with. Coordinates keep every digit, so saving again changes nothing. */
export function typedApiary(apiary?: Apiary): ApiaryTyped {
  return {
    name: apiary?.name ?? '',
    lat: String(apiary?.lat ?? ''),
    lon: String(apiary?.lon ?? ''),
    notes: apiary?.notes ?? '',
  }
}

export interface Position {
  lat: number
  lon: number
}

/** Where the coordinate fields point; null while either is blank or wrong. */
export function typedPosition(typedLat: string, typedLon: string): Position | null {
  const lat = apiaryFormSchema.shape.lat.safeParse(typedLat).data
  const lon = apiaryFormSchema.shape.lon.safeParse(typedLon).data
  return lat == null || lon == null ? null : { lat, lon }
}
