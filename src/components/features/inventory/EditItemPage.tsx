import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { ItemFormPage } from './ItemFormPage'

export function EditItemPage({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('inventoryItem')
  const item = liveOfType(partition.records, 'inventoryItem').find(({ id }) => id === itemId)
  return item ? (
    <ItemFormPage item={item} />
  ) : (
    <MissingPage title={t('inventory.edit')} partition={partition} />
  )
}
