import type { ReactElement, ReactNode } from 'react'
import { PartitionStatus } from '@/components/ui'
import { useHiveIndex } from '@/hooks/useLogbook'
import type { PartitionView } from '@/hooks/usePartition'
import { ProGate } from '../plans/ProGate'

interface WinterGateProps {
  partition: PartitionView
  children: ReactNode
}

/** Shows its children once the checklists are read, if the plan allows. */
export function WinterGate({ partition, children }: WinterGateProps): ReactElement {
  const { apiaries } = useHiveIndex()
  const hasRecords = partition.records.length > 0 || apiaries.some(({ data }) => data.winterDate)
  return (
    <PartitionStatus partition={partition}>
      <ProGate feature="winter" hasRecords={hasRecords}>
        {children}
      </ProGate>
    </PartitionStatus>
  )
}
