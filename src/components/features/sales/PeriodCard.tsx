import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Card, Figure } from '@/components/ui'
import { formatMoney } from '@/domain/sales/money'
import { totalsByCurrency, type SaleRecord } from '@/domain/sales/periods'
import { useFormats } from '@/hooks/useFormats'

export function PeriodCard({
  title,
  sales,
}: {
  title: string
  sales: readonly SaleRecord[]
}): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormats()
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="sheetTitle">
        {title}
      </AppText>
      {totalsByCurrency(sales).map(({ currency, revenue, cost, profit }) => (
        <Fragment key={currency}>
          <Figure name={t('sales.profit')} value={formatMoney(profit, currency, locale)} />
          <AppText variant="caption">
            {t('sales.totals', {
              revenue: formatMoney(revenue, currency, locale),
              cost: formatMoney(cost, currency, locale),
            })}
          </AppText>
        </Fragment>
      ))}
    </Card>
  )
}
