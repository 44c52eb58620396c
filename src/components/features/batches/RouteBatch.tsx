import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { hivesOfBatch, type NumberedBatch } from '@/domain/harvests/batches'
import { useBatches } from '@/hooks/useBatches'
import { useSummaries } from '@/hooks/useSummaries'

interface RouteBatchProps {
  title: string
  children: (batch: NumberedBatch) => ReactElement
}

/** Finds the batch that the address names in `[batchId]`. */
export function RouteBatch({ title, children }: RouteBatchProps): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId: string }>()
  const partition = useBatches()
  const summaries = useSummaries()
  const batch = partition.batches.find(({ record }) => record.id === batchId)
  // One device may add a harvest to an empty batch while another deletes it.
  const gone = !!batch?.record.deletedAt && hivesOfBatch(summaries, batchId).length === 0
  return batch && !gone ? children(batch) : <MissingPage title={title} partition={partition} />
}
