import { useState, type ReactElement } from 'react'
import { Choice, PageList } from '@/components/ui'
import { byPeriod, type Period, type SaleRecord } from '@/domain/sales/periods'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { PeriodCard } from './PeriodCard'
import { SaleRow } from './SaleRow'

/** One year's profit, then each month's above its entries. `sales` are newest first. */
export function SalesList({ sales }: { sales: readonly SaleRecord[] }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const [chosen, setChosen] = useState('')
  const years = byPeriod(sales, 'year')
  const year = years.find(({ key }) => key === chosen) ?? years[0]
  const months = byPeriod(year?.sales ?? [], 'month')
  return (
    <PageList<Period | SaleRecord>
      items={months.flatMap(month => [month, ...month.sales])}
      keyOf={item => ('sales' in item ? item.key : item.id)}
      renderItem={item =>
        'sales' in item ? (
          <PeriodCard title={formats.month(item.key)} sales={item.sales} />
        ) : (
          <SaleRow record={item} />
        )
      }
      header={
        <>
          {years.length > 1 && (
            <Choice
              label={t('sales.year')}
              value={year?.key}
              onChange={setChosen}
              options={years.map(({ key }) => ({ value: key, label: key }))}
            />
          )}
          {year && <PeriodCard title={year.key} sales={year.sales} />}
        </>
      }
    />
  )
}
