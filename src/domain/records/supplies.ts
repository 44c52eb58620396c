import { z } from 'zod'
import { nameField } from './fields'

export const inventoryItemSchema = z.object({
  name: nameField(80),
  category: z.string().trim().max(40),
  qty: z.number().min(0).max(1_000_000),
  unit: z.string().trim().max(20),
  lowAt: z.number().min(0).max(1_000_000).nullish(),
})

export const supplySchemas = { inventoryItem: inventoryItemSchema }
