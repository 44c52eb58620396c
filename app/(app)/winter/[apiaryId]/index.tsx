import type { ReactElement } from 'react'
import { ChecklistPage } from '@/components/features/winter/ChecklistPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function WinterChecklist(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <ChecklistPage apiary={apiary} /> : <MissingPage />
}
