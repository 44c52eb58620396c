import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useUnsyncedCount } from '@/hooks/useUnsyncedCount'
import { fetchAccountData } from '@/services/api/account'
import { shareText } from '@/services/device/documents'

export function DownloadDataButton(): ReactElement {
  const { t } = useTranslation()
  const { http } = useSession()
  const today = useToday()
  const unsynced = useUnsyncedCount()
  const { attempt, busy, failure } = useAttempt()
  const [outcome, setOutcome] = useState<{ shared: boolean; leftOut: number } | null>(null)

  async function download(): Promise<void> {
    setOutcome(null)
    const text = JSON.stringify(await fetchAccountData(http))
    const shared = await shareText(`beekeeping-log-${today}.json`, 'application/json', text).then(
      () => true,
      () => false,
    )
    setOutcome({ shared, leftOut: unsynced })
  }

  const problem = outcome?.shared === false ? t('account.downloadFailed') : failure
  return (
    <>
      <Button
        look="secondary"
        icon="download-outline"
        label={t('account.download')}
        busy={busy}
        onPress={() => attempt(download)}
      />
      {problem && <Banner tone="bad" text={problem} />}
      {outcome?.shared && outcome.leftOut > 0 && (
        <Banner tone="warning" text={t('account.notInDownload', { count: outcome.leftOut })} />
      )}
    </>
  )
}
