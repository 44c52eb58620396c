import type { ReactElement } from 'react'
import { RoundPage } from '@/components/features/quickLog/RoundPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function Round(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <RoundPage apiary={apiary} /> : <MissingPage />
}
