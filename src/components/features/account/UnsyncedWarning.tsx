import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui'
import { useUnsynced } from '@/hooks/useUnsynced'

/** Names what only this device holds, before it is erased. */
export function UnsyncedWarning(): ReactElement | null {
  const { t } = useTranslation()
  const unsynced = useUnsynced()
  const list = (['records', 'photos'] as const)
    .filter(kind => unsynced[kind] > 0)
    .map(kind => t(`unsynced.${kind}`, { count: unsynced[kind] }))
    .join(', ')
  return list ? <Banner tone="warning" text={t('unsynced.lost', { list })} /> : null
}
