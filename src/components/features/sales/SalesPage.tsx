import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button, NothingYet, Page, PageScroll, PartitionStatus } from '@/components/ui'
import { salesNewestFirst } from '@/domain/sales/periods'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { ProGate } from '../plans/ProGate'
import { SalesList } from './SalesList'

export function SalesPage(): ReactElement {
  const { t } = useTranslation()
  const { mayUsePro } = usePlanGate()
  const partition = useTypePartition('sale')
  const sales = salesNewestFirst(partition.records)
  return (
    <Page
      title={t('more.sales')}
      parent="/more"
      footer={
        <Button
          icon="plus"
          label={t('sales.add')}
          onPress={() => mayUsePro('sales') && router.push('/sales/new')}
        />
      }
    >
      <PartitionStatus partition={partition}>
        {sales.length > 0 ? (
          <ProGate feature="sales" hasRecords>
            <SalesList sales={sales} />
          </ProGate>
        ) : (
          <PageScroll>
            <ProGate feature="sales">
              <NothingYet icon="cash-multiple" title={t('sales.none')} text={t('sales.noneText')} />
            </ProGate>
          </PageScroll>
        )}
      </PartitionStatus>
    </Page>
  )
}
