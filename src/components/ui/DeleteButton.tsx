import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from '@/hooks/useTranslation'
import { Button } from './Button'
import { ConfirmSheet } from './ConfirmSheet'
import { RoundButton } from './RoundButton'

interface DeleteButtonProps {
  label?: string
  /** An icon alone, for a page's header. */
  round?: boolean
  /** The question, and what deleting will do. */
  title: string
  text: string
  confirmLabel?: string
  onConfirm: () => Promise<void>
  /** Gentler choices, shown first. */
  children?: ReactNode
}

export function DeleteButton({ label, round, ...question }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const opener = { label: label ?? t('common.delete'), onPress: () => setAsking(true) }
  return (
    <>
      {round ? (
        <RoundButton icon="delete-outline" {...opener} />
      ) : (
        <Button look="danger" {...opener} />
      )}
      {asking && (
        <ConfirmSheet
          confirmLabel={t('common.delete')}
          {...question}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
