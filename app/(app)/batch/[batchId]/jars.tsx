import type { ReactElement } from 'react'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { JarsPage } from '@/components/features/batches/JarsPage'
import { useTranslation } from '@/hooks/useTranslation'

export default function BatchJars(): ReactElement {
  const { t } = useTranslation()
  return (
    <RouteBatch title={t('batch.name')}>{batch => <JarsPage batch={batch.record} />}</RouteBatch>
  )
}
