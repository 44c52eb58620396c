import { Fragment, type ReactElement } from 'react'
import { AppText, Card, Figure } from '@/components/ui'
import { totalsByCurrency, type SaleRecord } from '@/domain/sales/periods'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'

export function PeriodCard({
  title,
  sales,
}: {
  title: string
  sales: readonly SaleRecord[]
}): ReactElement {
  const { t } = useTranslation()
  const { money } = useFormats()
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="sheetTitle">
        {title}
      </AppText>
      {totalsByCurrency(sales).map(({ currency, revenue, cost, profit }) => (
        <Fragment key={currency}>
          <Figure name={t('sales.profit')} value={money(profit, currency)} />
          <AppText variant="caption">
            {t('sales.totals', {
              revenue: money(revenue, currency),
              cost: money(cost, currency),
            })}
          </AppText>
        </Fragment>
      ))}
    </Card>
  )
}
