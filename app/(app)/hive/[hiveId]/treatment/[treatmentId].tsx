import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { EditTreatmentPage } from '@/components/features/treatments/EditTreatmentPage'
import { MissingPage } from '@/components/ui'
import { useRouteHive } from '@/hooks/useRouteRecords'

export default function EditTreatment(): ReactElement {
  const hive = useRouteHive()
  const { treatmentId } = useLocalSearchParams<{ treatmentId: string }>()
  return hive ? <EditTreatmentPage hive={hive} treatmentId={treatmentId} /> : <MissingPage />
}
