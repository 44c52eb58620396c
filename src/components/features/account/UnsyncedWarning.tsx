import type { ReactElement } from 'react'
import { Banner } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { useUnsynced } from '@/hooks/useUnsynced'

/** Names what only this device holds, before it is erased. */
export function UnsyncedWarning(): ReactElement | null {
  const { t } = useTranslation()
  const unsynced = useUnsynced()
  const list = (['records', 'photos'] as const)
    .filter(kind => unsynced[kind] > 0)
    .map(kind => t(`unsynced.${kind}`, { count: unsynced[kind] }))
    .join(', ')
  const text = [list && t('unsynced.lost', { list }), unsynced.isResending && t('sync.resending')]
    .filter(Boolean)
    .join(' ')
  return text ? <Banner tone="warning" text={text} /> : null
}
