import { useState, type ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { useAttempt } from '@/hooks/useAttempt'
import { useSession } from '@/hooks/useSession'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useUnsyncedCount } from '@/hooks/useUnsyncedCount'
import { shareFile } from '@/services/device/documents'
import { logged } from '@/services/diagnostics/errorLog'
import { Progress } from '../import/Progress'

interface Outcome {
  shared: boolean
  leftOut: number
  photosLeftOut: number
}

export function DownloadDataButton(): ReactElement {
  const { t } = useTranslation()
  const { http } = useSession()
  const today = useToday()
  const unsynced = useUnsyncedCount()
  const { attempt, busy, failure } = useAttempt()
  const [outcome, setOutcome] = useState<Outcome | null>(null)
  const [progress, setProgress] = useState(0)

  async function download(): Promise<void> {
    setOutcome(null)
    setProgress(0)
    const { packDownload } = await import('../import/loaded')
    let shared = true
    async function share(zip: Uint8Array, part: number): Promise<void> {
      const name = `beekeeping-log-${today}${part > 1 ? `-${part}` : ''}.zip`
      const sharing = shareFile(name, 'application/zip', zip).then(() => true)
      shared = (await sharing.catch(logged('sharing a download', false))) && shared
    }
    const photosLeftOut = await packDownload(http, share, setProgress)
    setOutcome({ shared, leftOut: unsynced, photosLeftOut })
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
      {busy && <Progress share={progress} />}
      {problem && <Banner tone="bad" text={problem} />}
      {outcome?.shared && outcome.leftOut > 0 && (
        <Banner tone="warning" text={t('account.notInDownload', { count: outcome.leftOut })} />
      )}
      {outcome?.shared && outcome.photosLeftOut > 0 && (
        <Banner
          tone="warning"
          text={t('account.photosLeftOut', { number: outcome.photosLeftOut })}
        />
      )}
    </>
  )
}
