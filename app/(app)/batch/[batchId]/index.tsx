import type { ReactElement } from 'react'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { BatchPage } from '@/components/features/batches/BatchPage'
import { useTranslation } from '@/hooks/useTranslation'

export default function BatchDetail(): ReactElement {
  const { t } = useTranslation()
  return <RouteBatch title={t('batch.name')}>{batch => <BatchPage batch={batch} />}</RouteBatch>
}
