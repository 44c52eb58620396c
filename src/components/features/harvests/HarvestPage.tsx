import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useBatches } from '@/hooks/useBatches'
import { useHiveHistory } from '@/hooks/usePartition'
import { HarvestForm } from './HarvestForm'

interface HarvestPageProps {
  hive: HiveRecord
  harvestId?: string
  /** The batch that a new harvest joins. */
  batchId?: string
}

/** There is no form until the hive's history is read, so the withdrawal check cannot miss it. */
export function HarvestPage({ hive, harvestId, batchId }: HarvestPageProps): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const batches = useBatches()
  const harvest = liveOfType(history.records, 'harvest').find(({ id }) => id === harvestId)
  const unread = [history, batches].find(({ status }) => status !== 'ready')
  if (unread || (harvestId && !harvest)) {
    const title = t(harvestId ? 'harvest.edit' : 'harvest.add')
    return <MissingPage title={title} partition={unread ?? history} />
  }
  return (
    <HarvestForm
      hive={hive}
      harvest={harvest}
      history={history.records}
      batches={batches.batches}
      joining={batches.batches.find(({ record }) => record.id === batchId)?.record}
    />
  )
}
