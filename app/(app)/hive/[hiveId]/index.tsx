import type { ReactElement } from 'react'
import { HivePage } from '@/components/features/hives/HivePage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function HiveDetail(): ReactElement {
  const hive = useRouteHive()
  return hive ? <HivePage hive={hive} /> : <MissingPage />
}
