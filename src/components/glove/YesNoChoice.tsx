import type { ReactElement } from 'react'
import { useTranslation } from '@/hooks/useTranslation'
import { GloveChoice } from './GloveChoice'

interface YesNoChoiceProps {
  label: string
  /** Undefined is "not checked", which clears no flag. */
  value: boolean | undefined
  onChange: (value: boolean | undefined) => void
}

export function YesNoChoice({ label, value, onChange }: YesNoChoiceProps): ReactElement {
  const { t } = useTranslation()
  return (
    <GloveChoice<boolean | undefined>
      label={label}
      value={value}
      onChange={onChange}
      options={[
        { value: true, label: t('common.yes') },
        { value: false, label: t('common.no') },
        { value: undefined, label: t('common.notChecked'), size: 15, lines: 2, blank: true },
      ]}
    />
  )
}
