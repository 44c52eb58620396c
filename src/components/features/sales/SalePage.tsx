import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { salesNewestFirst } from '@/domain/sales/periods'
import { useBatches } from '@/hooks/useBatches'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { deviceCurrency } from '@/services/device/region'
import { SaleForm } from './SaleForm'

export function SalePage({ saleId }: { saleId?: string }): ReactElement {
  const { t } = useTranslation()
  const partition = useTypePartition('sale')
  const { batches } = useBatches()
  const sales = salesNewestFirst(partition.records)
  const sale = sales.find(({ id }) => id === saleId)
  if (partition.status !== 'ready' || (saleId && !sale)) {
    return <MissingPage title={t(saleId ? 'sales.edit' : 'sales.add')} partition={partition} />
  }
  return (
    <SaleForm sale={sale} currency={sales[0]?.data.currency ?? deviceCurrency} batches={batches} />
  )
}
