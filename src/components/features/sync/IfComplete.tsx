import type { ReactNode } from 'react'
import { useLogbook } from '@/hooks/useLogbook'
import { knowsEveryHive } from '@/services/logbook/logbookState'

/** Holds back a claim such as "No apiaries yet" while records or summaries are still to come. */
export function IfComplete({ children }: { children: ReactNode }): ReactNode {
  return useLogbook(knowsEveryHive) ? children : null
}
