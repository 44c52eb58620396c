import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingPage } from '@/components/ui'
import { soleHoneyType, type NumberedBatch } from '@/domain/harvests/batches'
import { saysHoney, typedLabel } from '@/domain/labels/labelForm'
import { liveOfType } from '@/domain/records/record'
import { useBatchContents } from '@/hooks/useBatches'
import { useSettings } from '@/hooks/useSettings'
import { useTypePartition } from '@/hooks/usePartition'
import { inUnitedStates } from '@/services/device/region'
import { LabelForm } from './LabelForm'

export function LabelStudioPage({ batch }: { batch: NumberedBatch }): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const partition = useTypePartition('label')
  const { contents, ...reading } = useBatchContents(batch.record)
  // Kept, because a sync that adds a hive to the batch must not take the form away meanwhile.
  const [type, setType] = useState<string | null>(null)
  if (type === null && contents) setType(soleHoneyType(contents.harvests) ?? '')
  if (partition.status !== 'ready' || type === null) {
    return <MissingPage title={t('label.studio')} partition={type === null ? reading : partition} />
  }

  const labels = liveOfType(partition.records, 'label').sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  )
  const stored = labels.find(({ id }) => id === batch.record.id)
  const honey = t('label.honey')
  const productName = !type
    ? honey
    : saysHoney(type, honey)
      ? type
      : t('label.honeyOfType', { type })
  const start = typedLabel({
    own: stored?.data,
    last: labels[0]?.data,
    settings,
    productName,
    inUnitedStates,
  })
  return <LabelForm batch={batch} stored={stored} start={start} />
}
