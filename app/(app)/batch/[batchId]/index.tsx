import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { BatchPage } from '@/components/features/batches/BatchPage'

export default function BatchDetail(): ReactElement {
  const { t } = useTranslation()
  return <RouteBatch title={t('batch.name')}>{batch => <BatchPage batch={batch} />}</RouteBatch>
}
