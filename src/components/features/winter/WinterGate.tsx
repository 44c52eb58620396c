import type { ReactElement, ReactNode } from 'react'
import { ShelfStatus } from '@/components/ui'
import { useYards } from '@/hooks/useLogbook'
import type { ShelfView } from '@/hooks/useShelf'
import { ProGate } from '../plans/ProGate'

interface WinterGateProps {
  shelf: ShelfView
  children: ReactNode
}

/** Shows its children once the checklists are read, if the plan allows. */
export function WinterGate({ shelf, children }: WinterGateProps): ReactElement {
  const { apiaries } = useYards()
  const hasRecords = shelf.records.length > 0 || apiaries.some(({ data }) => data.winterDate)
  return (
    <ShelfStatus shelf={shelf}>
      <ProGate feature="winter" hasRecords={hasRecords}>
        {children}
      </ProGate>
    </ShelfStatus>
  )
}
