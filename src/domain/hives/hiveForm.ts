import { z } from 'zod'
import { HIVES_AT_ONCE_LIMIT, isNameTaken, numberedNames } from './hiveNames'
import { momentFields, readMoment } from '../inspection/visitFields'
import { idField } from '../records/fields'
import { HIVE_NAME_LIMIT, hiveSchema, type Hive } from '../records/hive'
import { problem, requiredNumber } from '../typing/formFields'
import { typedQueenYear } from '../typing/queenYear'
import { activeHives, type HiveIndex } from './hiveIndex'

const hiveFields = z.object({
  name: hiveSchema.shape.name,
  type: hiveSchema.shape.type,
  queenYear: typedQueenYear,
  count: requiredNumber(z.number().int().min(1).max(HIVES_AT_ONCE_LIMIT)),
})

export type NewHivesTyped = z.input<typeof hiveFields>
export type NewHives = z.output<typeof hiveFields> & { names: string[] }

/** `taken` holds the names already in the apiary: two hives of one name get each other's logs. */
export function newHivesSchema(taken: readonly string[]): z.ZodType<NewHives, NewHivesTyped> {
  return hiveFields
    .transform(values => ({
      ...values,
      names: values.count > 1 ? numberedNames(values.name, values.count, taken) : [values.name],
    }))
    .refine(
      ({ name, count }) => count > 1 || !isNameTaken(name, taken),
      problem('nameTaken', 'name'),
    )
    .refine(
      ({ names }) => names.every(name => name.length <= HIVE_NAME_LIMIT),
      problem('noRoomForNumber', 'name'),
    )
}

const editFields = hiveFields
  .omit({ count: true })
  .extend(hiveSchema.pick({ apiaryId: true, status: true }).shape)

export type HiveTyped = z.input<typeof editFields>
export type HiveValues = z.output<typeof editFields>

export function typedHive({ name, type, queenYear, apiaryId, status }: Hive): HiveTyped {
  return { name, type, queenYear: String(queenYear ?? ''), apiaryId, status }
}

/** Whether the hive, so changed, would share its name with another active one in its apiary. */
export function wouldClash(
  hiveIndex: HiveIndex,
  hiveId: string,
  { name, apiaryId, status }: Pick<Hive, 'name' | 'apiaryId' | 'status'>,
): boolean {
  const others = activeHives(hiveIndex, apiaryId).filter(({ id }) => id !== hiveId)
  return (
    status === 'active' &&
    isNameTaken(
      name,
      others.map(({ data }) => data.name),
    )
  )
}

export function hiveEditSchema(
  hiveIndex: HiveIndex,
  hiveId: string,
): z.ZodType<HiveValues, HiveTyped> {
  return editFields
    .refine(
      ({ apiaryId }) => hiveIndex.hivesByApiary.has(apiaryId),
      problem('required', 'apiaryId'),
    )
    .refine(values => !wouldClash(hiveIndex, hiveId, values), problem('nameTaken', 'name'))
}

const moveFields = momentFields.extend({
  hiveIds: z.array(idField).min(1),
  apiaryId: z.string().min(1),
})

export type HivesMove = z.output<typeof moveFields> & { at: string }

/** `now` is when the form was opened. */
export function moveFormSchema(now: string): z.ZodType<HivesMove, z.input<typeof moveFields>> {
  return moveFields.transform((move, check) => ({ ...move, at: readMoment(move, now, check) }))
}
