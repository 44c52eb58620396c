import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useBatches } from '@/hooks/useBatches'
import { usePartitions } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { hivePartition } from '@/services/logbook/partitionNames'
import { HarvestForm, type HarvestedHives } from './HarvestForm'

interface HarvestPageProps {
  hives: HarvestedHives
  harvestId?: string
  /** The batch that a new harvest joins. */
  batchId?: string
}

/** There is no form until the hives' history is read, so the withdrawal check cannot miss it. */
export function HarvestPage({ hives, harvestId, batchId }: HarvestPageProps): ReactElement {
  const { t } = useTranslation()
  const histories = usePartitions(hives.map(({ id }) => hivePartition(id)))
  const batches = useBatches()
  const records = histories.contents.flat()
  const harvests = liveOfType(records, 'harvest')
  const harvest = harvests.find(({ id }) => id === harvestId)
  const unread = [histories, batches].find(({ status }) => status !== 'ready')
  if (unread || (harvestId && !harvest)) {
    const title = t(harvestId ? 'harvest.edit' : 'harvest.add')
    return <MissingPage title={title} partition={unread ?? histories} />
  }
  return (
    <HarvestForm
      hives={hives}
      harvest={harvest}
      history={[...harvests, ...liveOfType(records, 'treatment')]}
      batches={batches.batches}
      joining={batches.batches.find(({ record }) => record.id === batchId)?.record.id}
    />
  )
}
