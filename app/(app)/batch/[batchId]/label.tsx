import type { ReactElement } from 'react'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { LabelStudioPage } from '@/components/features/labels/LabelStudioPage'
import { useTranslation } from '@/hooks/useTranslation'

export default function BatchLabel(): ReactElement {
  const { t } = useTranslation()
  return (
    <RouteBatch title={t('label.studio')}>{batch => <LabelStudioPage batch={batch} />}</RouteBatch>
  )
}
