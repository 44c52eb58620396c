import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AbsentPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useTypeShelf } from '@/hooks/useShelf'
import { PurchaseFormPage } from './PurchaseFormPage'

export function EditPurchasePage({ purchaseId }: { purchaseId: string }): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('medicinePurchase')
  const record = liveOfType(shelf.records, 'medicinePurchase').find(({ id }) => id === purchaseId)
  if (!record) return <AbsentPage title={t('medicines.edit')} shelf={shelf} />
  return <PurchaseFormPage record={record} />
}
