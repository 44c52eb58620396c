import { z } from 'zod'
import { idField } from './fields'

/** The photo file itself is a file named after the record's id. */
export const photoSchema = z.object({
  hiveId: idField,
  /** It belongs to an inspection, or to an action such as a note. */
  inspectionId: idField.nullish(),
  actionId: idField.nullish(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
})
