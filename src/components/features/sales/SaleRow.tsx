import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { LinkRow, Row } from '@/components/ui'
import type { SaleRecord } from '@/domain/sales/periods'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { SyncBadge } from '../sync/SyncBadge'

export function SaleRow({ record }: { record: SaleRecord }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { at, qty, unitPrice, cost, currency, customer, description } = record.data
  const money = (amount: number): string => formats.money(amount, currency)
  const spent = t('sales.costValue', { amount: money(cost) })
  const facts = [formats.day(at), customer, description, qty > 0 && cost > 0 && spent]
  return (
    <LinkRow
      title={qty > 0 ? `${formats.number(qty)} × ${money(unitPrice)}` : spent}
      detail={facts.filter(Boolean).join(' · ')}
      icon={qty > 0 ? 'cash-plus' : 'cash-minus'}
      onPress={() => router.push(`/sales/${record.id}`)}
    >
      <Row>
        <SyncBadge record={record} />
      </Row>
    </LinkRow>
  )
}
