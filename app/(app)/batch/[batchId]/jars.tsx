import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { JarsPage } from '@/components/features/batches/JarsPage'

export default function BatchJars(): ReactElement {
  const { t } = useTranslation()
  return (
    <RouteBatch title={t('batch.name')}>{batch => <JarsPage batch={batch.record} />}</RouteBatch>
  )
}
