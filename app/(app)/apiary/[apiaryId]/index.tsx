import type { ReactElement } from 'react'
import { ApiaryPage } from '@/components/features/apiaries/ApiaryPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function ApiaryDetail(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <ApiaryPage apiary={apiary} /> : <MissingPage />
}
