import { useState, type ReactElement } from 'react'
import { Banner, Button, ConfirmSheet } from '@/components/ui'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import type { OpenDraft } from '@/stores/inspectionDraft'

interface DraftNoticeProps {
  opened: OpenDraft
  onDiscard: () => Promise<void>
}

export function DraftNotice({ opened, onDiscard }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const [asking, setAsking] = useState(false)
  if (opened.origin === 'new') return null
  if (opened.origin === 'unreadable') {
    return <Banner tone="warning" text={t('quickLog.failure.draft')} />
  }
  return (
    <Banner
      tone="info"
      text={t('quickLog.oldDraft', { day: formats.moment(opened.draft.startedAt) })}
    >
      <Button look="secondary" label={t('inspection.startAgain')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('inspection.startAgain')}
          text={t('discard.text')}
          confirmLabel={t('discard.confirm')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </Banner>
  )
}
