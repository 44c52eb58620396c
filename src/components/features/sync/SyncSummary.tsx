import type { ReactElement } from 'react'
import { AppText, Button, Card } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useFormats } from '@/hooks/useFormats'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { countWaiting } from '@/services/logbook/logbookState'
import { syncAndWait, useSyncStore } from '@/stores/syncStore'
import { ShareErrorLogButton } from './ShareErrorLogButton'

export function SyncSummary(): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const { logbook } = useSession()
  const { attempt, busy } = useAttempt()
  const { outcome, lastSyncedAt, isAccountGone } = useSyncStore()
  const count = useLogbook(countWaiting)
  const photos = useLogbook(({ waitingPhotos }) => waitingPhotos?.size)
  const rejected = useLogbook(({ rejections }) => rejections.size)
  const isResending = useLogbook(state => state.isResending)
  // "Nothing is waiting" would say that the records are safe on the server.
  if (isAccountGone) return <ShareErrorLogButton />
  const [title, ...others] = [
    count && t('sync.waiting', { count }),
    photos && t('sync.photosWaiting', { count: photos }),
    rejected && t('sync.rejected', { count: rejected }),
    isResending && t('sync.resending'),
  ].filter(line => typeof line === 'string')
  return (
    <Card title={title ?? t(photos === 0 ? 'sync.nothingWaiting' : 'common.loading')}>
      {others.map(line => (
        <AppText key={line} variant="title">
          {line}
        </AppText>
      ))}
      <AppText variant="caption">
        {lastSyncedAt
          ? t('sync.lastSynced', { moment: moment(lastSyncedAt) })
          : t('sync.neverSynced')}
      </AppText>
      {(outcome === 'unreachable' || outcome === 'failed') && (
        <AppText>{t(`sync.${outcome}`)}</AppText>
      )}
      {outcome !== 'signedOut' && !logbook.readOnly && (
        <Button
          look="secondary"
          icon="sync"
          label={t('sync.now')}
          busy={busy}
          onPress={() => void attempt(syncAndWait)}
        />
      )}
      <ShareErrorLogButton />
    </Card>
  )
}
