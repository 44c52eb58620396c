import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { SyncNotices } from './SyncNotices'

/** Speaks up only during a first download, or when syncing needs the keeper. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation()
  const rejected = useLogbook(({ rejections }) => rejections.size)
  return (
    <>
      <SyncNotices />
      {rejected > 0 && (
        <Banner tone="warning" text={t('sync.rejected', { count: rejected })}>
          <Button label={t('sync.review')} onPress={() => router.push('/sync-status')} />
        </Banner>
      )}
    </>
  )
}
