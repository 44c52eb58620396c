import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { ConfirmSheet } from './ConfirmSheet'

interface DeleteButtonProps {
  label?: string
  /** The question, and what deleting will do. */
  title: string
  text: string
  onConfirm: () => Promise<void>
}

export function DeleteButton({ label, ...question }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button look="danger" label={label ?? t('common.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          {...question}
          confirmLabel={t('common.delete')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
