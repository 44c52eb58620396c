import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { YesNoChoice } from '@/components/glove'
import { useTranslation } from '@/hooks/useTranslation'
import type { InspectionEntryProps } from './inspectionForm'

export function EggsEntry({ form }: InspectionEntryProps): ReactElement {
  const { t } = useTranslation()
  const { field } = useController({ control: form.control, name: 'eggsSeen' })
  function answer(seen: boolean | undefined): void {
    // The queen's status "Eggs seen" rested on them.
    if (!seen && form.getValues('queenStatus') === 'eggs_only') {
      form.setValue('queenStatus', 'not_seen', { shouldDirty: true })
    }
    field.onChange(seen ?? null)
  }
  return (
    <YesNoChoice label={t('inspection.eggs')} value={field.value ?? undefined} onChange={answer} />
  )
}
