import type { ReactElement } from 'react'
import { NewTreatmentPage } from '@/components/features/treatments/NewTreatmentPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function NewTreatment(): ReactElement {
  const hive = useRouteHive()
  return hive ? <NewTreatmentPage hives={[hive]} parent={`/hive/${hive.id}`} /> : <MissingPage />
}
