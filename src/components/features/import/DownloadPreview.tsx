import { useCallback, type ReactElement } from 'react'
import { AppText, Banner, Card } from '@/components/ui'
import { usePlan } from '@/hooks/usePlan'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import type { Download } from '@/services/import/openFile'
import type { OnProgress } from '@/services/pacing'
import { planDownload } from '@/services/import/planDownload'
import { Lines } from './Lines'
import { NewHives } from './NewHives'
import { PreviewPage, type Source } from './PreviewPage'
import { useCounted } from './useCounted'
import { useLongWork } from './useLongWork'

export function DownloadPreview({
  source,
  download,
}: {
  source: Source
  download: Download
}): ReactElement {
  const { t } = useTranslation()
  const counted = useCounted()
  const { logbook, photos } = useSession()
  const plan = usePlan()
  const planning = useLongWork(
    useCallback(
      (onProgress: OnProgress) => planDownload({ logbook, photos }, download, plan, onProgress),
      [logbook, photos, download, plan],
    ),
  )
  const { known = 0, unread = [], newHives = [], photoFiles } = planning.result ?? {}
  return (
    <PreviewPage source={source} unit="records" planning={planning}>
      {photoFiles && (
        <Card>
          <AppText>{counted(t('inspection.step.photos'), photoFiles.size)}</AppText>
          {known > 0 && <AppText>{counted(t('import.known'), known)}</AppText>}
        </Card>
      )}
      <NewHives hives={newHives} />
      {unread.length > 0 && (
        <Card title={counted(t('import.unread'), unread.length)}>
          <Lines items={unread} render={(name, index) => <AppText key={index}>{name}</AppText>} />
        </Card>
      )}
      <Banner tone="info" text={t('import.serverIssued')} />
    </PreviewPage>
  )
}
