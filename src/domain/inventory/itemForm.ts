import type { z } from 'zod'
import { inventoryItemSchema, stockField, type InventoryItem } from '../records/supplies'
import { optionalNumber, requiredNumber } from '../typing/formFields'
import { typedNumber } from '../typing/numbers'

export const itemFormSchema = inventoryItemSchema.extend({
  qty: requiredNumber(stockField),
  lowAt: optionalNumber(stockField),
})

export function typedItem(item?: InventoryItem): z.input<typeof itemFormSchema> {
  return {
    name: item?.name ?? '',
    category: item?.category ?? '',
    qty: typedNumber(item?.qty),
    unit: item?.unit ?? '',
    lowAt: typedNumber(item?.lowAt),
  }
}
