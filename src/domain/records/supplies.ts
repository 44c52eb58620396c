import { z } from 'zod'
import { idField, instantField, nameField } from './fields'

export const stockField = z.number().min(0).max(1_000_000)
export const taskLabelField = nameField(120)

export const inventoryItemSchema = z.object({
  name: nameField(80),
  category: z.string().trim().max(40),
  qty: stockField,
  unit: z.string().trim().max(20),
  lowAt: stockField.nullish(),
})

/**
 * One task of one apiary. It is reused every winter, so the keeper's wording carries over and the
 * checklists do not grow with the years. `done` holds for `season` alone.
 */
const checklistItemSchema = z.object({
  apiaryId: idField,
  /** Null for a standard task that is not reworded: it then follows the keeper's language. */
  label: taskLabelField.nullish(),
  done: z.boolean(),
  season: z.number().int(),
  /** Only on the keeper's own tasks, which it orders. */
  addedAt: instantField.nullish(),
})

export const supplySchemas = {
  inventoryItem: inventoryItemSchema,
  checklistItem: checklistItemSchema,
}

export type InventoryItem = z.infer<typeof inventoryItemSchema>
