import type { ReactElement } from 'react'
import { Banner } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { DownloadProgress } from './DownloadProgress'

/** For a screen whose lists or scores would mislead while records or summaries are still to come. */
export function IncompleteNotice(): ReactElement | null {
  const { t } = useTranslation()
  const isComplete = useLogbook(state => state.isComplete)
  const isRepairing = useLogbook(state => state.repair !== null)
  const download = useLogbook(state => state.download)
  const isSummarizing = useLogbook(state => state.isSummarizing)
  if (isComplete) return isSummarizing ? <Banner tone="info" text={t('sync.summarizing')} /> : null
  return (
    <>
      {isRepairing && <Banner tone="warning" text={t('sync.repairing')} />}
      {download && <DownloadProgress {...download} />}
      {!download && !isRepairing && <Banner tone="info" text={t('sync.stillToCome')} />}
    </>
  )
}
