import { sortByName } from '../lists/naturalOrder'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { InventoryItem } from '../records/supplies'

export type InventoryRecord = RecordOf<'inventoryItem'>

export function isLow({ qty, lowAt }: InventoryItem): boolean {
  return lowAt != null && qty <= lowAt
}

/** What is running low comes first. Otherwise in name order. */
export function stockForListing(records: readonly AnyRecord[]): InventoryRecord[] {
  const items = sortByName(liveOfType(records, 'inventoryItem'))
  return [...items.filter(({ data }) => isLow(data)), ...items.filter(({ data }) => !isLow(data))]
}
