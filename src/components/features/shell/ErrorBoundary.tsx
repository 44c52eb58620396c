import { Component, type ReactElement, type ReactNode } from 'react'
import { Button } from '@/components/ui'
import { useTranslation } from '@/hooks/useTranslation'
import { logError } from '@/services/diagnostics/errorLog'
import { ShareErrorLogButton } from '../sync/ShareErrorLogButton'
import { TroublePage } from './TroublePage'

interface ErrorBoundaryProps {
  /** The way out, where there is another screen to go to. */
  onBack?: () => void
  children: ReactNode
}

function CrashPage({
  onRetry,
  onBack,
}: {
  onRetry: () => void
  onBack?: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <TroublePage icon="alert-circle-outline" title={t('crash.title')} text={t('crash.text')}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {onBack && <Button look="secondary" label={t('common.back')} onPress={() => onBack()} />}
      <ShareErrorLogButton />
    </TroublePage>
  )
}

/** Drafts live outside the screens and are stored at each change, so trying again finds them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  override componentDidCatch(error: unknown): void {
    logError('drawing a screen', error)
  }

  override render(): ReactNode {
    const { children, onBack } = this.props
    if (!this.state.hasCrashed) return children
    return <CrashPage onBack={onBack} onRetry={() => this.setState({ hasCrashed: false })} />
  }
}
