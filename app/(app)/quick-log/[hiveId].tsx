import type { ReactElement } from 'react'
import { QuickLogPage } from '@/components/features/quickLog/QuickLogPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function QuickLog(): ReactElement {
  const hive = useRouteHive()
  return hive ? <QuickLogPage hive={hive} /> : <MissingPage />
}
