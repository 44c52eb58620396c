import type { ReactElement } from 'react'
import { ApiaryWorkPage } from '@/components/features/work/ApiaryWorkPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function ApiaryWork(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <ApiaryWorkPage apiaryId={apiary.id} /> : <MissingPage />
}
