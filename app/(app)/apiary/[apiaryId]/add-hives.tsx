import type { ReactElement } from 'react'
import { AddHivesPage } from '@/components/features/hives/AddHivesPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function AddHives(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <AddHivesPage apiaryId={apiary.id} /> : <MissingPage />
}
