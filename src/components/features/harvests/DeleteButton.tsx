import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ConfirmSheet } from '@/components/ui'

interface DeleteButtonProps {
  kind: 'harvest' | 'batch' | 'sales'
  onConfirm: () => Promise<void>
}

export function DeleteButton({ kind, onConfirm }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button look="danger" label={t('common.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t(`${kind}.deleteTitle`)}
          text={t(`${kind}.deleteText`)}
          confirmLabel={t('common.delete')}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
