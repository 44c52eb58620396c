import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditItemPage } from '@/components/features/inventory/EditItemPage'

export default function EditItem(): ReactElement {
  return <EditItemPage itemId={useLocalSearchParams<{ itemId: string }>().itemId} />
}
