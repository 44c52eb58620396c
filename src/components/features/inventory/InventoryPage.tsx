import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, NothingYet, Page, PageList, PartitionStatus } from '@/components/ui'
import { stockForListing } from '@/domain/inventory/stock'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { ItemRow } from './ItemRow'

export function InventoryPage(): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('inventoryItem')
  const items = stockForListing(partition.records)
  return (
    <Page
      title={t('more.inventory')}
      parent="/more"
      footer={
        <Button
          icon="plus"
          label={t('inventory.add')}
          onPress={() => router.push('/inventory/new')}
        />
      }
    >
      <PageList
        items={items}
        keyOf={({ id }) => id}
        renderItem={item => <ItemRow item={item} />}
        empty={
          <PartitionStatus partition={partition}>
            <NothingYet
              icon="package-variant-closed"
              title={t('inventory.none')}
              text={t('inventory.noneText')}
            />
          </PartitionStatus>
        }
      />
    </Page>
  )
}
