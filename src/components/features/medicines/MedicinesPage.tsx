import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, NothingYet, Page, PageList, PartitionStatus } from '@/components/ui'
import { purchasesNewestFirst } from '@/domain/treatments/purchaseForm'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { PurchaseRow } from './PurchaseRow'

export function MedicinesPage(): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('medicinePurchase')
  return (
    <Page
      title={t('more.medicines')}
      parent="/more"
      footer={
        <Button
          icon="plus"
          label={t('medicines.add')}
          onPress={() => router.push('/medicines/new')}
        />
      }
    >
      <PageList
        items={purchasesNewestFirst(partition.records)}
        keyOf={({ id }) => id}
        renderItem={record => <PurchaseRow record={record} />}
        empty={
          <PartitionStatus partition={partition}>
            <NothingYet icon="pill" title={t('medicines.none')} text={t('medicines.noneText')} />
          </PartitionStatus>
        }
      />
    </Page>
  )
}
