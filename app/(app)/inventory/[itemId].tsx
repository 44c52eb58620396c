import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ItemFormPage } from '@/components/features/inventory/ItemFormPage'
import { MissingPage, ShelfStatus } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useTypeShelf } from '@/hooks/useShelf'

export default function EditItem(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  const shelf = useTypeShelf('inventoryItem')
  const item = liveOfType(shelf.records, 'inventoryItem').find(({ id }) => id === itemId)
  return (
    <ShelfStatus shelf={shelf}>{item ? <ItemFormPage item={item} /> : <MissingPage />}</ShelfStatus>
  )
}
