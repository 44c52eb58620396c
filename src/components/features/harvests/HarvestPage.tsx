import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import type { HiveRecord } from '@/domain/yards'
import { together, useBatches } from '@/hooks/useBatches'
import { useHiveHistory } from '@/hooks/useShelf'
import { HarvestForm } from './HarvestForm'
import { UnreadPage } from './UnreadPage'

interface HarvestPageProps {
  hive: HiveRecord
  harvestId?: string
}

/** There is no form until the hive's history is read, so the withdrawal check cannot miss it. */
export function HarvestPage({ hive, harvestId }: HarvestPageProps): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const batches = useBatches()
  const reading = together(history, batches)
  if (reading.status !== 'ready') {
    return <UnreadPage title={t(harvestId ? 'harvest.edit' : 'harvest.add')} reading={reading} />
  }
  const harvest = liveOfType(history.records, 'harvest').find(({ id }) => id === harvestId)
  if (harvestId && !harvest) return <MissingPage />
  return (
    <HarvestForm
      hive={hive}
      harvest={harvest}
      history={history.records}
      batches={batches.batches}
    />
  )
}
