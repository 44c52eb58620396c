import type { ReactElement } from 'react'
import { InspectPage } from '@/components/features/inspections/InspectPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function Inspect(): ReactElement {
  const hive = useRouteHive()
  return hive ? <InspectPage key={hive.id} hive={hive} /> : <MissingPage />
}
