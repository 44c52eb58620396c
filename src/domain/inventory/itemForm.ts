import type { z } from 'zod'
import { inventoryItemSchema, stockField, type InventoryItem } from '../records/supplies'
import { optionalNumber, requiredNumber } from '../typing/formFields'
import { readNumber } from '../typing/numbers'

export const itemFormSchema = inventoryItemSchema.extend({
  qty: requiredNumber(stockField),
  lowAt: optionalNumber(stockField),
})

/** 1.125 shows as "1.1250", which cannot be mistaken for thousands when it is saved again. */
function typedAmount(amount: number | null | undefined): string {
  if (amount == null) return ''
  const text = String(amount)
  const reading = readNumber(text)
  return 'doubt' in reading && reading.doubt === 'ambiguousNumber' ? `${text}0` : text
}

export function typedItem(item?: InventoryItem): z.input<typeof itemFormSchema> {
  return {
    name: item?.name ?? '',
    category: item?.category ?? '',
    qty: typedAmount(item?.qty),
    unit: item?.unit ?? '',
    lowAt: typedAmount(item?.lowAt),
  }
}
