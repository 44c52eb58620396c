import type { ReactElement } from 'react'
import { QuickLogPage } from '@/components/features/quickLog/QuickLogPage'
import { MissingPage } from '@/components/ui'
import { useIsQuickLogWanted } from '@/hooks/useQuickLogAhead'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function QuickLog(): ReactElement | null {
  const hive = useRouteHive()
  if (!useIsQuickLogWanted()) return null
  return hive ? <QuickLogPage hive={hive} /> : <MissingPage />
}
