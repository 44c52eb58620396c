import type { ReactElement } from 'react'
import { GloveButton, GloveRow } from '@/components/glove'
import { useTranslation } from '@/hooks/useTranslation'

interface NotCheckedButtonProps {
  value: unknown
  onChange: (value: null) => void
}

/** Takes an answer back. */
export function NotCheckedButton({ value, onChange }: NotCheckedButtonProps): ReactElement {
  const { t } = useTranslation()
  return (
    <GloveRow>
      <GloveButton
        role="checkbox"
        blank
        size={16}
        label={t('common.notChecked')}
        checked={value === null}
        onPress={() => onChange(null)}
      />
    </GloveRow>
  )
}
