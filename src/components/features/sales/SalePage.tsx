import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AbsentPage } from '@/components/ui'
import { salesNewestFirst } from '@/domain/sales/periods'
import { useBatches } from '@/hooks/useBatches'
import { useTypeShelf } from '@/hooks/useShelf'
import { deviceCurrency } from '@/services/device/region'
import { SaleForm } from './SaleForm'

export function SalePage({ saleId }: { saleId?: string }): ReactElement {
  const { t } = useTranslation()
  const shelf = useTypeShelf('sale')
  const { batches } = useBatches()
  const sales = salesNewestFirst(shelf.records)
  const sale = sales.find(({ id }) => id === saleId)
  if (shelf.status !== 'ready' || (saleId && !sale)) {
    return <AbsentPage title={t(saleId ? 'sales.edit' : 'sales.add')} shelf={shelf} />
  }
  return (
    <SaleForm sale={sale} currency={sales[0]?.data.currency ?? deviceCurrency} batches={batches} />
  )
}
