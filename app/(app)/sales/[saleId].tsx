import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { SalePage } from '@/components/features/sales/SalePage'

export default function EditSale(): ReactElement {
  return <SalePage saleId={useLocalSearchParams<{ saleId: string }>().saleId} />
}
