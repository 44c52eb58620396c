import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RouteBatch } from '@/components/features/batches/RouteBatch'
import { LabelStudioPage } from '@/components/features/labels/LabelStudioPage'

export default function BatchLabel(): ReactElement {
  const { t } = useTranslation()
  return (
    <RouteBatch title={t('label.studio')}>{batch => <LabelStudioPage batch={batch} />}</RouteBatch>
  )
}
