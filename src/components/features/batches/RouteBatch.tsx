import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { isListed, type NumberedBatch } from '@/domain/harvests/batches'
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
  return batch && isListed(batch, summaries) ? (
    children(batch)
  ) : (
    <MissingPage title={title} partition={partition} />
  )
}
