import { z } from 'zod'
import { idField, instantField, nameField } from './fields'

export const HIVE_NAME_LIMIT = 40

export const queenYearField = z.number().int().min(1990).max(2100)

export const hiveSchema = z.object({
  apiaryId: idField,
  name: nameField(HIVE_NAME_LIMIT),
  qrCode: z.string().min(1).max(100),
  type: z.string().trim().max(40),
  queenYear: queenYearField.nullish(),
  status: z.enum(['active', 'archived', 'dead']),
  createdAt: instantField.nullish(),
  /** Its last move under the first release. Moves are now actions: see `work/place.ts`. */
  movedAt: instantField.nullish(),
})

export type Hive = z.infer<typeof hiveSchema>
