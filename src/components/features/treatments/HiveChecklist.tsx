import { useState, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, FieldMessage, OptionRow, Sheet } from '@/components/ui'
import type { HiveRecord } from '@/domain/yards'
import type { TreatmentFormProps } from './treatmentFormProps'

export function HiveChecklist({
  form,
  hives,
}: TreatmentFormProps & { hives: HiveRecord[] }): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { field, fieldState } = useController({ control: form.control, name: 'hiveIds' })
  const chosen = new Set(field.value)
  const all = hives.every(({ id }) => chosen.has(id))
  const toggle = (id: string): void =>
    field.onChange(chosen.has(id) ? field.value.filter(other => other !== id) : [...chosen, id])
  return (
    <>
      <Button
        look="secondary"
        icon="checkbox-multiple-marked-outline"
        label={t('treatment.chosenHives', { chosen: chosen.size, total: hives.length })}
        onPress={() => setOpen(true)}
      />
      <FieldMessage error={fieldState.error && t('treatment.chooseAHive')} />
      {open && (
        <Sheet title={t('treatment.chooseHives')} onClose={() => setOpen(false)}>
          <OptionRow
            role="checkbox"
            label={t('treatment.allHives')}
            checked={all}
            onPress={() => field.onChange(all ? [] : hives.map(({ id }) => id))}
          />
          {hives.map(({ id, data }) => (
            <OptionRow
              key={id}
              role="checkbox"
              label={data.name}
              checked={chosen.has(id)}
              onPress={() => toggle(id)}
            />
          ))}
          <Button label={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  )
}
