import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Banner, DeleteButton } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { findLeftoverAccount } from '@/stores/leftoverAccounts'
import { eraseRecordsOf } from '@/stores/sessionStore'
import { SendToNewAccountButton } from './SendToNewAccountButton'

export function LeftoverNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { data: leftover, refetch } = useQuery({
    queryKey: ['leftoverAccount'],
    queryFn: findLeftoverAccount,
    gcTime: 0,
  })
  if (!leftover) return null
  const list = t('unsynced.records', { count: leftover.unsentRecords })
  return (
    <Banner tone="info" text={t('erase.leftover')}>
      {!leftover.wasDeleted && (
        <SendToNewAccountButton goneId={leftover.userId} requiredEmail={leftover.email} />
      )}
      <DeleteButton
        label={t('erase.open')}
        title={t('erase.open')}
        text={t('erase.text')}
        onConfirm={async () => {
          await eraseRecordsOf(leftover.userId)
          await refetch()
        }}
      >
        {leftover.unsentRecords > 0 && (
          <Banner tone="warning" text={t('unsynced.lost', { list })} />
        )}
      </DeleteButton>
    </Banner>
  )
}
