import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, LinkRow, Pill, Row } from '@/components/ui'
import { isLow, type InventoryRecord } from '@/domain/inventory/stock'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { SyncBadge } from '../sync/SyncBadge'

export function ItemRow({ item }: { item: InventoryRecord }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { name, category, qty, unit } = item.data
  return (
    <LinkRow title={name} detail={category} onPress={() => router.push(`/inventory/${item.id}`)}>
      <Row>
        <AppText>{`${formats.number(qty, 3)} ${unit}`.trim()}</AppText>
        {isLow(item.data) && (
          <Pill tone="warning" icon="alert-outline" label={t('inventory.low')} />
        )}
        <SyncBadge record={item} />
      </Row>
    </LinkRow>
  )
}
