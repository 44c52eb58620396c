import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Reading } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface PartitionStatusProps {
  partition: Reading
  /** Shown once the partition has been read. */
  children: ReactElement
}

/** Keeps a partition that is loading or unreadable from passing for an empty one. */
export function PartitionStatus({ partition, children }: PartitionStatusProps): ReactElement {
  const { t } = useTranslation()
  if (partition.status === 'ready') return children
  if (partition.status === 'loading') return <View />
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('failure.unreadableTitle')}
      text={t('failure.unreadable')}
    >
      <Button label={t('common.retry')} onPress={partition.retry} />
    </EmptyState>
  )
}
