import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { Revealable } from '@/components/forms'
import { Choice, FieldMessage, Options } from '@/components/ui'
import { ACTION_KINDS } from '@/domain/records/work'
import { APIARY_KINDS } from '@/domain/work/kinds'
import { useTranslation } from '@/hooks/useTranslation'
import type { WorkFieldsProps } from './workFields'

/** The whole list until one is chosen, which saves a tap; then one line, to make room. */
export function KindEntry({ form, source }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'kind' })
  const kinds = source.hives.length > 1 ? APIARY_KINDS : ACTION_KINDS
  const Picker = field.value ? Choice : Options
  return (
    <Revealable field={field}>
      <FieldMessage error={fieldState.error?.message} />
      <Picker
        label={t('work.what')}
        options={kinds.map(value => ({ value, label: t(`work.kind.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Revealable>
  )
}
