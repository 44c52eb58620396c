import { z } from 'zod'
import { isNameTaken } from '../hives/hiveNames'
import { apiarySchema, latitudeField, longitudeField, type Apiary } from '../records/apiary'
import { readCoordinate, splitCoordinates } from '../typing/coordinates'
import { optionalNumber, problem, typedNotes } from '../typing/formFields'

const fields = z.object({
  name: apiarySchema.shape.name,
  lat: optionalNumber(latitudeField, text => readCoordinate(text, 'lat')),
  lon: optionalNumber(longitudeField, text => readCoordinate(text, 'lon')),
  notes: typedNotes,
})

export type ApiaryTyped = z.input<typeof fields>
export type ApiaryValues = z.output<typeof fields>

/** Maps copy coordinates as "51.61, -1.33", which gets pasted into the first field. */
function withPairSplit<T extends Pick<ApiaryTyped, 'lat' | 'lon'>>(typed: T): T {
  return { ...typed, ...splitCoordinates(typed.lat) }
}

/** `taken` holds the other apiaries' names. */
export function apiaryFormSchema(taken: readonly string[]): z.ZodType<ApiaryValues, ApiaryTyped> {
  return z
    .custom<ApiaryTyped>()
    .transform(withPairSplit)
    .pipe(fields)
    .refine(({ name }) => !isNameTaken(name, taken), problem('apiaryNameTaken', 'name'))
    .refine(({ lat, lon }) => lat !== null || lon === null, problem('halfCoordinates', 'lat'))
    .refine(({ lat, lon }) => lon !== null || lat === null, problem('halfCoordinates', 'lon'))
}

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
  const typed = withPairSplit({ lat: typedLat, lon: typedLon })
  const lat = fields.shape.lat.safeParse(typed.lat).data
  const lon = fields.shape.lon.safeParse(typed.lon).data
  return lat == null || lon == null ? null : { lat, lon }
}
