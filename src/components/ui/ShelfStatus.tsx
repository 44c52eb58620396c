import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Reading } from '@/hooks/useShelf'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface ShelfStatusProps {
  shelf: Reading
  /** Shown once the shelf has been read. */
  children: ReactElement
}

/** Keeps a shelf that is loading or unreadable from passing for an empty one. */
export function ShelfStatus({ shelf, children }: ShelfStatusProps): ReactElement {
  const { t } = useTranslation()
  if (shelf.status === 'ready') return children
  if (shelf.status === 'loading') return <View />
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('failure.unreadableTitle')}
      text={t('failure.unreadable')}
    >
      <Button label={t('common.retry')} onPress={shelf.retry} />
    </EmptyState>
  )
}
