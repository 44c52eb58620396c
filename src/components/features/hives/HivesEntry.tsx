import { useState, type ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Revealable, type EntryProps } from '@/components/forms'
import { Button, FieldMessage, OptionRow, Sheet } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'

/** A field that holds the ids of some of `hives`. */
export function HivesEntry<Typed extends FieldValues, Values>({
  control,
  name,
  hives,
}: Omit<EntryProps<Typed, Values>, 'label'> & { hives: readonly HiveRecord[] }): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { field, fieldState } = useController({ control, name })
  const chosen = new Set<string>(field.value)
  const all = hives.every(({ id }) => chosen.has(id))
  const toggle = (id: string): void =>
    field.onChange(chosen.has(id) ? [...chosen].filter(other => other !== id) : [...chosen, id])
  return (
    <Revealable field={field}>
      <Button
        look="secondary"
        icon="checkbox-multiple-marked-outline"
        label={t('hiveChoice.chosen', { chosen: chosen.size, total: hives.length })}
        onPress={() => setOpen(true)}
      />
      <FieldMessage error={fieldState.error && t('hiveChoice.atLeastOne')} />
      {open && (
        <Sheet
          title={t('hiveChoice.several')}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
        >
          <OptionRow
            role="checkbox"
            label={t('hiveChoice.all')}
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
        </Sheet>
      )}
    </Revealable>
  )
}
