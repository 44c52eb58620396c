import type { ReactElement } from 'react'
import { ApiaryFormPage } from '@/components/features/apiaries/ApiaryFormPage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function EditApiary(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <ApiaryFormPage apiary={apiary} /> : <MissingPage />
}
