import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { PurchaseFormPage } from './PurchaseFormPage'

export function EditPurchasePage({ purchaseId }: { purchaseId: string }): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('medicinePurchase')
  const record = liveOfType(partition.records, 'medicinePurchase').find(
    ({ id }) => id === purchaseId,
  )
  if (!record) return <MissingPage title={t('medicines.edit')} partition={partition} />
  return <PurchaseFormPage record={record} />
}
