import type { ReactElement, ReactNode } from 'react'
import { useAttempt } from '@/hooks/useAttempt'
import { useTranslation } from '@/hooks/useTranslation'
import { AppText } from './AppText'
import { Banner } from './Banner'
import { Button } from './Button'
import { Sheet } from './Sheet'

interface ConfirmSheetProps {
  title: string
  text: string
  confirmLabel: string
  /** If it rejects, the sheet stays and says why. */
  onConfirm: () => void | Promise<void>
  onClose: () => void
  /** Gentler choices, shown first. */
  children?: ReactNode
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, text, confirmLabel, onConfirm, onClose, children } = props
  const { t } = useTranslation()
  const { attempt, busy, failure } = useAttempt()
  const confirm = (): Promise<void> =>
    attempt(async () => {
      await onConfirm()
      onClose()
    })
  const footer = (
    <>
      {failure && <Banner tone="bad" text={failure} />}
      <Button look="danger" label={confirmLabel} busy={busy} onPress={confirm} />
      <Button look="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText>{text}</AppText>
      {children}
    </Sheet>
  )
}
