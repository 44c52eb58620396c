import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Page, PageList, RoundButton, ShelfStatus } from '@/components/ui'
import { stockForListing } from '@/domain/inventory/stock'
import { useTypeShelf } from '@/hooks/useShelf'
import { ItemRow } from './ItemRow'

const add = (): void => router.push('/inventory/new')

export function InventoryPage(): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('inventoryItem')
  const items = stockForListing(shelf.records)
  return (
    <Page
      title={t('more.inventory')}
      parent="/more"
      action={
        items.length > 0 && <RoundButton icon="plus" label={t('inventory.add')} onPress={add} />
      }
    >
      <PageList
        items={items}
        keyOf={({ id }) => id}
        renderItem={item => <ItemRow item={item} />}
        empty={
          <ShelfStatus shelf={shelf}>
            <EmptyState
              icon="package-variant-closed"
              title={t('inventory.none')}
              text={t('inventory.noneText')}
            >
              <Button icon="plus" label={t('inventory.add')} onPress={add} />
            </EmptyState>
          </ShelfStatus>
        }
      />
    </Page>
  )
}
