import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { LinkRow, Pill, Row } from '@/components/ui'
import { warningsOf } from '@/domain/harvests/warnings'
import { liveOfType, type RecordOf } from '@/domain/records/record'
import { useBatchTitle } from '@/hooks/useBatchNames'
import { useFormats } from '@/hooks/useFormats'
import { useHiveHistory, useTypePartition } from '@/hooks/usePartition'
import { usePlace } from '@/hooks/usePlace'
import { useTranslation } from '@/hooks/useTranslation'
import { listed } from '@/lib/timelineText'
import { TimelineLine } from '../hives/TimelineLine'
import { SyncBadge } from '../sync/SyncBadge'

interface HarvestRowProps {
  record: RecordOf<'harvest'>
  /** For a batch's list. Without it, this is a line of its hive's timeline. */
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
    hiveName && formats.day(at),
    sharedAmong && t('harvest.share', { total: sharedAmong }),
    honeyType,
    moisturePct != null && t('harvest.moistureValue', { value: formats.number(moisturePct) }),
  ]
  const title = t('harvest.row', { weight: formats.measure('weight', weightKg) })
  const open = (): void => router.push(`/hive/${hiveId}/harvest/${record.id}`)
  const warning = warned && <Pill tone="warning" icon="alert-outline" label={t('batch.warned')} />
  return hiveName ? (
    <LinkRow title={title} detail={listed(facts)} onPress={open}>
      <Row>
        {warning}
        <SyncBadge record={record} />
      </Row>
    </LinkRow>
  ) : (
    <TimelineLine record={record} day={at} head={title} details={listed(facts)} onPress={open}>
      {warning && <Row>{warning}</Row>}
    </TimelineLine>
  )
}
