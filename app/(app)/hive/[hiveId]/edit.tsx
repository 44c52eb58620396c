import type { ReactElement } from 'react'
import { EditHivePage } from '@/components/features/hives/EditHivePage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function EditHive(): ReactElement {
  const hive = useRouteHive()
  return hive ? <EditHivePage key={hive.id} hive={hive} /> : <MissingPage />
}
