import { z } from 'zod'
import { HIVES_AT_ONCE_LIMIT, isNameTaken, numberedNames } from './hiveNames'
import { HIVE_NAME_LIMIT, hiveSchema, queenYearField } from './records/hive'
import { optionalNumber, problem, requiredNumber } from './typing/formFields'

const hiveFields = z.object({
  name: hiveSchema.shape.name,
  type: hiveSchema.shape.type,
  queenYear: optionalNumber(queenYearField),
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
