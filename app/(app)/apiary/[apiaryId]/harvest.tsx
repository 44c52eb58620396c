import type { ReactElement } from 'react'
import { ApiaryHarvestPage } from '@/components/features/harvests/ApiaryHarvestPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function HarvestApiary(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <ApiaryHarvestPage apiaryId={apiary.id} /> : <MissingPage />
}
