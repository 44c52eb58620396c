import type { ReactNode } from 'react'
import { useLogbook } from '@/hooks/useLogbook'

/** Holds back a claim such as "No apiaries yet" while records are still to come. */
export function IfComplete({ children }: { children: ReactNode }): ReactNode {
  return useLogbook(state => state.isComplete) ? children : null
}
