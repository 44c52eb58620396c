import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditPurchasePage } from '@/components/features/medicines/EditPurchasePage'

export default function EditPurchase(): ReactElement {
  const { purchaseId } = useLocalSearchParams<{ purchaseId: string }>()
  return <EditPurchasePage purchaseId={purchaseId} />
}
