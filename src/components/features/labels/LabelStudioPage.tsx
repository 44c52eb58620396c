import { useDeferredValue, useState, type ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { soleHoneyType, type NumberedBatch } from '@/domain/harvests/batches'
import { keeperFacts, productNameOf, withoutCopiedName } from '@/domain/labels/facts'
import { typedLabel } from '@/domain/labels/labelForm'
import { liveOfType } from '@/domain/records/record'
import { useBatchContents } from '@/hooks/useBatches'
import { useSettings } from '@/hooks/useSettings'
import { useTypePartition } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { inUnitedStates } from '@/services/device/region'
import { LabelForm } from './LabelForm'

export function LabelStudioPage({ batch }: { batch: NumberedBatch }): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const partition = useTypePartition('label')
  const { contents, ...reading } = useBatchContents(batch.record)
  // Kept, because a sync that adds a hive to the batch must not take the form away meanwhile.
  const [held, setHeld] = useState(contents)
  if (!held && contents) setHeld(contents)
  const harvests = (contents ?? held)?.harvests
  // A deferred drawing is done in slices, and this form is long.
  const mayDraw = useDeferredValue(partition.status === 'ready' && !!harvests, false)
  if (partition.status !== 'ready' || !harvests) {
    return <MissingPage title={t('label.studio')} partition={harvests ? partition : reading} />
  }
  if (!mayDraw) {
    return <MissingPage title={t('label.studio')} partition={{ ...reading, status: 'loading' }} />
  }

  const labels = liveOfType(partition.records, 'label').sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  )
  const stored = labels.find(({ id }) => id === batch.record.id)
  const words = {
    honey: t('label.honey'),
    honeyOfType: (type: string) => t('label.honeyOfType', { type }),
  }
  const productName = productNameOf(soleHoneyType(harvests) ?? '', words)
  const facts = { productName, ...keeperFacts(settings) }
  const own = stored && withoutCopiedName(stored.data, batch.record.data.honeyType, words)
  return (
    <LabelForm
      batch={batch}
      stored={stored}
      start={typedLabel({ own, last: labels[0]?.data, facts, inUnitedStates })}
      facts={facts}
      lastHarvestOn={harvests
        .map(({ data }) => data.at)
        .sort()
        .at(-1)}
    />
  )
}
