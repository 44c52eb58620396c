import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Page, PageList, ShelfStatus } from '@/components/ui'
import { purchasesNewestFirst } from '@/domain/treatments/purchaseForm'
import { useTypeShelf } from '@/hooks/useShelf'
import { PurchaseRow } from './PurchaseRow'

export function MedicinesPage(): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('medicinePurchase')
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
        items={purchasesNewestFirst(shelf.records)}
        keyOf={({ id }) => id}
        renderItem={record => <PurchaseRow record={record} />}
        empty={
          <ShelfStatus shelf={shelf}>
            <EmptyState icon="pill" title={t('medicines.none')} text={t('medicines.noneText')} />
          </ShelfStatus>
        }
      />
    </Page>
  )
}
