import type { ReactElement } from 'react'
import { MoveHivesPage } from '@/components/features/hives/MoveHivesPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function MoveHives(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <MoveHivesPage apiaryId={apiary.id} /> : <MissingPage />
}
