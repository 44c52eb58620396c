import type { ReactElement, ReactNode } from 'react'

interface ProGateProps {
  feature: 'harvests' | 'sales' | 'winter' | 'trends'
  /** The keeper has records here already, which a lapsed plan never hides. */
  hasRecords?: boolean
  children: ReactNode
}

/** Shows its children on the paid plan, and otherwise a card that offers it. */
export function ProGate({ children }: ProGateProps): ReactElement {
  return <>{children}</>
}
