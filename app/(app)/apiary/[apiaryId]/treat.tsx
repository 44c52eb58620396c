import type { ReactElement } from 'react'
import { TreatApiaryPage } from '@/components/features/treatments/TreatApiaryPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function TreatApiary(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <TreatApiaryPage apiaryId={apiary.id} /> : <MissingPage />
}
