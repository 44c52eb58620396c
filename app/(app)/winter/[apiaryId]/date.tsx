import type { ReactElement } from 'react'
import { WinterDatePage } from '@/components/features/winter/WinterDatePage'
import { MissingPage } from '@/components/ui'
import { useRouteApiary } from '@/hooks/useRouteRecords'

export default function WinterDate(): ReactElement {
  const apiary = useRouteApiary()
  return apiary ? <WinterDatePage apiary={apiary} /> : <MissingPage />
}
