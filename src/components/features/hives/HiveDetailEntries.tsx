import type { ReactElement } from 'react'
import type { Control, FieldPath } from 'react-hook-form'
import { TextEntry } from '@/components/forms'
import type { HiveTyped } from '@/domain/hives/hiveForm'
import { useTranslation } from '@/hooks/useTranslation'

/** The optional fields of the add form and the edit form alike. */
export function HiveDetailEntries<Typed extends Pick<HiveTyped, 'type' | 'queenYear'>, Values>({
  control,
}: {
  control: Control<Typed, unknown, Values>
}): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <TextEntry
        control={control}
        name={'type' as FieldPath<Typed>}
        label={t('hive.type')}
        help={t('hive.typeHelp')}
      />
      <TextEntry
        control={control}
        name={'queenYear' as FieldPath<Typed>}
        label={t('hive.queenYear')}
        inputMode="numeric"
      />
    </>
  )
}
