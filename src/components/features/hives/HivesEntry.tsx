import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Revealable, type EntryProps } from '@/components/forms'
import { Button, FieldMessage, OptionRow, Sheet } from '@/components/ui'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useTranslation } from '@/hooks/useTranslation'
import { HiveOptions } from './HiveOptions'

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
  // The same function at every drawing, so that a tap draws only its own row.
  const latest = useRef(field)
  useEffect(() => {
    latest.current = field
  })
  const toggle = useCallback((id: string) => {
    const ids: string[] = latest.current.value
    latest.current.onChange(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])
  }, [])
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
          <HiveOptions hives={hives} chosen={chosen} onToggle={toggle} />
        </Sheet>
      )}
    </Revealable>
  )
}
