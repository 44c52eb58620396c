import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Button, Card } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useFormats } from '@/hooks/useFormats'
import { useLogbook } from '@/hooks/useLogbook'
import { useSession } from '@/hooks/useSession'
import { countWaiting } from '@/services/logbook/logbookState'
import { syncAndWait, useSyncStore } from '@/stores/syncStore'

export function SyncSummary(): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const { logbook } = useSession()
  const { attempt, busy } = useAttempt()
  const { outcome, lastSyncedAt } = useSyncStore()
  const count = useLogbook(countWaiting)
  return (
    <Card title={count > 0 ? t('sync.waiting', { count }) : t('sync.nothingWaiting')}>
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
    </Card>
  )
}
