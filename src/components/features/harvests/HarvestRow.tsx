import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkRow, Pill, Row } from '@/components/ui'
import { warningsOf } from '@/domain/harvests/warnings'
import { liveOfType, type RecordOf } from '@/domain/records/record'
import { useBatchTitle } from '@/hooks/useBatchNames'
import { useFormats } from '@/hooks/useFormats'
import { useHiveHistory, useTypePartition } from '@/hooks/usePartition'
import { usePlace } from '@/hooks/usePlace'
import { SyncBadge } from '../sync/SyncBadge'

interface HarvestRowProps {
  record: RecordOf<'harvest'>
  /** Shown in place of the batch's number, in a list that is one batch's. */
  hiveName?: string
}

export function HarvestRow({ record, hiveName }: HarvestRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const titleOf = useBatchTitle()
  const { hiveId, at, weightKg, sharedAmong, honeyType, moisturePct, batchId } = record.data
  const place = usePlace(record.data)
  const numbers = useTypePartition('batchNumber')
  const issued = liveOfType(numbers.records, 'batchNumber').find(({ id }) => id === batchId)
  const warned = warningsOf(record, useHiveHistory(hiveId).records).length > 0
  const facts = [
    hiveName ?? (numbers.status === 'ready' && titleOf(issued?.data.number)),
    hiveName && place.name,
    formats.day(at),
    sharedAmong && t('harvest.share', { total: sharedAmong }),
    honeyType,
    moisturePct != null && t('harvest.moistureValue', { value: formats.number(moisturePct) }),
  ]
  return (
    <LinkRow
      title={t('harvest.row', { weight: formats.measure('weight', weightKg) })}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push(`/hive/${hiveId}/harvest/${record.id}`)}
    >
      <Row>
        {warned && <Pill tone="warning" icon="alert-outline" label={t('batch.warned')} />}
        <SyncBadge record={record} />
      </Row>
    </LinkRow>
  )
}
