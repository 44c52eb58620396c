import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AbsentPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useTypeShelf } from '@/hooks/useShelf'
import { ItemFormPage } from './ItemFormPage'

export function EditItemPage({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('inventoryItem')
  const item = liveOfType(shelf.records, 'inventoryItem').find(({ id }) => id === itemId)
  return item ? (
    <ItemFormPage item={item} />
  ) : (
    <AbsentPage title={t('inventory.edit')} shelf={shelf} />
  )
}
