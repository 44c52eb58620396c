import type { ComponentProps, ReactElement } from 'react'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { EmptyState } from './EmptyState'

/** An empty list of records. While some are still to be downloaded or read, it says that instead. */
export function NothingYet(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation()
  const isComplete = useLogbook(state => state.isComplete)
  const isSummarizing = useLogbook(state => state.isSummarizing)
  if (isSummarizing)
    return <EmptyState icon={props.icon} title={t('common.loading')} text={t('sync.summarizing')} />
  if (isComplete) return <EmptyState {...props} />
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('sync.notDownloaded')}
      text={t('sync.stillToCome')}
    />
  )
}
