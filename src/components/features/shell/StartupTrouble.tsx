import type { ReactElement } from 'react'
import { Button } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { resumeSession } from '@/stores/sessionStore'
import { ShareErrorLogButton } from '../sync/ShareErrorLogButton'
import { TroublePage } from './TroublePage'

export function StartupTrouble({ kind }: { kind: 'unreadable' | 'inAnotherTab' }): ReactElement {
  const { t } = useTranslation()
  return kind === 'unreadable' ? (
    <TroublePage
      icon="database-alert-outline"
      title={t('failure.unreadableTitle')}
      text={t('failure.unreadable')}
    >
      <Button label={t('common.retry')} onPress={resumeSession} />
      <ShareErrorLogButton />
    </TroublePage>
  ) : (
    <TroublePage icon="tab" title={t('otherTab.title')} text={t('otherTab.text')}>
      {/* Only a browser has tabs. A reload drops pages that the other tab has since changed. */}
      <Button label={t('otherTab.useHere')} onPress={() => window.location.reload()} />
    </TroublePage>
  )
}
