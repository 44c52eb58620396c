import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { LinkRow, Pill, Row } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { SyncBadge } from '../sync/SyncBadge'

export function PurchaseRow({ record }: { record: RecordOf<'medicinePurchase'> }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { product, at, quantity, batchOfProduct, supplierName, disposal } = record.data
  return (
    <LinkRow
      title={product}
      detail={[formats.day(at), quantity, batchOfProduct, supplierName].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/medicines/${record.id}`)}
    >
      <Row>
        {disposal && (
          <Pill
            tone="neutral"
            label={t('medicines.disposedOn', { day: formats.day(disposal.at) })}
          />
        )}
        <SyncBadge record={record} />
      </Row>
    </LinkRow>
  )
}
